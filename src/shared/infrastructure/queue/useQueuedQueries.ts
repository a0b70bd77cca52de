/** Queries whose data shows the queued writes on top of the server's. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys, type QueryState } from '../query';
import { applyWrite, isPendingCreation, listRecordWrites } from './queueRules';
import type { QueuedTopic } from './types';
import { useQueueSelector, useTopicWrites } from './useQueuedWrites';

/** Whether the record exists only in the queue, so that the server would answer 404 for it. */
export function useIsPendingCreation(recordId: string | null): boolean {
  return useQueueSelector(writes => isPendingCreation(writes, recordId));
}

export type QueuedListState<Item> = QueryState<Item[]> & {
  /** The server's list is unavailable, so `data` holds only queued records. Do not total it. */
  isPartial: boolean;
};

export function useQueuedList<Item extends { id: string }>(
  topic: QueuedTopic,
  projectId: string | null,
  fetchItems: () => Promise<Item[]>,
): QueuedListState<Item> {
  const writes = useTopicWrites(topic);
  const isProjectPending = useIsPendingCreation(projectId);
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys[topic].list(projectId),
    queryFn: () => (isProjectPending ? [] : fetchItems()),
    initialData: isProjectPending ? [] : undefined,
    initialDataUpdatedAt: 0,
  });

  const isUnavailable = !data && (fetchStatus === 'paused' || error !== null);
  const items = useMemo(() => {
    const listWrites = writes.filter(write => write.projectId === projectId);
    const baseItems = isUnavailable && listWrites.length > 0 ? [] : data;
    return baseItems && listWrites.reduce<Item[]>(applyWrite, baseItems);
  }, [data, isUnavailable, writes, projectId]);

  const isPartial = items !== undefined && data === undefined;
  return { data: items, error, fetchStatus, refetch, isPartial };
}

export function useQueuedRecord<Item extends { id: string }>(
  topic: QueuedTopic,
  id: string,
  fetchItem: () => Promise<Item>,
): QueryState<Item> {
  const queuedRecord = useQueueSelector(
    writes => listRecordWrites(writes, id).at(-1)?.record,
  ) as Item | undefined;
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: queryKeys[topic].record(id),
    queryFn: fetchItem,
    enabled: !useIsPendingCreation(id),
  });
  return {
    data: queuedRecord ?? data,
    error: queuedRecord ? null : error,
    fetchStatus,
    refetch,
  };
}
