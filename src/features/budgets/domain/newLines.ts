import { v4 as createUuid } from 'uuid';
import type { Product } from '@/features/catalogue';
import { FREE_LINE_FIELDS, getProductLineFields } from '@/shared/domain/lines';
import { listVatRates } from './totals';
import type { BudgetLine } from './types';

export const STANDARD_VAT_PCT = '21.00';

export type LineDefaults = Pick<BudgetLine, 'chapter' | 'vatPct'>;

/** The line that the editor adds after saving one. */
export type NextLine = 'none' | 'blank' | 'copy';

/** A new line takes the rate that all the others share, or else the company's. */
export function getDefaultVatPct(
  lines: BudgetLine[],
  companyVatPct = STANDARD_VAT_PCT,
) {
  const [firstLine] = lines;
  return firstLine && listVatRates(lines).length === 1
    ? firstLine.vatPct
    : companyVatPct;
}

/** Its `description` and `unitPrice` are empty until the line's form fills them. */
export function createFreeLine(defaults: LineDefaults): BudgetLine {
  return {
    ...FREE_LINE_FIELDS,
    id: createUuid(),
    description: '',
    unit: 'ud',
    qty: '1.000',
    unitPrice: '',
    unitCost: null,
    discountPct: '0.00',
    ...defaults,
  };
}

/** The supplier's discount is in the price already, so the line's own discount is 0. */
export function createProductLine(
  product: Product,
  qty: string,
  defaults: LineDefaults,
): BudgetLine {
  return { ...createFreeLine(defaults), ...getProductLineFields(product), qty };
}

export function copyLine(line: BudgetLine): BudgetLine {
  return { ...line, id: createUuid() };
}
