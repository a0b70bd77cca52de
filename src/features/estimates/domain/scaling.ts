/** Conversions between an estimate's lines and a budget's, for a given area. */
import Big from 'big.js';
import { v4 as createUuid } from 'uuid';
import {
  applyDiscount,
  calculateLineAmounts,
  roundMoney,
  scaleQuantity,
  sumMoney,
} from '@/shared/domain/arithmetic';
import { groupByChapter } from '@/shared/domain/chapters';
import type { BudgetLine, EstimateLine } from '../api';

const FIXED_UNITS: EstimateLine['unit'][] = ['ud', 'pa'];

export function getQuantityAt(line: EstimateLine, area: string): string {
  return line.fixedQty ?? scaleQuantity(line.qtyPerM2 ?? '0', area);
}

export function toBudgetLines(
  lines: EstimateLine[],
  area: string,
  vatPct: string,
): BudgetLine[] {
  return lines.map(line => ({
    ...pickCommonFields(line),
    id: createUuid(),
    qty: getQuantityAt(line, area),
    unitPrice: line.unitPrice,
    discountPct: '0.00',
    vatPct,
  }));
}

function pickCommonFields(line: BudgetLine | EstimateLine) {
  const { chapter, description, unit, unitCost } = line;
  const { productId, product, supplierName, cataloguePrice } = line;
  return {
    chapter,
    description,
    unit,
    unitCost,
    productId,
    product,
    supplierName,
    cataloguePrice,
  };
}

/** Counted lines stay fixed, and so does a quantity that would round to 0 per m². */
function toEstimateQuantity({ qty, unit }: BudgetLine, area: string) {
  const qtyPerM2 = Big(qty).div(area).round(3);
  return FIXED_UNITS.includes(unit) || qtyPerM2.eq(0)
    ? { qtyPerM2: null, fixedQty: qty }
    : { qtyPerM2: qtyPerM2.toFixed(3), fixedQty: null };
}

/** Folds each discount into its price, and leaves out deductions. */
export function toEstimateLines(
  lines: BudgetLine[],
  area: string,
): EstimateLine[] {
  return lines
    .filter(line => Big(line.qty).gt(0))
    .map(line => ({
      ...pickCommonFields(line),
      ...toEstimateQuantity(line, area),
      unitPrice: applyDiscount(line.unitPrice, line.discountPct),
    }));
}

/** The amounts that `lines` will add to a budget. */
export function previewBudget(
  lines: EstimateLine[],
  area: string,
  vatPct: string,
) {
  const amounts = lines.map(line => ({
    chapter: line.chapter,
    ...calculateLineAmounts({
      qty: getQuantityAt(line, area),
      unitPrice: line.unitPrice,
      discountPct: '0',
      vatPct,
    }),
  }));
  return {
    chapters: groupByChapter(amounts).map(chapter => ({
      name: chapter.name,
      subtotal: sumMoney(chapter.lines.map(({ net }) => net)),
    })),
    vatTotal: sumMoney(amounts.map(({ vat }) => vat)),
    total: sumMoney(amounts.map(({ total }) => total)),
  };
}

/** The amount of a fixed line, or the amount per m² of a scaled one, excluding VAT. */
export function calculateLineRate(line: EstimateLine): string {
  return roundMoney(
    Big(line.fixedQty ?? line.qtyPerM2 ?? 0).times(line.unitPrice),
  );
}

export function calculateRates(lines: EstimateLine[]) {
  const sumRates = (isFixed: boolean) =>
    sumMoney(
      lines
        .filter(line => (line.fixedQty !== null) === isFixed)
        .map(calculateLineRate),
    );
  return { amountPerM2: sumRates(false), fixedAmount: sumRates(true) };
}
