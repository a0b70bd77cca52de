import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMarginPercent, formatMoney } from '@/shared/i18n/format';
import type { Schemas } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { Figure, Icon, Text } from '@/shared/ui';
import { describeNetMargin } from '../describeNetMargin';
import { createMonthPeriod, formatMonth } from '../domain/periods';

/** The chart's selected month. It opens that month's entries. */
export function MonthFigures({ month }: { month: Schemas['MonthTotals'] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { startDate, totals } = month;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate('PeriodTotals', createMonthPeriod(startDate))
      }
      className="mt-1 gap-2 rounded-xl bg-muted p-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">{formatMonth(startDate)}</Text>
          <Text variant="caption">
            {`${formatMoney(totals.margin)} · ${describeNetMargin(totals)}`}
          </Text>
        </View>
        <Text
          variant="heading"
          color={Number(totals.marginPct) < 0 ? 'destructive' : 'info'}
        >
          {formatMarginPercent(totals.marginPct)}
        </Text>
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </View>
      <View className="flex-row gap-3">
        <Figure
          label={t('moneyEntries.income')}
          value={formatMoney(totals.income)}
        />
        <Figure
          label={t('moneyEntries.expenses')}
          value={formatMoney(totals.expenses)}
        />
      </View>
    </Pressable>
  );
}
