import { i18n } from '@/shared/i18n';
import type { QueuedWrite } from '@/shared/infrastructure/queue';

/** Files go in order, so this is the one being sent, or the one that was refused. -1 if none is left. */
export function findPendingUploadIndex(write: QueuedWrite): number {
  return write.uploads.findIndex(
    upload => !write.completedUploadIds.includes(upload.id),
  );
}

/** The server's message, which also names the file at fault where the write has several. */
export function describeRefusal(write: QueuedWrite): string | undefined {
  const message = write.refusal?.message;
  const index = findPendingUploadIndex(write);
  const count = write.uploads.length;
  return message && index >= 0 && count > 1
    ? i18n.t('media.upload.refused', { number: index + 1, count, message })
    : message;
}
