import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type QueuedWrite,
  useActiveUpload,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { Button, ProgressBar, Text } from '@/shared/ui';

/** The progress of a queued write's uploads, or the button that retries them. */
export function UploadStatus({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation();
  const queue = useWriteQueue();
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

  const index = write.uploads.findIndex(
    upload => upload.id === activeUpload?.uploadId,
  );
  if (!activeUpload || index < 0) {
    return null;
  }
  const count = write.uploads.length;
  const label = t('media.upload.progress', { number: index + 1, count });
  return (
    <View className="gap-1.5">
      <ProgressBar
        label={label}
        percent={(100 * (index + activeUpload.fraction)) / count}
      />
      <Text variant="caption">{label}</Text>
    </View>
  );
}
