import { useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  QueryView,
  Row,
  RowGroup,
  ScrollContent,
} from '@/shared/ui';
import { ApprovedCard } from '../components/ApprovedCard';
import { VersionGroup } from '../components/VersionGroup';
import { findReusableDraft, getSendableKind } from '../domain/drafts';
import { useBudgets } from '../hooks/useBudgets';
import { useOpenDraft } from '../hooks/useStartDraft';
import { prefetchListedBudgets } from '../prefetch';

export function BudgetsTab({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useBudgets(projectId);

  const queryClient = useQueryClient();

  useEffect(() => {
    void prefetchListedBudgets(queryClient, projectId, 'contractor');
  }, [queryClient, projectId, query.data]);

  const budgets = query.data ?? [];
  const approvedBudgets = budgets.filter(budget => budget.state === 'approved');
  const kind = getSendableKind(budgets);
  const openDraft = useOpenDraft(projectId, kind);
  const hasDraftChangeOrder =
    kind === 'change_order' && findReusableDraft(budgets, kind) !== undefined;

  return (
    <>
      <QueryView query={query}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            {budgets.length === 0 && (
              <EmptyState
                icon={FileText}
                title={t('budgets.tab.emptyTitle')}
                message={t('budgets.tab.emptyMessage')}
              />
            )}
            {approvedBudgets.length > 0 && (
              <>
                <ApprovedCard budgets={approvedBudgets} />
                <RowGroup>
                  <Row
                    icon={ShoppingCart}
                    title={t('budgets.tab.purchaseList')}
                    caption={t('budgets.tab.purchaseListCaption')}
                    onPress={() =>
                      navigation.navigate('PurchaseList', { projectId })
                    }
                  />
                </RowGroup>
              </>
            )}
            <VersionGroup
              title={t('budgets.tab.changeOrders')}
              budgets={budgets.filter(budget => budget.kind === 'change_order')}
            />
            <VersionGroup
              title={t('budgets.tab.versions')}
              budgets={budgets.filter(budget => budget.kind === 'budget')}
            />
          </ScrollContent>
        )}
      </QueryView>
      <BottomBar>
        {hasDraftChangeOrder ? (
          <Button
            label={t('budgets.tab.continueChangeOrder')}
            onPress={openDraft}
          />
        ) : (
          <Button
            icon={Plus}
            label={t(
              kind === 'budget'
                ? 'budgets.tab.newBudget'
                : 'budgets.tab.newChangeOrder',
            )}
            onPress={openDraft}
          />
        )}
      </BottomBar>
    </>
  );
}
