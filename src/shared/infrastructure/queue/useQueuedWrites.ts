import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useWriteQueue } from './QueueProvider';
import { listRecordWrites, needsUser } from './queueRules';
import type { QueuedWrite } from './types';
import type { WriteQueue } from './WriteQueue';

const BACKLOG_WRITE_COUNT = 10;
const BACKLOG_RENDER_INTERVAL_MS = 500;

/** While a backlog drains, screens render at intervals instead of twice for each write. */
function subscribeScreen(queue: WriteQueue, listener: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let previousCount = queue.getWrites().length;

  function notifyListener() {
    clearTimeout(timer);
    timer = undefined;
    listener();
  }

  const unsubscribe = queue.subscribe(() => {
    const count = queue.getWrites().length;
    if (count <= BACKLOG_WRITE_COUNT || count > previousCount) {
      notifyListener();
    } else {
      timer ??= setTimeout(notifyListener, BACKLOG_RENDER_INTERVAL_MS);
    }
    previousCount = count;
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Renders again only when the result of `select` changes identity. */
export function useQueueSelector<Result>(
  select: (writes: QueuedWrite[]) => Result,
): Result {
  const queue = useWriteQueue();
  const subscribe = useCallback(
    (listener: () => void) => subscribeScreen(queue, listener),
    [queue],
  );
  return useSyncExternalStore(subscribe, () => select(queue.getWrites()));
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
