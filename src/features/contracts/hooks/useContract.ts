import {
  type QueryClient,
  queryOptions,
  useQuery,
} from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useIsPendingCreation } from '@/shared/infrastructure/queue';
import { fetchContract, fetchContractBasis } from '../api';

const EMPTY_BASIS = { approvedTotal: null, depositTotal: '0.00' };

function getContractQuery(projectId: string) {
  return queryOptions({
    queryKey: queryKeys.contracts.record(projectId),
    queryFn: () => fetchContract(projectId),
  });
}

export function prefetchContract(queryClient: QueryClient, projectId: string) {
  return queryClient.prefetchQuery(getContractQuery(projectId));
}

/** `data` is null if the project has no contract, is still in the write queue, or `projectId` is empty. */
export function useContract(projectId: string) {
  const isStored = !useIsPendingCreation(projectId) && projectId !== '';
  return useQuery({
    ...getContractQuery(projectId),
    enabled: isStored,
    placeholderData: isStored ? undefined : null,
  });
}

/** The approved total and the deposits from which a contract would be created. */
export function useContractBasis(projectId: string) {
  const isQueued = useIsPendingCreation(projectId);
  return useQuery({
    queryKey: [...queryKeys.contracts.all, 'basis', projectId],
    queryFn: () => fetchContractBasis(projectId),
    enabled: !isQueued,
    placeholderData: isQueued ? EMPTY_BASIS : undefined,
  });
}
