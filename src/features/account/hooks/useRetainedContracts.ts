import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useCurrentUser } from '@/shared/infrastructure/session';
import { fetchRetainedContracts } from '../api';

export function useRetainedContracts() {
  return useQuery({
    // Under `contracts`, which the erasure's `project:updated` event invalidates.
    queryKey: [...queryKeys.contracts.all, 'retained'],
    queryFn: fetchRetainedContracts,
    enabled: useCurrentUser().role !== 'operator',
  });
}
