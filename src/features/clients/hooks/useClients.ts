import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useQueuedList } from '@/shared/infrastructure/queue';
import { fetchClients } from '../api';

export function prefetchClients(queryClient: QueryClient) {
  return queryClient.prefetchQuery({
    queryKey: queryKeys.clients.list(),
    queryFn: fetchClients,
  });
}

export function useClients() {
  return useQueuedList('clients', null, fetchClients);
}
