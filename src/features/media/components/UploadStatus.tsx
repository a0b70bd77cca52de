import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/shared/infrastructure/query';
import {
  type QueuedWrite,
  useActiveUpload,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { Button, ProgressBar, Text } from '@/shared/ui';
import { findPendingUploadIndex } from '../uploadState';

/** The progress of a queued write's uploads, or the button that retries them. */
export function UploadStatus({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const isOnline = useIsOnline();
  const activeUpload = useActiveUpload();
  if (write.state === 'uploadFailed') {
    return (
      <Button
        isCompact
        variant="destructive"
        icon={RotateCw}
        label={t('media.upload.retry')}
        onPress={() => queue.retry(write)}
      />
    );
  }

  const index = findPendingUploadIndex(write);
  if (index < 0 || !isOnline || write.state === 'refused') {
    return null;
  }
  const isActive = activeUpload?.uploadId === write.uploads[index]?.id;
  const fraction = (isActive && activeUpload?.fraction) || 0;
  const count = write.uploads.length;
  const label = t('media.upload.progress', { number: index + 1, count });
  return (
    <View className="gap-1.5">
      <ProgressBar label={label} percent={(100 * (index + fraction)) / count} />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
