import { useEffect, useState } from 'react';
import type { Option } from '@/shared/ui';
import type { ProductSort } from '../api';
import {
  type Facet,
  FACETS,
  type FacetSelection,
  toProductFilters,
} from '../domain/facets';
import { useProducts } from './useProducts';

const SEARCH_DEBOUNCE_MS = 180;

/** The search text, filters and order of a catalogue screen, and the products that they give. */
export function useProductSearch(initialSelection: FacetSelection = {}) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const [sort, setSort] = useState<ProductSort>('relevance');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const filters = toProductFilters(selection);
  const request = { ...filters, query, sort };
  return {
    text,
    setText,
    sort,
    setSort,
    selection,
    filters,
    hasQuery: query !== '',
    requestKey: JSON.stringify(request),
    filterCount: FACETS.filter(facet => selection[facet]).length,
    products: useProducts(request),
    selectOption: (facet: Facet, option?: Option<string>) =>
      setSelection(current => ({ ...current, [facet]: option })),
    clearFilters() {
      setSelection({});
      setSort('relevance');
    },
  };
}

export type ProductSearchState = ReturnType<typeof useProductSearch>;
