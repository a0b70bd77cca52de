import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, ScrollContent } from '@/shared/ui';
import { PortalBudgetView } from '../components/PortalBudgetView';
import { VersionGroup } from '../components/VersionGroup';
import type { PortalBudgetSummary } from '../domain/types';
import { usePortalBudgets } from '../hooks/useBudgets';

/** The budget that awaits an answer, or else the approved one, or else the latest. */
function findCurrentBudget(budgets: PortalBudgetSummary[]) {
  return (
    budgets.find(({ state }) => state === 'sent') ??
    budgets.find(
      ({ state, kind }) => state === 'approved' && kind === 'budget',
    ) ??
    budgets[0]
  );
}

export function PortalBudgetsTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const query = usePortalBudgets(projectId);
  return (
    <QueryView query={query}>
      {budgets => {
        const currentBudget = findCurrentBudget(budgets);
        const listOthers = (kind: PortalBudgetSummary['kind']) =>
          budgets.filter(
            budget => budget.kind === kind && budget !== currentBudget,
          );
        return currentBudget ? (
          <PortalBudgetView
            key={currentBudget.id}
            budgetId={currentBudget.id}
            onRefresh={query.refetch}
          >
            <VersionGroup
              title={t('budgets.tab.changeOrders')}
              budgets={listOthers('change_order')}
            />
            <VersionGroup
              title={t('budgets.tab.otherVersions')}
              budgets={listOthers('budget')}
            />
          </PortalBudgetView>
        ) : (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyState
              icon={FileText}
              title={t('budgets.tab.clientEmptyTitle')}
              message={t('budgets.tab.clientEmptyMessage')}
            />
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
