import { formatDecimal, formatMoney, formatUnit } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n';
import type { Product } from './api';
import type { ProductSelection } from './domain/selections';

export function formatUnitPrice(product: Product): string {
  return `${formatMoney(product.discountedPrice)}/${formatUnit(product.unit)}`;
}

export function formatQuantity({ product, qty }: ProductSelection): string {
  return `${formatDecimal(qty)} ${formatUnit(product.unit)}`;
}

export function formatProductCount(count: number): string {
  const total = formatDecimal(count);
  return i18n.t('catalogue.productCount', { count, total });
}
