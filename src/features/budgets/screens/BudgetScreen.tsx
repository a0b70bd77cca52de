import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteSheet, useProject } from '@/features/projects';
import { isRefusal } from '@/shared/infrastructure/api';
import { useCurrentUser } from '@/shared/infrastructure/session';
import {
  type ScreenProps,
  type StackRoutes,
  useStackNavigation,
} from '@/shared/navigation';
import { Header, QueryView, Screen } from '@/shared/ui';
import { DraftEditor } from '../components/DraftEditor';
import { LockedBudget } from '../components/LockedBudget';
import { PortalBudgetView } from '../components/PortalBudgetView';
import { useBudget, usePortalBudget } from '../hooks/useBudgets';
import { recoveryStore } from '../hooks/useConflictRecovery';
import { getBudgetName } from '../labels';

type Params = StackRoutes['Budget'];

/** After a conflict, the user's lines are in the copy, so the screen switches to it. */
function useFollowRecovery(budgetId: string) {
  const navigation = useStackNavigation();
  useEffect(
    () =>
      recoveryStore.subscribe(() => {
        const recovery = recoveryStore.getValue();
        if (recovery?.budgetId === budgetId) {
          navigation.setParams({ budgetId: recovery.copyId });
        }
      }),
    [budgetId, navigation],
  );
}

function ContractorBudget({ projectId, budgetId }: Params) {
  const { t } = useTranslation();
  const query = useBudget(budgetId);
  const project = useProject(projectId).data;
  const [isInviting, setIsInviting] = useState(false);
  useFollowRecovery(budgetId);

  const budget = query.data;
  if (!budget || isRefusal(query.error)) {
    return (
      <Screen
        header={<Header title={t('budgets.title')} subtitle={project?.name} />}
      >
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <>
      {budget.state === 'draft' ? (
        <DraftEditor
          budget={budget}
          onRefresh={query.refetch}
          onSent={() => setIsInviting(project?.memberCount === 0)}
        />
      ) : (
        <LockedBudget
          budget={budget}
          onRefresh={query.refetch}
          onInvite={() => setIsInviting(true)}
        />
      )}
      {isInviting && (
        <InviteSheet
          projectId={projectId}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}

function ClientBudget({ budgetId }: Params) {
  const { t } = useTranslation();
  const budget = usePortalBudget(budgetId).data;
  return (
    <Screen
      header={
        <Header
          title={budget ? getBudgetName(budget) : t('budgets.title')}
          subtitle={budget?.projectName}
        />
      }
    >
      <PortalBudgetView budgetId={budgetId} />
    </Screen>
  );
}

export function BudgetScreen({ route }: ScreenProps<'Budget'>) {
  return useCurrentUser().role === 'client' ? (
    <ClientBudget {...route.params} />
  ) : (
    <ContractorBudget {...route.params} />
  );
}
