import Big from 'big.js';
import {
  calculateMargin,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '@/shared/domain/arithmetic';
import type { Schemas } from '@/shared/infrastructure/api';

export type EntryKind = Schemas['EntryKind'];
export type EntryCategory = Schemas['EntryCategory'];
export type MoneyTotals = Schemas['MoneyTotals'];
export type MoneyEntry = Schemas['MoneyEntryResponse'];

/** The first category of each kind is the form's default. */
export const CATEGORIES = {
  income: ['client_payment', 'other'],
  expense: ['materials', 'labour', 'subcontract', 'other'],
} as const satisfies Record<EntryKind, EntryCategory[]>;

export function filterByKind(entries: MoneyEntry[], kind: EntryKind) {
  return entries.filter(entry => entry.kind === kind);
}

export function isRefund(entry: MoneyEntry): boolean {
  return Big(entry.amount).lt(0);
}

/** Positive when money came in, and negative when it went out. */
export function getCashFlow({ kind, amount }: MoneyEntry): string {
  return kind === 'income' ? amount : roundMoney(Big(amount).neg());
}

/** Latest date first, and within a day the latest created. */
export function sortEntries(entries: MoneyEntry[]): MoneyEntry[] {
  return [...entries].sort(
    (a, b) =>
      b.date.localeCompare(a.date) ||
      Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

function sumAmounts(entries: MoneyEntry[]): string {
  return sumMoney(entries.map(entry => entry.amount));
}

export function sumNetAmounts(entries: MoneyEntry[]): string {
  const vatTotal = sumMoney(entries.map(entry => entry.vatAmount));
  return subtractMoney(sumAmounts(entries), vatTotal);
}

export function calculateTotals(entries: MoneyEntry[]): MoneyTotals {
  const incomeEntries = filterByKind(entries, 'income');
  const expenseEntries = filterByKind(entries, 'expense');
  const income = sumAmounts(incomeEntries);
  const expenses = sumAmounts(expenseEntries);
  const net = calculateMargin(
    sumNetAmounts(incomeEntries),
    sumNetAmounts(expenseEntries),
  );
  return {
    income,
    expenses,
    ...calculateMargin(income, expenses),
    netMargin: net.margin,
    netMarginPct: net.marginPct,
  };
}

/** A whole percentage, or null unless `total` is positive. */
export function calculateSharePct(part: string, total: string): number | null {
  return Big(total).gt(0)
    ? Big(part).times(100).div(total).round().toNumber()
    : null;
}

/** The expense categories that have entries, largest first. */
export function sumByCategory(entries: MoneyEntry[]) {
  const expenses = filterByKind(entries, 'expense');
  const total = sumAmounts(expenses);
  return [...new Set(expenses.map(entry => entry.category))]
    .map(category => {
      const amount = sumAmounts(
        expenses.filter(entry => entry.category === category),
      );
      return { category, amount, sharePct: calculateSharePct(amount, total) };
    })
    .sort((a, b) => Big(b.amount).cmp(a.amount));
}
