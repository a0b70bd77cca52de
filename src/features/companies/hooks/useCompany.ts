import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import {
  type Company,
  type CompanyChanges,
  fetchCompany,
  updateCompany,
} from '../api';

export function useCompany() {
  return useQuery({ queryKey: queryKeys.company.all, queryFn: fetchCompany });
}

/** The returned function rejects on failure, so that the form shows the error. */
export function useSaveCompany(company: Company) {
  return useMutation({
    mutationFn: (changes: CompanyChanges) => updateCompany(company, changes),
    meta: { changes: 'company' },
    onError: undefined,
  }).mutateAsync;
}
