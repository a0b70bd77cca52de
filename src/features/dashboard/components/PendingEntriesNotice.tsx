import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useTopicWrites } from '@/shared/infrastructure/queue';
import { Notice } from '@/shared/ui';

/** Counts the queued entries, which the server's totals lack. Renders nothing without any. */
export function PendingEntriesNotice() {
  const { t } = useTranslation();
  const writes = useTopicWrites('moneyEntries');
  const count = new Set(writes.map(write => write.record.id)).size;
  return count === 0 ? null : (
    <Notice
      tone="neutral"
      icon={CloudOff}
      message={t('dashboard.pendingEntries', { count })}
    />
  );
}
