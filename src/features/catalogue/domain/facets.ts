import type { Option } from '@/shared/ui';
import type { ProductFilters } from '../api';

export const FACETS = ['categories', 'suppliers', 'finishes'] as const;

export type Facet = (typeof FACETS)[number];
export type FacetSelection = Partial<Record<Facet, Option<string>>>;

export function toProductFilters(selection: FacetSelection): ProductFilters {
  return {
    category: selection.categories?.value,
    supplierId: selection.suppliers?.value,
    finish: selection.finishes?.value,
  };
}
