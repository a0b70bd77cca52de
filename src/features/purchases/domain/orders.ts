import Big from 'big.js';
import { calculateLineAmounts, sumMoney } from '@/shared/domain/arithmetic';
import { i18n } from '@/shared/i18n';
import { formatDecimal, formatUnit } from '@/shared/i18n/format';
import type { PurchaseItem, SupplierOrder } from '../api';

export function isPurchased(item: PurchaseItem): boolean {
  return Big(item.remainingQty).eq(0);
}

export function isOrderComplete(order: SupplierOrder): boolean {
  return order.items.every(isPurchased);
}

/** Orders with something left to buy come first. */
export function sortOrders(orders: SupplierOrder[]): SupplierOrder[] {
  return [...orders].sort(
    (a, b) => Number(isOrderComplete(a)) - Number(isOrderComplete(b)),
  );
}

export function listRemainingItems(items: PurchaseItem[]): PurchaseItem[] {
  return items.filter(item => !isPurchased(item));
}

/** The cost of what is left to buy, at catalogue prices. */
export function calculateRemainingCost(
  items: PurchaseItem[],
  vatPct = '0',
): string {
  return sumMoney(
    items.map(
      ({ remainingQty: qty, unitCost: unitPrice }) =>
        calculateLineAmounts({ qty, unitPrice, discountPct: '0', vatPct })
          .total,
    ),
  );
}

/** The quantity left to buy or, once there is none, the quantity bought. */
export function formatItemQuantity(item: PurchaseItem): string {
  const qty = isPurchased(item) ? item.purchasedQty : item.remainingQty;
  return `${formatDecimal(qty)} ${formatUnit(item.unit)}`;
}

type Delivery = { companyName: string; projectName: string; address: string };

/** The text for a supplier or a foreman. It leaves out what is already bought, and every price. */
export function composeOrderText(
  orders: SupplierOrder[],
  delivery: Delivery,
): string {
  const sections = orders
    .filter(order => !isOrderComplete(order))
    .map(({ supplierName, conditions, items }) => [
      supplierName,
      ...listRemainingItems(items).map(
        item =>
          `• ${formatItemQuantity(item)} · ${item.name} (${i18n.t('purchases.sku', { sku: item.sku })})`,
      ),
      conditions && i18n.t('purchases.text.conditions', { conditions }),
    ]);
  const heading = [
    i18n.t('purchases.text.heading', delivery),
    delivery.address && i18n.t('purchases.text.address', delivery),
  ];
  return [heading, ...sections]
    .map(lines => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
