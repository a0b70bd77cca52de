import { useQuery } from '@tanstack/react-query';
import { api } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';

/** Keyed by project ID. A project with no unread message is absent. */
export function useUnreadMessageCounts(): Record<string, number> {
  const { data } = useQuery({
    queryKey: queryKeys.unreadMessages.all,
    queryFn: () => api.get('/messages/unread-counts'),
  });
  return data?.counts ?? {};
}
