import { useMemo, useSyncExternalStore } from 'react';
import { useWriteQueue } from './QueueProvider';
import { listRecordWrites, needsUser } from './queueRules';
import type { QueuedWrite } from './types';

/** Renders again only when the result of `select` changes identity. */
export function useQueueSelector<Result>(
  select: (writes: QueuedWrite[]) => Result,
): Result {
  const queue = useWriteQueue();
  return useSyncExternalStore(queue.subscribe, () => select(queue.getWrites()));
}

/** The queued writes, oldest first. */
export function useQueuedWrites(): QueuedWrite[] {
  return useQueueSelector(writes => writes);
}

/** The record's write that needs the user, or else its last one. */
export function usePendingWrite(recordId: string): QueuedWrite | undefined {
  return useQueueSelector(writes => {
    const recordWrites = listRecordWrites(writes, recordId);
    return recordWrites.find(needsUser) ?? recordWrites.at(-1);
  });
}

export function useTopicWrites(topic: QueuedWrite['topic']): QueuedWrite[] {
  const writes = useQueuedWrites();
  return useMemo(
    () => writes.filter(write => write.topic === topic),
    [writes, topic],
  );
}
