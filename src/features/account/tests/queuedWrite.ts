import { createQueueStorage } from '@/shared/infrastructure/queue/queueStorage';
import type { KeyValueStore } from '@/shared/ports';
import { buildUser, createMemoryStore } from '@/testing';

function getQueueStorage(store: KeyValueStore) {
  return createQueueStorage(store, buildUser('contractor').id);
}

/** A store whose queue holds one refused write, which is therefore never sent. */
export async function createStoreWithQueuedWrite() {
  const store = createMemoryStore();
  await getQueueStorage(store).saveWrite({
    topic: 'clients',
    operation: 'create',
    record: { id: 'client' },
    projectId: null,
    parentId: null,
    label: 'Elena Soler',
    target: { path: '/clients' },
    body: {},
    uploads: [],
    completedUploadIds: [],
    sequence: 1,
    createdAt: '2027-01-10T10:00:00Z',
    state: 'refused',
    refusal: null,
  });
  return store;
}

export function listQueuedWrites(store: KeyValueStore) {
  return getQueueStorage(store).loadWrites();
}
