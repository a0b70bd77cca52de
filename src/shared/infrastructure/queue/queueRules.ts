/** Pure rules over the list of queued writes. */
import type { NewWrite, QueuedWrite } from './types';

export function needsUser({ state }: QueuedWrite): boolean {
  return state === 'refused' || state === 'uploadFailed';
}

export function listRecordWrites(writes: QueuedWrite[], recordId: string) {
  return writes.filter(write => write.record.id === recordId);
}

export function isPendingCreation(
  writes: QueuedWrite[],
  recordId: string | null,
): boolean {
  return writes.some(
    write => write.operation === 'create' && write.record.id === recordId,
  );
}

export function listPendingUploads(write: QueuedWrite) {
  return write.uploads.filter(
    upload => !write.completedUploadIds.includes(upload.id),
  );
}

/** The first write that waits for neither the user, an upload, the socket, its parent nor an earlier write to its record. */
export function findNextWrite(
  writes: QueuedWrite[],
  isSocketConnected: boolean,
): QueuedWrite | undefined {
  const skippedRecordIds = new Set<string>();
  return writes.find(write => {
    const isReady =
      !skippedRecordIds.has(write.record.id) &&
      !needsUser(write) &&
      (isSocketConnected || 'path' in write.target) &&
      listPendingUploads(write).length === 0 &&
      !isPendingCreation(writes, write.parentId);
    skippedRecordIds.add(write.record.id);
    return isReady;
  });
}

export function findNextUpload(writes: QueuedWrite[]) {
  return writes
    .filter(write => !needsUser(write))
    .flatMap(write =>
      listPendingUploads(write).map(upload => ({ write, upload })),
    )[0];
}

/** Puts `edit` in the place of an unsent write. A create stays a create. */
export function mergeWrites(unsent: QueuedWrite, edit: NewWrite): QueuedWrite {
  const merged = { ...unsent, ...edit };
  const { operation, target } = unsent;
  return operation === 'create'
    ? { ...merged, operation, target, body: { ...unsent.body, ...edit.body } }
    : merged;
}

/** The writes that can never succeed once `write` is discarded, `write` included. */
export function listDiscardedWrites(
  writes: QueuedWrite[],
  write: QueuedWrite,
): QueuedWrite[] {
  if (write.operation !== 'create') {
    return [write];
  }
  const childWrites = writes
    .filter(other => other.parentId === write.record.id)
    .flatMap(child => listDiscardedWrites(writes, child));
  return [
    ...new Set([...listRecordWrites(writes, write.record.id), ...childWrites]),
  ];
}

/** Returns `items` as they will be after `write`. A new record goes first. */
export function applyWrite<Item extends { id: string }>(
  items: Item[],
  { operation, record }: Pick<QueuedWrite, 'operation' | 'record'>,
): Item[] {
  if (operation === 'delete') {
    return items.filter(item => item.id !== record.id);
  }
  return items.some(item => item.id === record.id)
    ? items.map(item => (item.id === record.id ? (record as Item) : item))
    : [record as Item, ...items];
}
