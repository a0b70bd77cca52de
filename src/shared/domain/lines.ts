/** What the lines of a budget and of an estimate have in common. */
import type { Schemas } from '@/shared/infrastructure/api';

export const MAX_LINE_COUNT = 1000;
export const PARAGRAPH_MAX_LENGTH = 1000;

export const FREE_LINE_FIELDS = {
  productId: null,
  product: null,
  supplierName: null,
  cataloguePrice: null,
};

/** A catalogue line starts with both its price and its cost at the discounted price. */
export function getProductLineFields(product: Schemas['ProductResponse']) {
  const { discountedPrice, listPrice, discountPct } = product;
  return {
    productId: product.id,
    product: { imageUrl: product.imageUrls[0] ?? null, listPrice, discountPct },
    supplierName: product.supplier.name,
    cataloguePrice: discountedPrice,
    description: product.name,
    unit: product.unit,
    unitPrice: discountedPrice,
    unitCost: discountedPrice,
  };
}
