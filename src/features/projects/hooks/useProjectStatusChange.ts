import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '@/shared/ui';
import { changeProjectStatus, type StatusAction } from '../api';

/** Finishing and cancelling ask first. */
export function useProjectStatusChange(projectId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: (action: StatusAction) =>
      changeProjectStatus(projectId, action),
    meta: { changes: 'projects' },
    onSuccess: (_project, action) =>
      showToast(t(`projects.actions.${action}.done`)),
  });

  async function changeStatus(action: StatusAction) {
    const isConfirmed =
      action === 'reopen' ||
      (await confirm({
        title: t(`projects.actions.${action}.question`),
        message: t(`projects.actions.${action}.message`),
        confirmLabel: t(`projects.actions.${action}.label`),
        cancelLabel: t('projects.actions.keepOpen'),
        isDestructive: action === 'cancel',
      }));
    if (isConfirmed) {
      mutate(action);
    }
  }

  return { changeStatus, isChanging: isPending };
}
