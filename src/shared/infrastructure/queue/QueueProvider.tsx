import {
  focusManager,
  onlineManager,
  type QueryClient,
  useIsRestoring,
  useQueryClient,
} from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import type { Socket } from 'socket.io-client';
import { createRequiredContext } from '@/shared/createRequiredContext';
import { type FileSystem, useDeviceServices } from '@/shared/ports';
import { uploadMedia } from '../api';
import { invalidateTopics, queryKeys } from '../query';
import { socketEventTopics } from '../query/queryKeys';
import { useSocket } from '../realtime';
import { applyWrite } from './queueRules';
import { type ConfirmedRecord, QueueRunner } from './QueueRunner';
import { createQueueStorage } from './queueStorage';
import { sendWrite } from './sendWrite';
import type { QueuedWrite } from './types';
import { activeUploadStore } from './uploadProgress';
import { WriteQueue } from './WriteQueue';

const [WriteQueueProvider, useWriteQueue] =
  createRequiredContext<WriteQueue>('WriteQueue');

export { useWriteQueue };

function cacheConfirmedWrite(
  queryClient: QueryClient,
  write: QueuedWrite,
  record: ConfirmedRecord = write.record,
) {
  const keys = queryKeys[write.topic];
  queryClient.setQueryData<ConfirmedRecord[]>(
    keys.list(write.projectId),
    items => items && applyWrite(items, { operation: write.operation, record }),
  );
  if (write.operation === 'delete') {
    queryClient.removeQueries({ queryKey: keys.record(record.id) });
  } else {
    queryClient.setQueryData(keys.record(record.id), record);
  }
}

/** Returns the function that stops sending. */
function startSending(
  queue: WriteQueue,
  queryClient: QueryClient,
  socket: Socket,
  fileSystem: FileSystem,
) {
  const runner = new QueueRunner(queue, {
    isOnline: () => onlineManager.isOnline(),
    isSocketConnected: () => socket.connected,
    sendWrite: write => sendWrite(socket, write),
    sendUpload: upload =>
      uploadMedia(fileSystem, upload, fraction =>
        activeUploadStore.setValue({ uploadId: upload.id, fraction }),
      ).finally(() => activeUploadStore.setValue(null)),
    onConfirmed: (write, record) =>
      cacheConfirmedWrite(queryClient, write, record),
    onIdle: topics => void invalidateTopics(queryClient, topics),
  });
  const subscribeToSocket = (event: string, listener: () => void) => {
    socket.on(event, listener);
    return () => socket.off(event, listener);
  };
  const cleanups = [
    runner.start(),
    onlineManager.subscribe(runner.resume),
    focusManager.subscribe(runner.resume),
    subscribeToSocket('connect', runner.resume),
    ...Object.entries(socketEventTopics).map(([event, topic]) =>
      subscribeToSocket(event, () => runner.reportChange(topic)),
    ),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

/** Loads the user's queue and keeps sending it. Renders nothing until the queue and the cache are loaded. */
export function QueueProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string }>) {
  const { keyValueStore, fileSystem } = useDeviceServices();
  const queryClient = useQueryClient();
  const socket = useSocket();
  const isRestoringCache = useIsRestoring();
  const [queue, setQueue] = useState<WriteQueue>();

  useEffect(() => {
    const storage = createQueueStorage(keyValueStore, userId);
    const userQueue = new WriteQueue(storage, fileSystem);
    userQueue.load().then(
      () => setQueue(userQueue),
      (error: unknown) =>
        // Rethrown during rendering, so that the error boundary offers a retry.
        setQueue(() => {
          throw error;
        }),
    );
  }, [keyValueStore, fileSystem, userId]);

  useEffect(() => {
    if (queue && !isRestoringCache) {
      return startSending(queue, queryClient, socket, fileSystem);
    }
  }, [queue, isRestoringCache, queryClient, socket, fileSystem]);

  return queue && !isRestoringCache ? (
    <WriteQueueProvider value={queue}>{children}</WriteQueueProvider>
  ) : null;
}
