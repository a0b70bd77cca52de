/** The entry form's values, and their conversion to and from an entry. */
import Big from 'big.js';
import { z } from 'zod';
import type { FormMedia } from '@/features/media';
import { roundMoney } from '@/shared/domain/arithmetic';
import { extractVat } from '@/shared/domain/includedVat';
import {
  createTextSchema,
  moneySchema,
  positiveMoneySchema,
  SHORT_TEXT_MAX_LENGTH,
} from '@/shared/forms';
import { i18n } from '@/shared/i18n';
import { formatDecimalInput } from '@/shared/i18n/format';
import { type EntryCategory, isRefund, type MoneyEntry } from './entries';
import { findVatPct } from './vat';

/** The value of `vatRate` when the user types the VAT as an amount. */
export const CUSTOM_VAT = 'custom';

/** Amounts are unsigned here; `isRefund` holds the sign. */
export const entryFormSchema = z
  .object({
    projectId: z
      .string()
      .min(1, { error: () => i18n.t('moneyEntries.form.projectRequired') }),
    amount: positiveMoneySchema,
    category: z.custom<EntryCategory>(),
    vatRate: z.string(),
    vatAmount: z.string(),
    date: z.string(),
    note: createTextSchema(SHORT_TEXT_MAX_LENGTH),
    receipt: z.custom<FormMedia>().nullable(),
    isRefund: z.boolean(),
  })
  .transform(({ vatRate, isRefund: isNegative, ...values }, context) => {
    const vat = moneySchema.safeParse(
      vatRate === CUSTOM_VAT
        ? values.vatAmount
        : extractVat(values.amount, vatRate),
    );
    if (!vat.success || Big(vat.data).gt(values.amount)) {
      const message =
        vat.error?.issues[0]?.message ??
        i18n.t('moneyEntries.form.vatAboveAmount');
      context.addIssue({ code: 'custom', path: ['vatAmount'], message });
      return z.NEVER;
    }
    const sign = isNegative ? -1 : 1;
    return {
      ...values,
      amount: roundMoney(Big(values.amount).times(sign)),
      vatAmount: roundMoney(Big(vat.data).times(sign)),
    };
  });

export type EntryFormValues = z.input<typeof entryFormSchema>;
export type EntryFields = z.output<typeof entryFormSchema>;

function formatUnsigned(amount: string): string {
  return formatDecimalInput(roundMoney(Big(amount).abs()));
}

export function toFormValues(
  entry: MoneyEntry,
  vatPcts: string[],
): EntryFormValues {
  return {
    projectId: entry.projectId,
    amount: formatUnsigned(entry.amount),
    category: entry.category,
    vatRate: findVatPct(entry, vatPcts) ?? CUSTOM_VAT,
    vatAmount: formatUnsigned(entry.vatAmount),
    date: entry.date,
    note: entry.note,
    receipt: entry.receipt,
    isRefund: isRefund(entry),
  };
}
