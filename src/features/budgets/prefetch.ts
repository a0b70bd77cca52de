/** Caches the budgets in use, so that they open later without a signal. */
import type { QueryClient } from '@tanstack/react-query';
import type { Schemas } from '@/shared/infrastructure/api';
import { queryKeys } from '@/shared/infrastructure/query';
import {
  fetchBudget,
  fetchBudgets,
  fetchPortalBudget,
  fetchPortalBudgets,
} from './api';
import type { BudgetSummary } from './domain/types';
import { lineSuggestionsQuery } from './hooks/useLineSuggestions';

/** A client's budgets have no revision. */
type BudgetVersion = Pick<BudgetSummary, 'id' | 'state'> & {
  revision?: number;
};

const STATES_IN_USE = ['draft', 'sent', 'approved'];

/** Fetches the budgets of the project's cached list whose cached record is missing or older. */
export async function prefetchListedBudgets(
  queryClient: QueryClient,
  projectId: string,
  role: Schemas['Role'],
) {
  const budgets =
    queryClient.getQueryData<BudgetVersion[]>(
      queryKeys.budgets.list(projectId),
    ) ?? [];
  const fetchRecord = role === 'client' ? fetchPortalBudget : fetchBudget;
  for (const { id, state, revision } of budgets) {
    const queryKey = queryKeys.budgets.record(id);
    const cachedBudget = queryClient.getQueryData<BudgetVersion>(queryKey);
    const isCurrent =
      cachedBudget?.state === state && cachedBudget.revision === revision;
    if (STATES_IN_USE.includes(state) && !isCurrent) {
      await queryClient.prefetchQuery<unknown>({
        queryKey,
        queryFn: () => fetchRecord(id),
      });
    }
  }
  if (role === 'contractor') {
    await queryClient.prefetchQuery(lineSuggestionsQuery);
  }
}

export async function prefetchBudgets(
  queryClient: QueryClient,
  projectId: string,
  role: Schemas['Role'],
) {
  const fetchList = role === 'client' ? fetchPortalBudgets : fetchBudgets;
  await queryClient.prefetchQuery<unknown>({
    queryKey: queryKeys.budgets.list(projectId),
    queryFn: () => fetchList(projectId),
  });
  await prefetchListedBudgets(queryClient, projectId, role);
}
