import { useTranslation } from 'react-i18next';
import { subtractMoney, sumMoney } from '@/shared/domain/arithmetic';
import { formatMoney } from '@/shared/i18n/format';
import { Figure, Text } from '@/shared/ui';
import { HeroCard } from '@/shared/ui/HeroCard';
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
    <HeroCard
      title={t('budgets.tab.approvedTotal')}
      value={formatMoney(sumField('total'))}
      caption={t('budgets.tab.excludingVat', {
        amount: formatMoney(sumField('subtotal')),
      })}
    >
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
    </HeroCard>
  );
}
