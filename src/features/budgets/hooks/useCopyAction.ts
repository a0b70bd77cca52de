import { useTranslation } from 'react-i18next';
import { getSendableKind } from '../domain/drafts';
import type { Budget } from '../domain/types';
import { useBudgets } from './useBudgets';
import { useStartDraft } from './useStartDraft';

/** The props of a button that copies a budget to a new draft: a change order, once there is a contract. */
export function useCopyAction({ projectId, kind, title, lines }: Budget) {
  const { t } = useTranslation();
  const startDraft = useStartDraft(projectId, 'replace');
  const sendableKind = getSendableKind(useBudgets(projectId).data ?? []);
  const copyKind = kind === 'change_order' ? kind : sendableKind;
  return {
    label: t(
      copyKind === kind
        ? 'budgets.menu.copy'
        : 'budgets.menu.copyToChangeOrder',
    ),
    isLoading: startDraft.isPending,
    onPress: () => startDraft.mutate({ kind: copyKind, title, lines }),
  };
}
