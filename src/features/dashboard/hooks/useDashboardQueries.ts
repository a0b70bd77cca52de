import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { EntryKind } from '@/features/moneyEntries';
import { queryKeys } from '@/shared/infrastructure/query';
import { usePagedList } from '@/shared/infrastructure/query/usePagedList';
import {
  fetchDashboard,
  fetchPeriodEntries,
  fetchProjectRanking,
} from '../api';
import type { Period } from '../domain/periods';

/** While another period loads, `isPlaceholderData` is true and `totals` are the previous one's. */
export function useDashboard(period: Period) {
  return useQuery({
    queryKey: [...queryKeys.dashboard.all, 'overview', period],
    queryFn: () => fetchDashboard(period),
    placeholderData: keepPreviousData,
  });
}

export function useProjectRanking(period: Period) {
  return useQuery({
    queryKey: [...queryKeys.dashboard.all, 'ranking', period],
    queryFn: () => fetchProjectRanking(period),
  });
}

export function usePeriodEntries(period: Period, kind: EntryKind | null) {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.dashboard.all, 'entries', period, kind],
    queryFn: ({ pageParam }) => fetchPeriodEntries(period, kind, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  return usePagedList(query);
}
