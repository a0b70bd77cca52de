import { api, type Schemas } from '@/shared/infrastructure/api';

export type PurchaseItem = Schemas['PurchaseItemResponse'];
export type SupplierOrder = Schemas['SupplierOrderResponse'];
export type Purchase = Omit<Schemas['PurchaseRequest'], 'kind' | 'category'>;

export async function fetchSupplierOrders(
  projectId: string,
): Promise<SupplierOrder[]> {
  const path = { project_id: projectId };
  return (await api.get('/projects/{project_id}/purchase-list', { path }))
    .orders;
}

export function recordPurchase(projectId: string, purchase: Purchase) {
  const path = { project_id: projectId };
  return api.post('/projects/{project_id}/purchases', { path, body: purchase });
}
