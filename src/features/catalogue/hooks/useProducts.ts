import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from '@/shared/infrastructure/api';
import { queryKeys, useIsOnline } from '@/shared/infrastructure/query';
import { usePagedList } from '@/shared/infrastructure/query/usePagedList';
import type { ProductFilters, ProductSearch } from '../api';

const COUNT_STALE_TIME_MS = 5 * 60_000;

/** The pages loaded so far, as one list. The last result stays while a new search loads. */
export function useProducts(search: ProductSearch) {
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.products.all, 'search', search],
    queryFn: ({ pageParam }) =>
      api.get('/products', { query: { ...search, cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  return {
    ...usePagedList(query),
    correctedQuery: query.data?.pages[0]?.correctedQuery,
  };
}

export type ProductsQuery = ReturnType<typeof useProducts>;

export function useProduct(productId: string) {
  return useQuery({
    queryKey: queryKeys.products.record(productId),
    queryFn: () =>
      api.get('/products/{product_id}', { path: { product_id: productId } }),
  });
}

export function useProductFacets(filters: ProductFilters) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...queryKeys.products.all, 'facets', filters],
    queryFn: () => api.get('/product-facets', { query: filters }),
    staleTime: COUNT_STALE_TIME_MS,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useProductCategories() {
  return useQuery({
    queryKey: [...queryKeys.products.all, 'categories'],
    queryFn: async () => (await api.get('/product-categories')).items,
    staleTime: COUNT_STALE_TIME_MS,
  });
}
