import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { SectionTitle, Text } from '@/shared/ui';
import { useProductCategories } from '../hooks/useProducts';
import { ProductImage } from './ProductImage';

export function CategoryStrip(props: { onSelect: (name: string) => void }) {
  const { t } = useTranslation();
  const categories = useProductCategories().data;
  return (
    categories && (
      <>
        <FlatList
          horizontal
          data={categories}
          keyExtractor={category => category.name}
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
          renderItem={({ item }) => (
            <Pressable
              role="button"
              onPress={() => props.onSelect(item.name)}
              className="w-[76px] items-center gap-1.5 active:opacity-70"
            >
              <ProductImage
                url={item.imageUrl}
                className="h-[76px] w-[76px] rounded-2xl border border-border"
              />
              <Text
                variant="small"
                weight="medium"
                numberOfLines={2}
                maxFontSizeMultiplier={1.1}
                className="text-center"
              >
                {item.name}
              </Text>
            </Pressable>
          )}
        />
        <SectionTitle title={t('catalogue.allProducts')} />
      </>
    )
  );
}
