import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { NAME_MAX_LENGTH } from '@/shared/forms';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, showToast, useConfirm } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import type { Estimate } from '../api';
import { useEstimateWriter } from '../hooks/useEstimates';

type Props = { estimate: Estimate; onRename: () => void; onClose: () => void };

export function EstimateActionsSheet({ estimate, onRename, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const { createEstimate, deleteEstimate } = useEstimateWriter();

  async function duplicateEstimate() {
    const name = t('estimates.editor.copyName', { name: estimate.name });
    const copy = await createEstimate({
      name: name.slice(0, NAME_MAX_LENGTH),
      lines: estimate.lines,
    });
    navigation.replace('EstimateEditor', { estimateId: copy.id });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('estimates.editor.deleteQuestion'),
      message: t('estimates.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await deleteEstimate(estimate);
      showToast(t('estimates.editor.deleted'));
    }
  }

  return (
    <ActionSheet
      title={estimate.name}
      onClose={onClose}
      actions={[
        {
          icon: Pencil,
          title: t('estimates.editor.rename'),
          onPress: onRename,
        },
        {
          icon: Copy,
          title: t('estimates.editor.duplicate'),
          onPress: () => duplicateEstimate().catch(showErrorToast),
        },
        {
          icon: Trash,
          tone: 'destructive',
          title: t('common.delete'),
          onPress: () => confirmDeletion().catch(showErrorToast),
        },
      ]}
    />
  );
}
