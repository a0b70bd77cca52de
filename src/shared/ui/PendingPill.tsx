import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { usePendingWrite } from '@/shared/infrastructure/queue';
import { Pill } from './Pill';

/** Marks a record that has a queued write. Renders nothing for any other. */
export function PendingPill({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const state = usePendingWrite(recordId)?.state;
  if (state === 'refused' || state === 'uploadFailed') {
    const label = t(`common.sync.${state}`);
    return <Pill label={label} tone="destructive" icon={CircleAlert} />;
  }
  return state && <Pill label={t('common.sync.pending')} icon={CloudOff} />;
}
