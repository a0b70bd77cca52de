import { useMutation } from '@tanstack/react-query';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { draftResource } from '../api';
import { buildDraft, findReusableDraft, type NewDraft } from '../domain/drafts';
import type { BudgetKind } from '../domain/types';
import { useBudgets } from './useBudgets';

/** A mutation that queues a new draft and opens it, on top of this screen or in its place. */
export function useStartDraft(
  projectId: string,
  transition: 'push' | 'replace' = 'push',
) {
  const navigation = useStackNavigation();
  const budgets = useBudgets(projectId).data ?? [];
  const { createRecord } = useRecordWriter(draftResource);
  return useMutation({
    mutationFn: async (newDraft: NewDraft) => {
      const draft = buildDraft(projectId, budgets, newDraft);
      await createRecord(draft);
      navigation[transition]('Budget', { projectId, budgetId: draft.id });
    },
  });
}

/** Returns a function that opens the reusable draft of `kind`, which it creates if there is none. */
export function useOpenDraft(projectId: string, kind: BudgetKind): () => void {
  const navigation = useStackNavigation();
  const startDraft = useStartDraft(projectId);
  const draft = findReusableDraft(useBudgets(projectId).data ?? [], kind);

  return () => {
    if (draft) {
      navigation.navigate('Budget', { projectId, budgetId: draft.id });
    } else if (!startDraft.isPending) {
      startDraft.mutate({ kind });
    }
  };
}

export function useStartChangeOrder(projectId: string) {
  return useOpenDraft(projectId, 'change_order');
}
