import { useQuery } from '@tanstack/react-query';
import { api } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';

export function useActiveSuppliers() {
  return useQuery({
    queryKey: queryKeys.suppliers.list(),
    queryFn: async () => (await api.get('/suppliers')).items,
  });
}

/** For operators. Includes inactive suppliers. */
export function useAllSuppliers() {
  return useQuery({
    queryKey: [...queryKeys.suppliers.all, 'operator'],
    queryFn: async () => (await api.get('/operator/suppliers')).items,
  });
}
