import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from '@/shared/createStore';
import { queryKeys } from '@/shared/infrastructure/query';
import {
  type QueuedWrite,
  useQueueSelector,
  useRecordWriter,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { showToast } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { draftResource } from '../api';
import { buildDraft } from '../domain/drafts';
import type { Budget, BudgetSummary } from '../domain/types';
import { getBudgetName } from '../labels';

/** The draft was saved, sent or deleted on another phone. */
const CONFLICT_CODES = ['revision_conflict', 'budget_not_draft', 'not_found'];

/** The latest recovery, which an open editor follows to the copy. */
export const recoveryStore = createStore<{
  budgetId: string;
  copyId: string;
} | null>(null);

function isConflict({ topic, operation, refusal }: QueuedWrite): boolean {
  return (
    topic === 'budgets' &&
    operation === 'update' &&
    CONFLICT_CODES.includes(refusal?.code ?? '')
  );
}

/** Turns this phone's side of a conflict into a new draft, so that both copies survive. */
export function useConflictRecovery() {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const { createRecord } = useRecordWriter(draftResource);
  const conflict = useQueueSelector(writes => writes.find(isConflict));

  const recoverDraft = useEffectEvent(async (refusedWrite: QueuedWrite) => {
    const writes = queue
      .getWrites()
      .filter(write => write.record.id === refusedWrite.record.id);
    const draft = (writes.at(-1) ?? refusedWrite).record as Budget;
    const { projectId, kind, title, lines } = draft;
    const budgets = queryClient.getQueryData<BudgetSummary[]>(
      queryKeys.budgets.list(projectId),
    );

    // With the mutation ID as the copy's ID, a recovery that a crash interrupted makes no second copy.
    const id = String(refusedWrite.body.mutationId);
    await createRecord(
      buildDraft(projectId, budgets ?? [draft], { id, kind, title, lines }),
    );
    recoveryStore.setValue({ budgetId: draft.id, copyId: id });
    showToast(t('budgets.conflict.toast', { name: getBudgetName(draft) }));

    // The refused write goes last, since it holds back the ones behind it.
    for (const write of writes.reverse()) {
      await queue.discard(write);
    }
  });

  useEffect(() => {
    if (conflict) {
      recoverDraft(conflict).catch(showErrorToast);
    }
  }, [conflict]);
}
