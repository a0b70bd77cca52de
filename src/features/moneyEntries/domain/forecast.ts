import Big from 'big.js';
import { subtractMoney } from '@/shared/domain/arithmetic';
import type { Schemas } from '@/shared/infrastructure/api';
import {
  calculateSharePct,
  filterByKind,
  type MoneyEntry,
  sumNetAmounts,
} from './entries';

export type CostPlan = Schemas['CostPlanResponse'];

/** Amounts exclude VAT. `profit` is null while an approved line has no cost, which would inflate it. */
export function calculateForecast(plan: CostPlan, entries: MoneyEntry[]) {
  const actualCost = sumNetAmounts(filterByKind(entries, 'expense'));
  const isAbovePlan = Big(actualCost).gt(plan.plannedCost);
  const isPlanComplete = plan.uncostedLineCount === 0;
  const expectedCost = isAbovePlan ? actualCost : plan.plannedCost;
  return {
    actualCost,
    spentPct: calculateSharePct(actualCost, plan.plannedCost),
    overrun:
      isPlanComplete && isAbovePlan
        ? subtractMoney(actualCost, plan.plannedCost)
        : null,
    profit: isPlanComplete
      ? subtractMoney(plan.approvedSubtotal, expectedCost)
      : null,
  };
}
