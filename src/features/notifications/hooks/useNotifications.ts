import { StackActions } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import { usePagedList } from '@/shared/infrastructure/query/usePagedList';
import { useStackNavigation } from '@/shared/navigation';
import { getSubjectRoute, type NotificationLink } from '../subjects';

export function useNotifications() {
  const query = useInfiniteQuery({
    queryKey: [...queryKeys.notifications.all, 'pages'],
    queryFn: ({ pageParam }) =>
      api.get('/notifications', { query: { cursor: pageParam } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  return usePagedList(query);
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: [...queryKeys.notifications.all, 'unreadCount'],
    queryFn: () => api.get('/notifications/unread-count'),
  });
  return data?.count ?? 0;
}

export function useMarkAllRead() {
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    meta: { changes: 'notifications' },
  });
}

/** Returns the function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const navigation = useStackNavigation();
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) =>
      api.post('/notifications/{notification_id}/read', {
        path: { notification_id: id },
      }),
    meta: { changes: 'notifications' },
    // Offline, or after a newer one replaced it, the subject still opens.
    onError: () => {},
  });

  return (link: NotificationLink) => {
    const { name, params } = getSubjectRoute(link);
    markRead(link.id);
    navigation.dispatch(StackActions.push(name, params));
  };
}
