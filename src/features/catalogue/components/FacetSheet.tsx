import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@/shared/domain/textSearch';
import { formatDecimal } from '@/shared/i18n/format';
import { mapQueryState } from '@/shared/infrastructure/query';
import { PickerSheet, Row, Text } from '@/shared/ui';
import type { Facet } from '../domain/facets';
import { useProductFacets } from '../hooks/useProducts';
import type { ProductSearchState } from '../hooks/useProductSearch';

type Props = { search: ProductSearchState; facet: Facet; onClose: () => void };

export function FacetSheet({ search, facet, onClose }: Props) {
  const { t } = useTranslation();
  const facets = useProductFacets(search.filters);
  return (
    <PickerSheet
      title={t(`catalogue.facets.${facet}`)}
      query={mapQueryState(facets, data => data[facet])}
      searchPlaceholder={t('catalogue.filters.search')}
      emptyMessage={t('catalogue.filters.noOptions')}
      searchItems={(options, text) =>
        options.filter(option => matchesSearch(text, [option.label]))
      }
      renderRow={option => (
        <Row
          key={option.value}
          title={option.label}
          trailing={
            <Text variant="caption" isTabular>
              {formatDecimal(option.productCount)}
            </Text>
          }
          onPress={() => {
            search.selectOption(facet, option);
            onClose();
          }}
        />
      )}
      onClose={onClose}
    />
  );
}
