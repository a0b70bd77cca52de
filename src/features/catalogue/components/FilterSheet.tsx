import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PickerField, Sheet } from '@/shared/ui';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import type { ProductSort } from '../api';
import { type Facet, FACETS } from '../domain/facets';
import { formatProductCount } from '../formatProduct';
import { useProductFacets } from '../hooks/useProducts';
import type { ProductSearchState } from '../hooks/useProductSearch';

const SORTS: ProductSort[] = [
  'relevance',
  'lowest_price',
  'highest_price',
  'biggest_discount',
];

type Props = {
  search: ProductSearchState;
  onOpenFacet: (facet: Facet) => void;
  onClose: () => void;
};

export function FilterSheet({ search, onOpenFacet, onClose }: Props) {
  const { t } = useTranslation();
  const productCount = useProductFacets(search.filters).data?.productCount;
  // The count covers the filters but not the search text.
  const showLabel =
    productCount === undefined || search.hasQuery
      ? t('catalogue.filters.showResults')
      : t('catalogue.filters.show', {
          products: formatProductCount(productCount),
        });

  return (
    <Sheet title={t('catalogue.filters.title')} onClose={onClose}>
      {FACETS.map(facet => (
        <PickerField
          key={facet}
          label={t(`catalogue.facets.${facet}`)}
          value={search.selection[facet]?.label}
          icon={ChevronDown}
          onPress={() => onOpenFacet(facet)}
        />
      ))}
      <ChoiceField
        label={t('catalogue.filters.sort')}
        options={SORTS.map(value => ({
          value,
          label: t(`catalogue.sorts.${value}`),
        }))}
        value={search.sort}
        onChange={search.setSort}
      />
      <View className="mt-1 flex-row gap-3">
        <Button
          variant="secondary"
          label={t('catalogue.filters.reset')}
          onPress={search.clearFilters}
          className="flex-1"
        />
        <Button label={showLabel} onPress={onClose} className="flex-[2]" />
      </View>
    </Sheet>
  );
}
