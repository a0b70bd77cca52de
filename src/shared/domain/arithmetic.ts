/** Exact decimal arithmetic on strings. The server repeats it, and both test against the same vectors. */
import Big, { type BigSource } from 'big.js';

/** Rounds half away from zero, and never gives `-0.00`. */
function roundToFixed(value: BigSource, decimalPlaces: number): string {
  return Big(value)
    .round(decimalPlaces, Big.roundHalfUp)
    .toFixed(decimalPlaces);
}

export function roundMoney(value: BigSource): string {
  return roundToFixed(value, 2);
}

export function sumMoney(amounts: BigSource[]): string {
  return roundMoney(amounts.reduce<Big>((sum, a) => sum.plus(a), Big(0)));
}

export function subtractMoney(amount: BigSource, deduction: BigSource): string {
  return roundMoney(Big(amount).minus(deduction));
}

export function applyDiscount(amount: BigSource, discountPct: BigSource) {
  return roundMoney(Big(100).minus(discountPct).times(amount).div(100));
}

export function calculateLineAmounts(line: {
  qty: string;
  unitPrice: string;
  discountPct: string;
  vatPct: string;
}) {
  const gross = Big(line.qty).times(line.unitPrice);
  const net = applyDiscount(gross, line.discountPct);
  const vat = roundMoney(Big(net).times(line.vatPct).div(100));
  return { net, vat, total: sumMoney([net, vat]) };
}

export function scaleQuantity(qtyPerM2: string, area: string): string {
  return Big(qtyPerM2).times(area).toFixed(2, Big.roundUp);
}

/** `marginPct` is null unless `income` is positive. */
export function calculateMargin(income: string, expenses: string) {
  const margin = subtractMoney(income, expenses);
  const marginPct = Big(income).gt(0)
    ? roundToFixed(Big(margin).times(100).div(income), 1)
    : null;
  return { margin, marginPct };
}
