import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarginCard, type MoneyTotals } from '@/features/moneyEntries';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import { useIsOnline } from '@/shared/infrastructure/query';
import { Text } from '@/shared/ui';
import { describeNetMargin } from '../describeNetMargin';

type Props = {
  /** Undefined while the period's totals are not on the phone. */
  totals: MoneyTotals | undefined;
  action?: ReactNode;
  onPress?: () => void;
};

export function BusinessMarginCard(props: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { totals } = props;

  function getCaption() {
    if (!totals) {
      return isOnline ? null : t('common.notCached.title');
    }
    const hasMovement = Number(totals.income) || Number(totals.expenses);
    return hasMovement
      ? `${formatMoney(totals.margin)} · ${describeNetMargin(totals)}`
      : null;
  }

  return (
    <MarginCard title={t('dashboard.businessMargin')} {...props}>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="hero" color="on-primary">
          {formatMarginPercent(totals?.marginPct ?? null)}
        </Text>
        <Text variant="caption" color="on-primary">
          {getCaption()}
        </Text>
      </View>
    </MarginCard>
  );
}
