import Big from 'big.js';
import { roundMoney, sumMoney } from '@/shared/domain/arithmetic';
import type { Product } from '../api';

export type ProductSelection = { product: Product; qty: string };

export function calculateSelectionCost({ product, qty }: ProductSelection) {
  return roundMoney(Big(qty).times(product.discountedPrice));
}

export function sumSelectionCosts(selections: ProductSelection[]): string {
  return sumMoney(selections.map(calculateSelectionCost));
}

/** Replaces the selection of the same product in place, or else appends `selection`. */
export function putSelection(
  selections: ProductSelection[],
  selection: ProductSelection,
): ProductSelection[] {
  const isSameProduct = ({ product }: ProductSelection) =>
    product.id === selection.product.id;
  return selections.some(isSameProduct)
    ? selections.map(item => (isSameProduct(item) ? selection : item))
    : [...selections, selection];
}
