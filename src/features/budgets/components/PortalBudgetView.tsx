import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportPdfSheet } from '@/features/budgetPdfs';
import { formatMoney } from '@/shared/i18n/format';
import {
  BottomBar,
  Button,
  ConnectionHint,
  QueryView,
  showToast,
} from '@/shared/ui';
import { approveBudget } from '../api';
import type { PortalBudget } from '../domain/types';
import { usePortalBudget } from '../hooks/useBudgets';
import { getBudgetName } from '../labels';
import { BudgetDocument } from './BudgetDocument';
import { BudgetStateNotice, BudgetStatePill } from './BudgetStatus';
import { RejectSheet } from './RejectSheet';

function AnswerBar({
  budget,
  onReject,
}: {
  budget: PortalBudget;
  onReject: () => void;
}) {
  const { t } = useTranslation();
  const approval = useMutation({
    mutationFn: () => approveBudget(budget.id),
    meta: { changes: 'budgets' },
    onSuccess: () =>
      showToast(t('budgets.answer.approved', { name: getBudgetName(budget) })),
  });
  const labelKey =
    Number(budget.total) < 0
      ? 'budgets.answer.approveDeduction'
      : 'budgets.answer.approve';
  return (
    <BottomBar>
      <ConnectionHint />
      <Button
        needsConnection
        label={t(labelKey, { total: formatMoney(budget.total) })}
        isLoading={approval.isPending}
        onPress={approval.mutate}
      />
      <Button
        needsConnection
        isCompact
        variant="secondary"
        label={t('budgets.answer.reject')}
        isDisabled={approval.isPending}
        onPress={onReject}
      />
    </BottomBar>
  );
}

type Props = PropsWithChildren<{
  budgetId: string;
  onRefresh?: () => Promise<unknown>;
}>;

/** The client's read-only budget, with its answer buttons while it awaits one. */
export function PortalBudgetView({ budgetId, onRefresh, children }: Props) {
  const { t } = useTranslation();
  const query = usePortalBudget(budgetId);
  const [sheet, setSheet] = useState<'reject' | 'pdf' | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <QueryView query={query}>
      {budget => (
        <>
          <BudgetDocument
            budget={budget}
            pill={<BudgetStatePill state={budget.state} />}
            notice={<BudgetStateNotice budget={budget} />}
            onRefresh={() => Promise.all([query.refetch(), onRefresh?.()])}
          >
            <Button
              variant="secondary"
              icon={FileDown}
              label={t('budgets.menu.exportPdf')}
              onPress={() => setSheet('pdf')}
            />
            {children}
          </BudgetDocument>
          {budget.state === 'sent' && (
            <AnswerBar budget={budget} onReject={() => setSheet('reject')} />
          )}
          {sheet === 'reject' && (
            <RejectSheet budget={budget} onClose={closeSheet} />
          )}
          {sheet === 'pdf' && (
            <ExportPdfSheet budgetId={budget.id} onClose={closeSheet} />
          )}
        </>
      )}
    </QueryView>
  );
}
