import { useQueuedList } from '@/shared/infrastructure/queue';
import { fetchClients } from '../api';

export function useClients() {
  return useQueuedList('clients', null, fetchClients);
}
