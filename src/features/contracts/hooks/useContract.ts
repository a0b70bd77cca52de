import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { fetchContract, fetchContractBasis } from '../api';

/** `data` is null if the project has no contract. */
export function useContract(projectId: string) {
  return useQuery({
    queryKey: queryKeys.contracts.record(projectId),
    queryFn: () => fetchContract(projectId),
  });
}

/** The approved total and the deposits from which a contract would be created. */
export function useContractBasis(projectId: string) {
  return useQuery({
    queryKey: [...queryKeys.contracts.all, 'basis', projectId],
    queryFn: () => fetchContractBasis(projectId),
  });
}
