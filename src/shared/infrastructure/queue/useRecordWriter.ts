import { useMemo } from 'react';
import { i18n } from '@/shared/i18n';
import { ApiError, type Upload } from '../api';
import { useWriteQueue } from './QueueProvider';
import type { QueuedTopic, WriteOperation, WriteTarget } from './types';

/** Describes how one kind of record is written through the queue. */
export type QueuedResource<Item, Body> = {
  topic: QueuedTopic;
  /** The body of both a create, which also gets `id`, and an update. */
  toBody: (item: Item) => Body;
  /** A create is a POST, an update a PUT and a delete a DELETE of the returned path. */
  getTarget: (item: Item, operation: WriteOperation) => WriteTarget;
  getLabel: (item: Item) => string;
  /** Defaults to the item's `projectId`. */
  getParentId?: (item: Item) => string;
};

/**
 * Each function resolves once the write is on disk, whether or not there is a connection.
 * `uploads` are all the record's files that the server does not have yet.
 */
export function useRecordWriter<
  Item extends { id: string; projectId?: string },
  Body extends object,
>(resource: QueuedResource<Item, Body>) {
  const queue = useWriteQueue();

  return useMemo(() => {
    const createWriter =
      (operation: WriteOperation) =>
      async (item: Item, uploads: Upload[] = []) => {
        const projectId = item.projectId ?? null;
        const write = {
          topic: resource.topic,
          operation,
          record: item,
          projectId,
          parentId: resource.getParentId?.(item) ?? projectId,
          label: resource.getLabel(item),
          target: resource.getTarget(item, operation),
          body: { ...resource.toBody(item), id: item.id },
          uploads,
        };
        await queue.enqueue(write).catch(() => {
          const message = i18n.t('common.errors.storageFull');
          throw new ApiError(null, { code: 'storage_failed', message });
        });
      };
    return {
      createRecord: createWriter('create'),
      updateRecord: createWriter('update'),
      deleteRecord: createWriter('delete'),
    };
  }, [queue, resource]);
}
