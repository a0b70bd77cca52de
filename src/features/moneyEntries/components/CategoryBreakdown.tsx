import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent } from '@/shared/i18n/format';
import { Card, ProgressBar, Text } from '@/shared/ui';
import { getCategoryLabel } from '../describeEntry';
import { type MoneyEntry, sumByCategory } from '../domain/entries';

/** Renders nothing without expenses. */
export function CategoryBreakdown({ entries }: { entries: MoneyEntry[] }) {
  const { t } = useTranslation();
  const sums = sumByCategory(entries);
  if (sums.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="overline" role="heading">
        {t('moneyEntries.byCategory')}
      </Text>
      {sums.map(({ category, amount, sharePct }) => (
        <View key={category} className="gap-1.5">
          <View className="flex-row items-baseline gap-2">
            <Text weight="medium" className="shrink">
              {getCategoryLabel(category)}
            </Text>
            <Text variant="caption" className="grow">
              {sharePct !== null && formatPercent(sharePct)}
            </Text>
            <Text weight="semibold" isTabular>
              {formatMoney(amount)}
            </Text>
          </View>
          <ProgressBar
            label={getCategoryLabel(category)}
            percent={sharePct ?? 0}
          />
        </View>
      ))}
    </Card>
  );
}
