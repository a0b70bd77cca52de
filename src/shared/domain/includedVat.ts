import Big from 'big.js';
import { roundMoney } from './arithmetic';

/** The VAT contained in `amount`, which includes it. */
export function extractVat(amount: string, vatPct: string): string {
  return roundMoney(Big(amount).times(vatPct).div(Big(vatPct).plus(100)));
}
