import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateTopics } from '@/shared/infrastructure/query';
import {
  listDiscardedWrites,
  type QueuedWrite,
  useWriteQueue,
} from '@/shared/infrastructure/queue';
import { useConfirm } from '@/shared/ui';

/** Asks, discards the write, and refetches, because the server may have applied an attempted one. */
export function useDiscardWrite() {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  const confirm = useConfirm();

  function describeLoss(write: QueuedWrite): string {
    const count = listDiscardedWrites(queue.getWrites(), write).length - 1;
    return [
      t(
        write.state === 'attempted'
          ? 'offline.discard.attempted'
          : 'offline.discard.unsent',
      ),
      count > 0 && t('offline.discard.dependants', { count }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return useMutation({
    async mutationFn(write: QueuedWrite) {
      const isConfirmed = await confirm({
        title: t('offline.discard.title'),
        message: describeLoss(write),
        confirmLabel: t('offline.discard.label'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await queue.discard(write);
        void invalidateTopics(queryClient, [write.topic]);
      }
    },
  }).mutate;
}
