import { useMutation } from '@tanstack/react-query';
import Big from 'big.js';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { getToday } from '@/shared/domain/calendarDate';
import { extractVat } from '@/shared/domain/includedVat';
import {
  percentageSchema,
  positiveMoneySchema,
  useZodForm,
} from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { formatDecimalInput } from '@/shared/i18n/format';
import { type Purchase, recordPurchase, type SupplierOrder } from '../api';
import { calculateRemainingCost, listRemainingItems } from '../domain/orders';

const purchaseSchema = z.object({
  productIds: z
    .array(z.string())
    .min(1, { error: () => i18n.t('purchases.form.chooseProduct') }),
  amount: positiveMoneySchema,
  vatPct: percentageSchema,
  date: z.string(),
});

export type PurchaseFormOptions = {
  projectId: string;
  order: SupplierOrder;
  defaultVatPct: string;
  onRecorded: () => void;
};

export function usePurchaseForm({
  projectId,
  order,
  defaultVatPct,
  onRecorded,
}: PurchaseFormOptions) {
  // One ID for every attempt, so that a retry after a timeout records nothing twice.
  const [id] = useState(() => createUuid());
  const items = listRemainingItems(order.items);
  const { mutateAsync } = useMutation({
    mutationFn: (purchase: Purchase) => recordPurchase(projectId, purchase),
    meta: { changes: 'purchases' },
    onError: undefined,
  });

  const selectItems = (productIds: string[]) =>
    items.filter(item => productIds.includes(item.productId));
  const suggestAmount = (productIds: string[], vatPct: string) =>
    formatDecimalInput(calculateRemainingCost(selectItems(productIds), vatPct));

  const allProductIds = items.map(item => item.productId);
  const controller = useZodForm(
    purchaseSchema,
    {
      productIds: allProductIds,
      amount: suggestAmount(allProductIds, defaultVatPct),
      vatPct: formatDecimalInput(Big(defaultVatPct).toFixed()),
      date: getToday(),
    },
    async ({ productIds, amount, vatPct, date }) => {
      await mutateAsync({
        id,
        items: selectItems(productIds).map(({ productId, remainingQty }) => ({
          productId,
          qty: remainingQty,
        })),
        amount,
        vatAmount: extractVat(amount, vatPct),
        date,
        note: order.supplierName,
      });
      onRecorded();
    },
  );

  /** The amount follows the selection until the user types one. */
  function toggleProduct(productId: string) {
    const { form } = controller;
    const { productIds: previousIds, amount } = form.getValues();
    const productIds = previousIds.includes(productId)
      ? previousIds.filter(otherId => otherId !== productId)
      : [...previousIds, productId];
    form.setValue('productIds', productIds, {
      shouldDirty: true,
      shouldValidate: true,
    });
    if (amount === suggestAmount(previousIds, defaultVatPct)) {
      form.setValue('amount', suggestAmount(productIds, defaultVatPct));
    }
  }

  return { controller, items, toggleProduct };
}
