import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { Card, ProgressBar, Text } from '@/shared/ui';
import type { MoneyEntry } from '../domain/entries';
import { calculateForecast, type CostPlan } from '../domain/forecast';

type Props = { plan: CostPlan; entries: MoneyEntry[] };

export function CostPlanCard({ plan, entries }: Props) {
  const { t } = useTranslation();
  const forecast = calculateForecast(plan, entries);
  const { spentPct, overrun, profit } = forecast;
  const title = t('moneyEntries.plan.title');
  const actual = formatMoney(forecast.actualCost);
  const planned = formatMoney(plan.plannedCost);

  return (
    <Card isFlush className="gap-2 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" className="shrink">
          {title}
        </Text>
        {spentPct !== null && (
          <Text variant="caption">{formatPercent(spentPct)}</Text>
        )}
      </View>
      {spentPct !== null && (
        <ProgressBar
          label={title}
          percent={spentPct}
          fillClassName={overrun ? 'bg-destructive' : undefined}
        />
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">
          {spentPct === null
            ? t('moneyEntries.plan.spent', { actual })
            : t('moneyEntries.plan.spentOfPlanned', { actual, planned })}
        </Text>
        {overrun && (
          <Text variant="caption" weight="semibold" color="destructive">
            {t('moneyEntries.plan.overrun', { amount: formatMoney(overrun) })}
          </Text>
        )}
      </View>
      <View className="mt-1 flex-row items-center justify-between gap-3 border-t border-border pt-3">
        <Text variant="caption" className="shrink">
          {profit === null
            ? t('moneyEntries.plan.noForecast', {
                count: plan.uncostedLineCount,
              })
            : t('moneyEntries.plan.forecast')}
        </Text>
        {profit !== null && (
          <Text
            variant="label"
            color={Number(profit) < 0 ? 'destructive' : 'foreground'}
          >
            {formatMoney(profit)}
          </Text>
        )}
      </View>
    </Card>
  );
}
