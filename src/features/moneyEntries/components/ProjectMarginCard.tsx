import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import { Text } from '@/shared/ui';
import type { MoneyTotals } from '../domain/entries';
import { MarginCard } from './MarginCard';

export function ProjectMarginCard({ totals }: { totals: MoneyTotals }) {
  const { t } = useTranslation();
  return (
    <MarginCard title={t('moneyEntries.projectMargin')} totals={totals}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="hero" color="on-primary">
          {formatMoney(totals.margin)}
        </Text>
        <Text variant="heading" color="on-primary">
          {formatMarginPercent(totals.marginPct)}
        </Text>
      </View>
      <Text variant="caption" color="on-primary">
        {t('moneyEntries.excludingVat', {
          amount: formatMoney(totals.netMargin),
        })}
      </Text>
    </MarginCard>
  );
}
