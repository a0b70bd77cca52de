import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionTitle, Text } from '@/shared/ui';
import type { ProductDetail } from '../api';

export function ProductSpecs({ product, specs }: ProductDetail) {
  const { t } = useTranslation();
  const entries = [
    { name: t('catalogue.detail.sku'), value: product.sku },
    { name: t('catalogue.facets.categories'), value: product.category },
    { name: t('catalogue.facets.finishes'), value: product.finish },
    ...specs,
  ].filter(entry => entry.value);

  return (
    <>
      <SectionTitle title={t('catalogue.detail.specs')} />
      <RowGroup>
        {entries.map(({ name, value }, index) => (
          <View key={index} className="flex-row gap-3 px-4 py-3">
            {name !== '' && (
              <Text color="muted-foreground" className="w-2/5">
                {name}
              </Text>
            )}
            <Text weight="medium" selectable className="flex-1">
              {value}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
