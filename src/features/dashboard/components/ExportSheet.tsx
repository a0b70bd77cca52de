import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/shared/infrastructure/api';
import { useFileSharing } from '@/shared/infrastructure/useFileSharing';
import {
  Button,
  ConnectionHint,
  Notice,
  Row,
  RowGroup,
  Sheet,
} from '@/shared/ui';
import { fetchExport, requestExport } from '../api';
import { formatPeriod, type Period } from '../domain/periods';
import { PendingEntriesNotice } from './PendingEntriesNotice';

type Props = { period: Period; onClose: () => void };

export function ExportSheet({ period, onClose }: Props) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useFileSharing({
    contentType: 'application/zip',
    failureMessage: t('dashboard.export.failed'),
    requestFile: requestExport,
    fetchFile: fetchExport,
  });
  return (
    <Sheet
      title={t('dashboard.export.title')}
      subtitle={formatPeriod(period)}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          icon={FileSpreadsheet}
          tone="success"
          title={t('dashboard.export.spreadsheet')}
          caption={t('dashboard.export.spreadsheetHint')}
        />
        <Row
          icon={ReceiptText}
          title={t('dashboard.export.receipts')}
          caption={t('dashboard.export.receiptsHint')}
        />
      </RowGroup>
      <PendingEntriesNotice />
      {error && <Notice tone="destructive" message={getErrorMessage(error)} />}
      <ConnectionHint />
      <Button
        icon={Share}
        label={t(`dashboard.export.${isPending ? 'preparing' : 'share'}`)}
        isLoading={isPending}
        needsConnection
        onPress={() => mutate(period, { onSuccess: onClose })}
      />
    </Sheet>
  );
}
