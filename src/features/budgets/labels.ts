import { i18n } from '@/shared/i18n';
import {
  formatDecimal,
  formatMoney,
  formatPercent,
  formatRelativeDay,
  formatUnit,
} from '@/shared/i18n/format';
import type {
  BudgetSummary,
  PortalBudgetSummary,
  PublicLine,
} from './domain/types';

export type AnyBudget = BudgetSummary | PortalBudgetSummary;

export function getBudgetName({
  kind,
  version,
}: Pick<AnyBudget, 'kind' | 'version'>) {
  return i18n.t(`budgets.name.${kind}`, { version });
}

export function joinCaption(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** `8.80 m² × €40.00`, with the line's discount if it has one. */
export function describeLinePrice({
  qty,
  unit,
  unitPrice,
  discountPct,
}: PublicLine) {
  const quantity = formatDecimal(qty, Number.isInteger(Number(qty)) ? 0 : 2);
  return joinCaption([
    `${quantity} ${formatUnit(unit)} × ${formatMoney(unitPrice)}`,
    Number(discountPct) > 0 && `−${formatPercent(discountPct)}`,
  ]);
}

/** The latest event of a budget, such as `Sent 3 days ago`. */
export function describeLastEvent(budget: AnyBudget): string {
  const events = [
    ['approved', budget.approvedAt],
    ['rejected', budget.rejectedAt],
    ['sent', budget.sentAt],
    ['edited', 'savedAt' in budget ? budget.savedAt : null],
  ] as const;
  for (const [event, time] of events) {
    if (time) {
      return i18n.t(`budgets.event.${event}`, {
        date: formatRelativeDay(time),
      });
    }
  }
  return '';
}

export function describeLineCount(count: number): string {
  return i18n.t('budgets.lineCount', { count });
}
