import type { FileSystem } from '@/shared/ports';
import {
  listDiscardedWrites,
  listRecordWrites,
  mergeWrites,
} from './queueRules';
import type { QueueStorage } from './queueStorage';
import type { NewWrite, QueuedWrite } from './types';

const UNSENT_STATE = { state: 'queued', refusal: null } as const;

/**
 * One user's unconfirmed writes. Every change reaches the disk before the screens see it, and
 * rejects if the disk refuses it. `QueueRunner` does the sending.
 */
export class WriteQueue {
  private writes: QueuedWrite[] = [];
  private lastSequence = 0;
  private readonly listeners = new Set<() => void>();
  private readonly acknowledgedRevisions = new Map<string, number>();
  private lock: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: QueueStorage,
    private readonly fileSystem: Pick<FileSystem, 'deleteFile'>,
  ) {}

  getWrites = (): QueuedWrite[] => this.writes;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  load(): Promise<void> {
    return this.runExclusively(async () => {
      this.publish(await this.storage.loadWrites());
      this.lastSequence = this.writes.at(-1)?.sequence ?? 0;
    });
  }

  /** Adds a write. It replaces those of its record's writes that the server cannot have applied. */
  enqueue(write: NewWrite): Promise<void> {
    return this.runExclusively(async () => {
      const [replaced, ...laterWrites] = listRecordWrites(
        this.writes,
        write.record.id,
      ).filter(
        ({ state, operation }) =>
          state !== 'attempted' && operation !== 'delete',
      );
      if (!replaced) {
        await this.save({
          ...write,
          ...UNSENT_STATE,
          sequence: ++this.lastSequence,
          createdAt: new Date().toISOString(),
          completedUploadIds: [],
        });
      } else if (
        replaced.operation === 'create' &&
        write.operation === 'delete'
      ) {
        await this.remove(listDiscardedWrites(this.writes, replaced));
      } else {
        await this.save({ ...mergeWrites(replaced, write), ...UNSENT_STATE });
        await this.remove(laterWrites);
      }
    });
  }

  /** Applies `change` to the stored write. Resolves to undefined if that write is gone. */
  update(
    sequence: number,
    change: (write: QueuedWrite) => Partial<QueuedWrite>,
  ): Promise<QueuedWrite | undefined> {
    return this.runExclusively(async () => {
      const write = this.findWrite(sequence);
      return write && this.save({ ...write, ...change(write) });
    });
  }

  /** Marks the write that `selectWrite` picks as attempted, so that no edit can replace it in flight. */
  claim(
    selectWrite: (writes: QueuedWrite[]) => QueuedWrite | undefined,
  ): Promise<QueuedWrite | undefined> {
    return this.runExclusively(async () => {
      const write = selectWrite(this.writes);
      return write?.state === 'queued'
        ? this.save({ ...write, state: 'attempted' })
        : write;
    });
  }

  /** Sends a refused or failed write again. Its files too, since the server purges unattached ones. */
  async retry({ sequence }: QueuedWrite): Promise<void> {
    await this.update(sequence, write =>
      write.state === 'attempted'
        ? {}
        : { ...UNSENT_STATE, completedUploadIds: [] },
    );
  }

  /** Removes a write, and those that need the record that it would create. */
  discard({ sequence }: QueuedWrite): Promise<void> {
    return this.runExclusively(async () => {
      const write = this.findWrite(sequence);
      await this.remove(write ? listDiscardedWrites(this.writes, write) : []);
    });
  }

  /** Removes a confirmed write. Later saves of a versioned record then carry the server's `revision`. */
  confirm(write: QueuedWrite, revision: number | undefined): Promise<void> {
    return this.runExclusively(async () => {
      if (revision !== undefined) {
        this.acknowledgedRevisions.set(write.record.id, revision);
        for (const other of listRecordWrites(this.writes, write.record.id)) {
          await this.save(other);
        }
      }
      await this.remove([write]);
    });
  }

  clear(): Promise<void> {
    return this.runExclusively(() => this.remove(this.writes));
  }

  private findWrite(sequence: number) {
    return this.writes.find(write => write.sequence === sequence);
  }

  private withAcknowledgedRevision(write: QueuedWrite): QueuedWrite {
    const revision = this.acknowledgedRevisions.get(write.record.id) ?? 0;
    if (write.state === 'queued' && Number(write.body.revision) < revision) {
      const record = { ...write.record, revision };
      return { ...write, record, body: { ...write.body, revision } };
    }
    return write;
  }

  private async save(changedWrite: QueuedWrite): Promise<QueuedWrite> {
    const write = this.withAcknowledgedRevision(changedWrite);
    const previous = this.findWrite(write.sequence);
    await this.storage.saveWrite(write);
    this.publish(
      previous
        ? this.writes.map(other => (other === previous ? write : other))
        : [...this.writes, write],
    );
    await this.deleteUnusedFiles(previous ? [previous] : []);
    return write;
  }

  private async remove(writes: QueuedWrite[]) {
    // Last first, so that an interruption leaves no write without the one that it needs.
    for (const write of [...writes].reverse()) {
      await this.storage.deleteWrite(write);
      this.publish(
        this.writes.filter(other => other.sequence !== write.sequence),
      );
    }
    await this.deleteUnusedFiles(writes);
  }

  private async deleteUnusedFiles(formerWrites: QueuedWrite[]) {
    const listUris = (writes: QueuedWrite[]) =>
      writes.flatMap(write => write.uploads.map(upload => upload.uri));
    const usedUris = listUris(this.writes);
    await Promise.allSettled(
      listUris(formerWrites)
        .filter(uri => !usedUris.includes(uri))
        .map(uri => this.fileSystem.deleteFile(uri)),
    );
  }

  private publish(writes: QueuedWrite[]) {
    this.writes = writes;
    this.listeners.forEach(listener => listener());
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lock.then(task);
    // The caller receives the failure; the next task runs regardless.
    this.lock = result.catch(() => {});
    return result;
  }
}
