import {
  type QueryClient,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useQueuedList } from '@/shared/infrastructure/queue';
import type { Message } from '../api';
import { fetchThread, loadMessagesBefore } from '../messageCache';
import { getParticipantsQuery } from './useParticipants';

export async function prefetchMessages(
  queryClient: QueryClient,
  projectId: string,
) {
  await Promise.all([
    queryClient.prefetchQuery({
      queryKey: queryKeys.messages.list(projectId),
      queryFn: () => fetchThread(queryClient, projectId),
    }),
    queryClient.prefetchQuery(getParticipantsQuery(projectId)),
  ]);
}

export function useMessages(projectId: string) {
  const queryClient = useQueryClient();
  return useQueuedList<Message>('messages', projectId, () =>
    fetchThread(queryClient, projectId),
  );
}

/** Pages back from `oldestSequence`. */
export function useOlderMessages(projectId: string, oldestSequence: number) {
  const queryClient = useQueryClient();
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: () =>
      loadMessagesBefore(queryClient, projectId, oldestSequence),
    // The list shows the failure in place of the page.
    onError: () => {},
  });
  const hasMore = oldestSequence > 1 && data !== false;

  function loadPage() {
    if (hasMore && !isPending) {
      mutate();
    }
  }

  return { hasMore, isLoading: isPending, hasFailed: isError, loadPage };
}
