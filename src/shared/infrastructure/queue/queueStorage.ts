import type { KeyValueStore } from '@/shared/ports';
import type { QueuedWrite } from './types';

/** A release that changes `QueuedWrite` raises this and migrates older entries in `loadWrites`. */
const QUEUE_FORMAT_VERSION = 1;

type StoredWrite = { formatVersion: number; write: QueuedWrite };

export type QueueStorage = {
  loadWrites: () => Promise<QueuedWrite[]>;
  saveWrite: (write: QueuedWrite) => Promise<void>;
  deleteWrite: (write: QueuedWrite) => Promise<void>;
};

/** Stores each write under its own key, so that a change rewrites one entry. */
export function createQueueStorage(
  store: KeyValueStore,
  userId: string,
): QueueStorage {
  const keyPrefix = `queue/${userId}/`;
  return {
    async loadWrites() {
      const keys = await store.getAllKeys();
      const values = await Promise.all(
        keys
          .filter(key => key.startsWith(keyPrefix))
          .map(key => store.getItem(key)),
      );
      return values
        .filter(value => value !== null)
        .map(value => (JSON.parse(value) as StoredWrite).write)
        .sort((a, b) => a.sequence - b.sequence);
    },
    saveWrite(write) {
      const entry: StoredWrite = { formatVersion: QUEUE_FORMAT_VERSION, write };
      return store.setItem(keyPrefix + write.sequence, JSON.stringify(entry));
    },
    deleteWrite: write => store.removeItem(keyPrefix + write.sequence),
  };
}
