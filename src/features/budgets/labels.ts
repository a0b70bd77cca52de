import { i18n } from '@/shared/i18n';
import {
  formatDecimal,
  formatMoney,
  formatPercent,
  formatRelativeDay,
  formatUnit,
} from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import {
  calculateMaterialsSharePct,
  MAX_MATERIALS_SHARE_PCT,
} from './domain/totals';
import type {
  BudgetLine,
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

/** `8.80 m² × €40.00`, or `2 × €180.00` for pieces, with the line's discount if it has one. */
export function describeLinePrice({
  qty,
  unit,
  unitPrice,
  discountPct,
}: PublicLine) {
  const quantity = formatDecimal(qty, Number.isInteger(Number(qty)) ? 0 : 2);
  const measure = unit === 'ud' ? quantity : `${quantity} ${formatUnit(unit)}`;
  return joinCaption([
    `${measure} × ${formatMoney(unitPrice)}`,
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

/** Compares the materials' share with the limit of the reduced VAT rate, where that rate is used. */
export function getMaterialsNotice(lines: BudgetLine[]) {
  const sharePct = calculateMaterialsSharePct(lines);
  if (sharePct === null) {
    return null;
  }
  const values = { share: formatPercent(sharePct, 1) };
  return sharePct > MAX_MATERIALS_SHARE_PCT
    ? {
        tone: 'warning' as const,
        message: i18n.t('budgets.vat.overLimit', values),
      }
    : {
        tone: 'neutral' as const,
        message: i18n.t('budgets.vat.withinLimit', values),
      };
}
