import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { mapQueryState } from './queryState';

/** The loaded pages of `query` as one list. An item that shifted onto two pages appears once. */
export function usePagedList<Item extends { id: string }>(
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>,
) {
  const pages = query.data?.pages;
  // A list reports its end again whenever its array changes, so the array must be stable.
  const items = useMemo(() => {
    const allItems = pages?.flatMap(page => page.items) ?? [];
    return [...new Map(allItems.map(item => [item.id, item])).values()];
  }, [pages]);

  return {
    ...mapQueryState(query, () => items),
    hasNextPage: query.hasNextPage,
    isNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
