import { useMutation } from '@tanstack/react-query';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { draftResource } from '../api';
import { buildDraft, type NewDraft } from '../domain/drafts';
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

/** Returns a function that opens the project's draft change order, which it creates if need be. */
export function useStartChangeOrder(projectId: string): () => void {
  const navigation = useStackNavigation();
  const startDraft = useStartDraft(projectId);
  const openDraft = useBudgets(projectId).data?.find(
    budget => budget.kind === 'change_order' && budget.state === 'draft',
  );
  return () => {
    if (openDraft) {
      navigation.navigate('Budget', { projectId, budgetId: openDraft.id });
    } else if (!startDraft.isPending) {
      startDraft.mutate({ kind: 'change_order' });
    }
  };
}
