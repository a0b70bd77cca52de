import type { KeyValueStore } from '@/shared/ports';
import { createMemoryStore } from '@/testing/memoryServices';
import { QueueRunner, type RunnerDependencies } from '../QueueRunner';
import { createQueueStorage } from '../queueStorage';
import type { NewWrite, WriteOperation } from '../types';
import { WriteQueue } from '../WriteQueue';

export const PHOTO = {
  id: 'photo',
  purpose: 'report' as const,
  uri: 'file:///photo.jpg',
  name: 'photo.jpg',
  contentType: 'image/jpeg',
  size: 1000,
};

export function buildWrite(
  operation: WriteOperation,
  id: string,
  fields: Partial<NewWrite> = {},
): NewWrite {
  return {
    topic: 'projects',
    operation,
    record: { id },
    projectId: null,
    parentId: null,
    label: id,
    target: { path: `/${operation}` },
    body: {},
    uploads: [],
    ...fields,
  };
}

export async function openQueue(
  store: KeyValueStore = createMemoryStore(),
  userId = 'user',
) {
  const deleteFile = jest.fn(async () => {});
  const queue = new WriteQueue(createQueueStorage(store, userId), {
    deleteFile,
  });
  await queue.load();
  return { queue, store, deleteFile };
}

export function startRunner(
  queue: WriteQueue,
  dependencies: Partial<RunnerDependencies>,
) {
  const runner = new QueueRunner(queue, {
    isOnline: () => true,
    isSocketConnected: () => true,
    sendWrite: async () => undefined,
    sendUpload: async () => {},
    onConfirmed: () => {},
    onIdle: () => {},
    ...dependencies,
  });
  return { runner, stopRunner: runner.start() };
}

export function summarizeWrites(queue: WriteQueue): string[] {
  return queue
    .getWrites()
    .map(write => `${write.operation} ${write.record.id} ${write.state}`);
}
