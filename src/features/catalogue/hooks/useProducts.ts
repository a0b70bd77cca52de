import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from '@/shared/infrastructure/api';
import {
  mapQueryState,
  queryKeys,
  useIsOnline,
} from '@/shared/infrastructure/query';
import type { ProductFilters, ProductSearch } from '../api';

const TYPED_SEARCH_LIFETIME_MS = 24 * 60 * 60_000;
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
    gcTime: search.query ? TYPED_SEARCH_LIFETIME_MS : Infinity,
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  return {
    ...mapQueryState(query, ({ pages }) => {
      // An import between two pages can shift a product onto both.
      const products = pages.flatMap(page => page.items);
      return [...new Map(products.map(item => [item.id, item])).values()];
    }),
    correctedQuery: query.data?.pages[0]?.correctedQuery,
    hasNextPage: query.hasNextPage,
    isNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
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
