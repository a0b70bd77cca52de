import {
  type QueryClient,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import {
  useIsPendingCreation,
  useQueuedList,
  useTopicWrites,
} from '@/shared/infrastructure/queue';
import { fetchCostPlan, fetchEntries } from '../api';

function getCostPlanOptions(projectId: string) {
  return queryOptions({
    queryKey: [...queryKeys.moneyEntries.all, 'costPlan', projectId],
    queryFn: () => fetchCostPlan(projectId),
  });
}

/** Caches what the Money tab shows, so that it opens offline. */
export async function prefetchMoneyEntries(
  queryClient: QueryClient,
  projectId: string,
) {
  await queryClient.prefetchQuery({
    queryKey: queryKeys.moneyEntries.list(projectId),
    queryFn: () => fetchEntries(projectId),
  });
  await queryClient.prefetchQuery(getCostPlanOptions(projectId));
}

/** All of a project's entries, with the queued ones merged in by ID. */
export function useMoneyEntries(projectId: string) {
  return useQueuedList('moneyEntries', projectId, () =>
    fetchEntries(projectId),
  );
}

/** The entries that the server refused to create. They stay in the list, but out of the totals. */
export function useRefusedEntryIds(): string[] {
  return useTopicWrites('moneyEntries')
    .filter(write => write.operation === 'create' && write.state === 'refused')
    .map(write => write.record.id);
}

export function useCostPlan(projectId: string) {
  return useQuery({
    ...getCostPlanOptions(projectId),
    enabled: !useIsPendingCreation(projectId),
  });
}
