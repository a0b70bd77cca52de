/** A budget's totals. The server's `budgets/totals.py` repeats them. */
import Big from 'big.js';
import {
  calculateLineAmounts,
  calculateMargin,
  roundMoney,
  sumMoney,
} from '@/shared/domain/arithmetic';
import type { BudgetLine, PublicLine } from './types';

const REDUCED_VAT_PCT = '10';
export const MAX_MATERIALS_SHARE_PCT = 40;

const amountsByLine = new WeakMap<
  PublicLine,
  ReturnType<typeof calculateLineAmounts>
>();

/** Lines are immutable, so an edit recalculates only the line that it replaced. */
export function getLineAmounts(line: PublicLine) {
  const amounts = amountsByLine.get(line) ?? calculateLineAmounts(line);
  amountsByLine.set(line, amounts);
  return amounts;
}

export function calculateSubtotal(lines: PublicLine[]): string {
  return sumMoney(lines.map(line => getLineAmounts(line).net));
}

/** Highest first. */
export function listVatRates(lines: PublicLine[]): number[] {
  return [...new Set(lines.map(line => Number(line.vatPct)))].sort(
    (a, b) => b - a,
  );
}

export function calculateTotals(lines: PublicLine[]) {
  const vatRates = listVatRates(lines).map(vatPct => {
    const rateLines = lines.filter(line => Number(line.vatPct) === vatPct);
    const vat = sumMoney(rateLines.map(line => getLineAmounts(line).vat));
    return { vatPct, base: calculateSubtotal(rateLines), vat };
  });
  const subtotal = sumMoney(vatRates.map(rate => rate.base));
  const vatTotal = sumMoney(vatRates.map(rate => rate.vat));
  return {
    vatRates,
    subtotal,
    vatTotal,
    total: sumMoney([subtotal, vatTotal]),
  };
}

/** A line without a cost counts at its price. */
function calculateCost(lines: BudgetLine[]): string {
  return sumMoney(
    lines.map(line =>
      roundMoney(Big(line.qty).times(line.unitCost ?? line.unitPrice)),
    ),
  );
}

/** Leaves out the lines without a cost, which would otherwise count as pure profit. */
export function calculateProfit(lines: BudgetLine[]) {
  const costedLines = lines.filter(line => line.unitCost !== null);
  const plannedCost = calculateCost(costedLines);
  const { margin, marginPct } = calculateMargin(
    calculateSubtotal(costedLines),
    plannedCost,
  );
  return {
    profit: margin,
    profitPct: marginPct,
    plannedCost,
    uncostedLineCount: lines.length - costedLines.length,
  };
}

/** Catalogue lines start at their cost, so a budget of them has no profit until it gets a markup. */
export function isPricedAtCost(lines: BudgetLine[]): boolean {
  const { profit, plannedCost } = calculateProfit(lines);
  return Big(plannedCost).gt(0) && Big(profit).eq(0);
}

/**
 * The cost of the catalogue lines as a percentage of the taxable base, rounded up so that a share
 * over the limit never reads as the limit. Null unless some line has the reduced VAT rate.
 */
export function calculateMaterialsSharePct(lines: BudgetLine[]): number | null {
  const subtotal = Big(calculateSubtotal(lines));
  if (
    subtotal.lte(0) ||
    !listVatRates(lines).includes(Number(REDUCED_VAT_PCT))
  ) {
    return null;
  }
  const materialsCost = calculateCost(
    lines.filter(line => line.productId !== null),
  );
  return Big(materialsCost)
    .times(100)
    .div(subtotal)
    .round(1, Big.roundUp)
    .toNumber();
}
