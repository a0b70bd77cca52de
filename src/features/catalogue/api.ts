import { api, type Schemas } from '@/shared/infrastructure/api';

export type Product = Schemas['ProductResponse'];
export type ProductDetail = Schemas['ProductDetailResponse'];
export type ProductSort = Schemas['ProductSort'];
export type Supplier = Schemas['SupplierResponse'];

export type ProductFilters = {
  category?: string;
  supplierId?: string;
  finish?: string;
  trainingId?: string;
};

export type ProductSearch = ProductFilters & {
  query?: string;
  sort?: ProductSort;
};

/** Updates the supplier `supplierId`, or creates one if it is undefined. */
export function saveSupplier(
  supplierId: string | undefined,
  body: Schemas['SupplierRequest'],
) {
  return supplierId
    ? api.put('/operator/suppliers/{supplier_id}', {
        path: { supplier_id: supplierId },
        body,
      })
    : api.post('/operator/suppliers', { body });
}
