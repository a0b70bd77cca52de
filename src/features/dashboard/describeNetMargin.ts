import type { MoneyTotals } from '@/features/moneyEntries';
import { i18n } from '@/shared/i18n';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';

/** The margin excluding VAT: a percentage, or an amount when there is no income. */
export function describeNetMargin({ netMargin, netMarginPct }: MoneyTotals) {
  const value = netMarginPct
    ? formatMarginPercent(netMarginPct)
    : formatMoney(netMargin);
  return i18n.t('dashboard.excludingVat', { value });
}
