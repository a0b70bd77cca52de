import Big from 'big.js';
import { extractVat } from '@/shared/domain/includedVat';
import type { EntryCategory } from './entries';

export const STANDARD_VAT_PCT = '21';
const COMMON_VAT_PCTS = [STANDARD_VAT_PCT, '10', '0'];

/** The common rates and the company's, highest first and without trailing zeros. */
export function listVatPcts(companyVatPct: string): string[] {
  const rates = new Set([Big(companyVatPct).toString(), ...COMMON_VAT_PCTS]);
  return [...rates].sort((a, b) => Big(b).cmp(a));
}

/** Wages carry no VAT. */
export function getDefaultVatPct(
  category: EntryCategory,
  companyVatPct: string,
): string {
  return category === 'labour' ? '0' : Big(companyVatPct).toString();
}

/** The rate among `vatPcts` that gives exactly `vatAmount`, if any. */
export function findVatPct(
  { amount, vatAmount }: { amount: string; vatAmount: string },
  vatPcts: string[],
): string | undefined {
  return vatPcts.find(vatPct => Big(extractVat(amount, vatPct)).eq(vatAmount));
}
