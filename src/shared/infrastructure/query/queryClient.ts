import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import { getErrorMessage, isRefusal } from '../api';
import { showToast } from '@/shared/ui/toast';
import { listAffectedTopics, type Topic } from './queryKeys';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Invalidated when the mutation settles. After a timeout, it may have been applied. */
      changes?: Topic;
    };
  }
}

export async function invalidateTopics(
  queryClient: QueryClient,
  changedTopics: Topic[],
) {
  const topics = listAffectedTopics(changedTopics);
  const filters = {
    predicate: (query: Query) => topics.includes(query.queryKey[0] as Topic),
  };
  // A first fetch that started before the change would otherwise be kept.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      mutations: {
        // A mutation fails without a connection; only the write queue replays anything.
        networkMode: 'always',
        gcTime: 0,
        onError: error => showToast(getErrorMessage(error), { isError: true }),
      },
    },
    mutationCache: new MutationCache({
      onSettled: async (_data, error, _variables, _result, { meta }) => {
        if (meta?.changes) {
          const refetch = invalidateTopics(queryClient, [meta.changes]);
          // After a success, the button stays busy until the screen shows the result.
          await (error ? undefined : refetch);
        }
      },
    }),
  });
  return queryClient;
}
