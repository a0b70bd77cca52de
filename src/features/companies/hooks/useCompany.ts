import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import {
  type Company,
  type CompanyChanges,
  fetchCompany,
  updateCompany,
} from '../api';

const companyQuery = { queryKey: queryKeys.company.all, queryFn: fetchCompany };

export function useCompany() {
  return useQuery(companyQuery);
}

export function prefetchCompany(queryClient: QueryClient) {
  return queryClient.prefetchQuery(companyQuery);
}

/** The returned function rejects on failure, so that the form shows the error. */
export function useSaveCompany(company: Company) {
  return useMutation({
    mutationFn: (changes: CompanyChanges) => updateCompany(company, changes),
    meta: { changes: 'company' },
    onError: undefined,
  }).mutateAsync;
}
