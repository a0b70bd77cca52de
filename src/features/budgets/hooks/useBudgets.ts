import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/shared/infrastructure/query';
import { useQueuedList, useQueuedRecord } from '@/shared/infrastructure/queue';
import {
  fetchBudget,
  fetchBudgets,
  fetchPortalBudget,
  fetchPortalBudgets,
} from '../api';
import type { Budget, BudgetSummary } from '../domain/types';

/** A contractor's versions and change orders of a project, newest first. */
export function useBudgets(projectId: string) {
  return useQueuedList<BudgetSummary>('budgets', projectId, () =>
    fetchBudgets(projectId),
  );
}

export function useBudget(budgetId: string) {
  return useQueuedRecord<Budget>('budgets', budgetId, () =>
    fetchBudget(budgetId),
  );
}

export function usePortalBudgets(projectId: string) {
  return useQuery({
    queryKey: queryKeys.budgets.list(projectId),
    queryFn: () => fetchPortalBudgets(projectId),
  });
}

export function usePortalBudget(budgetId: string) {
  return useQuery({
    queryKey: queryKeys.budgets.record(budgetId),
    queryFn: () => fetchPortalBudget(budgetId),
  });
}
