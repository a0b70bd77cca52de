import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subtractMoney, sumMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { Figure, Text } from '@/shared/ui';
import type { BudgetSummary } from '../domain/types';

/** The sum of the approved budget and its approved change orders. */
export function ApprovedCard({ budgets }: { budgets: BudgetSummary[] }) {
  const { t } = useTranslation();
  const sumField = (field: 'total' | 'subtotal' | 'plannedCost') =>
    sumMoney(budgets.map(budget => budget[field]));
  const uncostedLineCount = budgets.reduce(
    (count, budget) => count + budget.uncostedLineCount,
    0,
  );
  return (
    <View className="gap-3 rounded-2xl bg-primary p-4">
      <View>
        <Text variant="overline" color="on-primary">
          {t('budgets.tab.approvedTotal')}
        </Text>
        <Text
          variant="hero"
          color="on-primary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(sumField('total'))}
        </Text>
        <Text variant="caption" color="on-primary">
          {t('budgets.tab.excludingVat', {
            amount: formatMoney(sumField('subtotal')),
          })}
        </Text>
      </View>
      <View className="flex-row gap-3 border-t border-on-primary/20 pt-3">
        {uncostedLineCount === 0 ? (
          <>
            <Figure
              isOnPrimary
              label={t('budgets.tab.plannedCost')}
              value={formatMoney(sumField('plannedCost'))}
            />
            <Figure
              isOnPrimary
              label={t('budgets.tab.plannedProfit')}
              value={formatMoney(
                subtractMoney(sumField('subtotal'), sumField('plannedCost')),
              )}
            />
          </>
        ) : (
          <Text variant="caption" color="on-primary" className="flex-1">
            {t('budgets.tab.unknownProfit', { count: uncostedLineCount })}
          </Text>
        )}
      </View>
    </View>
  );
}
