import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { fetchSupplierOrders } from '../api';

export function useSupplierOrders(projectId: string) {
  return useQuery({
    queryKey: queryKeys.purchases.list(projectId),
    queryFn: () => fetchSupplierOrders(projectId),
  });
}
