import Big from 'big.js';
import { z } from 'zod';
import { PARAGRAPH_MAX_LENGTH } from '@/shared/domain/lines';
import {
  allowEmpty,
  createRequiredTextSchema,
  moneySchema,
  percentageSchema,
  positiveQuantitySchema,
} from '@/shared/forms';
import { unitSchema } from '@/shared/forms/FormUnitField';
import { formatDecimalInput } from '@/shared/i18n/format';
import type { BudgetLine } from './types';

/** A deduction is a choice, because the decimal keypad of iOS has no minus key. */
const amountFields = {
  direction: z.enum(['add', 'deduct']),
  qty: positiveQuantitySchema,
  unitPrice: moneySchema,
  discountPct: allowEmpty(percentageSchema).transform(value => value ?? '0.00'),
  vatPct: percentageSchema,
};

function signQuantity<Values extends { direction: string; qty: string }>({
  direction,
  ...values
}: Values) {
  return {
    ...values,
    qty: `${direction === 'deduct' ? '-' : ''}${values.qty}`,
  };
}

/** The fields that a line's total needs, which are valid before the rest is filled in. */
export const lineAmountsSchema = z.object(amountFields).transform(signQuantity);

export const lineSchema = z
  .object({
    ...amountFields,
    description: createRequiredTextSchema(PARAGRAPH_MAX_LENGTH),
    chapter: allowEmpty(createRequiredTextSchema()),
    unit: unitSchema,
    unitCost: allowEmpty(moneySchema),
  })
  .transform(signQuantity);

export type LineFormInput = z.input<typeof lineSchema>;
export type LineFormOutput = z.output<typeof lineSchema>;

/** Without trailing zeros: `21.00` gives `21`. */
export function toShortInput(value: string): string {
  return formatDecimalInput(Big(value).abs().toFixed());
}

export function toLineFormInput(line: BudgetLine): LineFormInput {
  return {
    description: line.description,
    chapter: line.chapter ?? '',
    unit: line.unit,
    direction: Big(line.qty).lt(0) ? 'deduct' : 'add',
    qty: toShortInput(line.qty),
    unitPrice: formatDecimalInput(line.unitPrice),
    unitCost: formatDecimalInput(line.unitCost ?? ''),
    discountPct: toShortInput(line.discountPct),
    vatPct: toShortInput(line.vatPct),
  };
}
