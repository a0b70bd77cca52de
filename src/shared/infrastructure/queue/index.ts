export { QueueProvider, useWriteQueue } from './QueueProvider';
export { listDiscardedWrites, needsUser } from './queueRules';
export type { QueuedTopic, QueuedWrite } from './types';
export { useActiveUpload } from './uploadProgress';
export * from './useQueuedQueries';
export * from './useQueuedWrites';
export * from './useRecordWriter';
