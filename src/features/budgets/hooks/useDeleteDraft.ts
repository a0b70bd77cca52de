import { useTranslation } from 'react-i18next';
import { useRecordWriter } from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { showToast, useConfirm } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { draftResource } from '../api';
import type { Budget } from '../domain/types';
import { getBudgetName } from '../labels';

/** Returns a function that asks, and then deletes the draft and leaves its screen. */
export function useDeleteDraft(budget: Budget) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useStackNavigation();
  const { deleteRecord } = useRecordWriter(draftResource);

  return async () => {
    const isConfirmed = await confirm({
      title: t('budgets.deleteDraft.title'),
      message: t('budgets.deleteDraft.message', {
        name: getBudgetName(budget),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteRecord(budget).then(
        () => showToast(t('budgets.deleteDraft.deleted')),
        showErrorToast,
      );
    }
  };
}
