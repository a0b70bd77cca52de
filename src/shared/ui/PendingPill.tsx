import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import {
  type QueuedWrite,
  usePendingWrite,
} from '@/shared/infrastructure/queue';
import { Pill } from './Pill';

export function WriteStatePill({ state }: Pick<QueuedWrite, 'state'>) {
  const { t } = useTranslation();
  return state === 'refused' || state === 'uploadFailed' ? (
    <Pill
      label={t(`common.sync.${state}`)}
      tone="destructive"
      icon={CircleAlert}
    />
  ) : (
    <Pill label={t('common.sync.pending')} icon={CloudOff} />
  );
}

/** Marks a record that has a queued write. Renders nothing for any other. */
export function PendingPill({ recordId }: { recordId: string }) {
  const state = usePendingWrite(recordId)?.state;
  return state && <WriteStatePill state={state} />;
}
