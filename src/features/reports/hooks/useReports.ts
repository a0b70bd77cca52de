import { mapQueryState } from '@/shared/infrastructure/query';
import { type QueuedWrite, useQueuedList } from '@/shared/infrastructure/queue';
import { fetchReports } from '../api';

/** The project's published and queued reports, newest first. */
export function useReports(projectId: string) {
  const query = useQueuedList('reports', projectId, () =>
    fetchReports(projectId),
  );
  return mapQueryState(query, reports =>
    [...reports].sort(
      (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
    ),
  );
}

/** A report can change only while the server cannot have it. */
export function isEditable(write: QueuedWrite | undefined): boolean {
  return write?.operation === 'create' && write.state !== 'attempted';
}
