import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipScroller,
  CountBadge,
  IconButton,
  SearchField,
} from '@/shared/ui';
import { type Facet, FACETS } from '../domain/facets';
import { formatProductCount } from '../formatProduct';
import { useProductCategories } from '../hooks/useProducts';
import type { ProductSearchState } from '../hooks/useProductSearch';
import { FacetSheet } from './FacetSheet';
import { FilterSheet } from './FilterSheet';

/** The count is of the whole catalogue, so a filtered search leaves it out. */
function useSearchPlaceholder(isFiltered: boolean): string {
  const { t } = useTranslation();
  const categories = useProductCategories().data ?? [];
  const count = categories.reduce((sum, item) => sum + item.productCount, 0);
  return count > 0 && !isFiltered
    ? t('catalogue.searchCount', { products: formatProductCount(count) })
    : t('catalogue.search');
}

export function SearchControls({ search }: { search: ProductSearchState }) {
  const { t } = useTranslation();
  const placeholder = useSearchPlaceholder(search.filterCount > 0);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [openFacet, setOpenFacet] = useState<Facet>();

  return (
    <View className="gap-2 px-5 pb-1 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            value={search.text}
            onChange={search.setText}
            placeholder={placeholder}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          variant="outlined"
          label={t('catalogue.filters.title')}
          onPress={() => setIsFilterSheetOpen(true)}
          className="min-h-12 min-w-12"
        >
          <CountBadge
            count={search.filterCount + Number(search.sort !== 'relevance')}
            className="absolute -right-1 -top-1"
          />
        </IconButton>
      </View>
      <ChipScroller>
        {FACETS.map(facet => {
          const option = search.selection[facet];
          return (
            <Chip
              key={facet}
              label={option?.label ?? t(`catalogue.facets.${facet}`)}
              isSelected={option !== undefined}
              trailingIcon={option ? X : ChevronDown}
              onPress={() =>
                option ? search.selectOption(facet) : setOpenFacet(facet)
              }
            />
          );
        })}
      </ChipScroller>
      {isFilterSheetOpen && (
        <FilterSheet
          search={search}
          onOpenFacet={setOpenFacet}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {openFacet && (
        <FacetSheet
          search={search}
          facet={openFacet}
          onClose={() => setOpenFacet(undefined)}
        />
      )}
    </View>
  );
}
