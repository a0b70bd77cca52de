import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '@/shared/i18n/format';
import {
  needsUser,
  usePendingWrite,
  useRecordWriter,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { useStackNavigation } from '@/shared/navigation';
import { ActionSheet, showToast, useConfirm } from '@/shared/ui';
import { showErrorToast } from '@/shared/ui/showErrorToast';
import { describeProgress, type Report, reportResource } from '../api';
import { isEditable } from '../hooks/useReports';

type Props = { report: Report; onClose: () => void };

export function ReportActionsSheet({ report, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const queue = useWriteQueue();
  const write = usePendingWrite(report.id);
  const { deleteRecord } = useRecordWriter(reportResource);

  async function deleteReport() {
    const isConfirmed = await confirm({
      title: t('reports.deletion.title'),
      message: t(
        isEditable(write)
          ? 'reports.deletion.unsentMessage'
          : 'reports.deletion.message',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(report).then(
        () => showToast(t('reports.deletion.done')),
        showErrorToast,
      );
    }
  }

  return (
    <ActionSheet
      title={describeProgress(report)}
      subtitle={formatFullDate(report.publishedAt)}
      onClose={onClose}
      actions={[
        isEditable(write) && {
          icon: Pencil,
          title: t('reports.edit'),
          onPress: () =>
            navigation.navigate('ReportComposer', {
              projectId: report.projectId,
              reportId: report.id,
            }),
        },
        write !== undefined &&
          needsUser(write) && {
            icon: RotateCw,
            title: t('common.retry'),
            onPress: () => queue.retry(write),
          },
        {
          icon: Trash,
          tone: 'destructive',
          title: t('reports.deletion.action'),
          onPress: deleteReport,
        },
      ]}
    />
  );
}
