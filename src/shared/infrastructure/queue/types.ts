import type { Upload } from '../api';

/** The records that can be written offline. Each is also a key of `queryKeys`. */
export type QueuedTopic =
  | 'budgets'
  | 'clients'
  | 'estimates'
  | 'lessonProgress'
  | 'messages'
  | 'moneyEntries'
  | 'projects'
  | 'reports';

export type WriteOperation = 'create' | 'update' | 'delete';

/** An HTTP path, or a socket event that the server acknowledges. */
export type WriteTarget = { path: string } | { event: string };

export type NewWrite = {
  topic: QueuedTopic;
  operation: WriteOperation;
  /** The record as the screens show it until the server confirms the write. */
  record: { id: string };
  /** The project whose list holds the record, or null for a company-wide list. */
  projectId: string | null;
  /** The record that must exist on the server first. */
  parentId: string | null;
  /** Names the record in the list of pending writes. */
  label: string;
  target: WriteTarget;
  body: Record<string, unknown>;
  uploads: Upload[];
};

/**
 * - `queued`: never sent, so it can be replaced.
 * - `attempted`: possibly applied, so it is resent unchanged.
 * - `refused`, `uploadFailed`: skipped until the user retries, edits or discards it.
 */
export type WriteState = 'queued' | 'attempted' | 'refused' | 'uploadFailed';

export type QueuedWrite = NewWrite & {
  /** Unique within the user's queue, and the order of sending. */
  sequence: number;
  createdAt: string;
  state: WriteState;
  completedUploadIds: string[];
  refusal: { status: number | null; code: string; message: string } | null;
};
