import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { Text } from '@/shared/ui';
import { calculateTotals } from '../domain/totals';
import type { PublicLine } from '../domain/types';

/** The subtotal, the VAT of each rate, and the total. */
export function Totals({ lines }: { lines: PublicLine[] }) {
  const { t } = useTranslation();
  const { subtotal, vatRates, total } = calculateTotals(lines);
  return (
    <View
      accessible
      className="flex-row flex-wrap items-end justify-between gap-x-3"
    >
      <View>
        <Text variant="caption">
          {t('budgets.totals.subtotal', { amount: formatMoney(subtotal) })}
        </Text>
        {vatRates.map(({ vatPct, base, vat }) => (
          <Text key={vatPct} variant="caption">
            {t(
              vatRates.length > 1
                ? 'budgets.totals.vatOnBase'
                : 'budgets.totals.vat',
              {
                rate: formatPercent(vatPct),
                base: formatMoney(base),
                amount: formatMoney(vat),
              },
            )}
          </Text>
        ))}
      </View>
      <View className="grow items-end">
        <Text variant="overline">{t('budgets.totals.total')}</Text>
        <Text variant="title" testID="budget-total">
          {formatMoney(total)}
        </Text>
      </View>
    </View>
  );
}
