import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api, type Schemas } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import { showErrorToast } from '@/shared/ui/showErrorToast';

export type Preference = Schemas['NotificationPreferenceResponse'];

const preferencesQuery = queryOptions({
  queryKey: [...queryKeys.notifications.all, 'preferences'],
  queryFn: async () => (await api.get('/notification-preferences')).items,
});

/** A switch moves at once, and moves back if the server does not store it. */
export function useNotificationPreferences() {
  const queryClient = useQueryClient();
  const cachePreference = (preference: Preference) =>
    queryClient.setQueryData(preferencesQuery.queryKey, items =>
      items?.map(item =>
        item.category === preference.category ? preference : item,
      ),
    );
  const { mutate } = useMutation({
    // Mutations of one scope are sent one at a time, in order.
    scope: { id: 'notificationPreferences' },
    mutationFn: ({ next }: Record<'previous' | 'next', Preference>) =>
      api.put('/notification-preferences', { body: next }),
    async onMutate({ next }) {
      await queryClient.cancelQueries(preferencesQuery);
      cachePreference(next);
    },
    onError(error, { previous }) {
      cachePreference(previous);
      showErrorToast(error);
      void queryClient.invalidateQueries(preferencesQuery);
    },
  });

  return {
    query: useQuery(preferencesQuery),
    changePreference: (previous: Preference, changes: Partial<Preference>) =>
      mutate({ previous, next: { ...previous, ...changes } }),
  };
}
