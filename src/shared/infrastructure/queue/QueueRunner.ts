import { type ApiError, isRefusal, type Upload } from '../api';
import type { Topic } from '../query';
import { findNextUpload, findNextWrite } from './queueRules';
import type { QueuedWrite } from './types';
import type { WriteQueue } from './WriteQueue';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export type ConfirmedRecord = { id: string; revision?: number };

export type RunnerDependencies = {
  isOnline: () => boolean;
  isSocketConnected: () => boolean;
  /** Resolves to the stored record, or to undefined if the server returns none. */
  sendWrite: (write: QueuedWrite) => Promise<ConfirmedRecord | undefined>;
  sendUpload: (upload: Upload) => Promise<unknown>;
  /** Called before the write leaves the queue, so that the record never disappears from a screen. */
  onConfirmed: (write: QueuedWrite, record?: ConfirmedRecord) => void;
  /** Called once after a run of writes, instead of once for each. */
  onIdle: (changedTopics: Topic[]) => void;
};

function describeRefusal({ status, code, message }: ApiError) {
  return { state: 'refused', refusal: { status, code, message } } as const;
}

/** Sends a queue's writes one at a time, and beside them its uploads one at a time. */
export class QueueRunner {
  private isRunning = false;
  private isSending = false;
  private isUploading = false;
  private readonly changedTopics = new Set<Topic>();
  private backoffMs = INITIAL_BACKOFF_MS;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queue: WriteQueue,
    private readonly dependencies: RunnerDependencies,
  ) {}

  /** Returns the function that stops the runner. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribe = this.queue.subscribe(() => this.processQueue());
    this.resume();
    return () => {
      this.isRunning = false;
      clearTimeout(this.backoffTimer);
      unsubscribe();
    };
  }

  /** Ends a backoff, for example because the connection is back. */
  resume = () => {
    this.backoffMs = INITIAL_BACKOFF_MS;
    this.endBackoff();
  };

  /** Reports a change on the server. It waits for the current run of writes, which may be its cause. */
  reportChange(topic: Topic) {
    this.changedTopics.add(topic);
    this.flushChanges();
  }

  private flushChanges() {
    if (!this.isSending && this.changedTopics.size > 0) {
      this.dependencies.onIdle([...this.changedTopics]);
      this.changedTopics.clear();
    }
  }

  private selectWrite = (writes: QueuedWrite[]) =>
    findNextWrite(writes, this.dependencies.isSocketConnected());

  private canSend() {
    return this.isRunning && !this.backoffTimer && this.dependencies.isOnline();
  }

  private startBackoff() {
    if (this.isRunning && !this.backoffTimer) {
      this.backoffTimer = setTimeout(() => this.endBackoff(), this.backoffMs);
      this.backoffMs = Math.min(this.backoffMs * 2, MAX_BACKOFF_MS);
    }
  }

  private endBackoff() {
    clearTimeout(this.backoffTimer);
    this.backoffTimer = undefined;
    this.processQueue();
  }

  private processQueue() {
    if (!this.isSending) {
      void this.sendWrites();
    }
    if (!this.isUploading) {
      void this.sendUploads();
    }
  }

  private async sendWrites() {
    this.isSending = true;
    try {
      while (this.canSend() && this.selectWrite(this.queue.getWrites())) {
        const write = await this.queue.claim(this.selectWrite);
        if (write && this.isRunning) {
          await this.sendWrite(write);
          this.changedTopics.add(write.topic);
        }
      }
    } catch {
      // A timeout, a 401, a 429, a 5xx or a failed disk: the write stays as it is.
      this.startBackoff();
    }
    this.isSending = false;
    this.flushChanges();
  }

  // Once stopped, this runner's queue may have been replaced, so a late result must not reach the disk.
  private async sendWrite(write: QueuedWrite) {
    try {
      const record = await this.dependencies.sendWrite(write);
      if (this.isRunning) {
        this.dependencies.onConfirmed(write, record);
        await this.queue.confirm(write, record?.revision);
      }
    } catch (error) {
      if (!isRefusal(error) || !this.isRunning) {
        throw error;
      }
      await this.queue.update(write.sequence, () => describeRefusal(error));
    }
    this.backoffMs = INITIAL_BACKOFF_MS;
  }

  private async sendUploads() {
    this.isUploading = true;
    try {
      let next;
      while (
        this.canSend() &&
        (next = findNextUpload(this.queue.getWrites()))
      ) {
        await this.sendUpload(next.write, next.upload);
      }
    } catch {
      // The disk refused the result, so the upload is repeated later.
      this.startBackoff();
    }
    this.isUploading = false;
  }

  private async sendUpload({ sequence }: QueuedWrite, upload: Upload) {
    let change: (write: QueuedWrite) => Partial<QueuedWrite>;
    try {
      await this.dependencies.sendUpload(upload);
      change = write => ({
        completedUploadIds: [...write.completedUploadIds, upload.id],
      });
    } catch (error) {
      if (!this.dependencies.isOnline()) {
        return;
      }
      change = () =>
        isRefusal(error) ? describeRefusal(error) : { state: 'uploadFailed' };
    }
    if (!this.isRunning) {
      return;
    }
    // The user may have removed this file from the write meanwhile.
    await this.queue.update(sequence, write =>
      write.uploads.some(({ id }) => id === upload.id) ? change(write) : {},
    );
  }
}
