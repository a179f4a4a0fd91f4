import { createStore } from 'zustand/vanilla';

import type { SessionChanges, SessionRepository } from '@/application/ports/storage';
import { getStorageFailure, type StorageFailure } from '@/application/ports/storage-error';

/** Bounds the cost of a retry, however long writes have been failing. */
const MAX_CHANGES_PER_TRANSACTION = 200;

/** Combines one session's changes. Later versions of the session or of an event take effect. */
function mergeChanges(sessionId: string, changesList: readonly SessionChanges[]): SessionChanges {
  return {
    sessionId,
    session: changesList.flatMap((changes) => changes.session ?? []).at(-1),
    samples: changesList.flatMap((changes) => changes.samples ?? []),
    events: changesList.flatMap((changes) => changes.events ?? []),
  };
}

export type SessionWriter = ReturnType<typeof createSessionWriter>;

/** Writes changes in order. After a failure they stay queued, and the next change retries them. */
export function createSessionWriter(repository: SessionRepository) {
  const store = createStore<{ failure: StorageFailure | null }>(() => ({ failure: null }));
  let queue: SessionChanges[] = [];
  let activeFlush: Promise<boolean> | null = null;
  const activeDeletions = new Set<Promise<void>>();

  function getNextBatch(sessionId: string): SessionChanges[] {
    const candidates = queue.slice(0, MAX_CHANGES_PER_TRANSACTION);
    return candidates.filter((changes) => changes.sessionId === sessionId);
  }

  async function writeQueue(): Promise<StorageFailure | null> {
    try {
      for (let first = queue[0]; first !== undefined; first = queue[0]) {
        if (activeDeletions.size > 0) {
          await Promise.allSettled(activeDeletions);
          continue;
        }
        const batch = getNextBatch(first.sessionId);
        await repository.saveChanges(mergeChanges(first.sessionId, batch));
        const written = new Set(batch);
        queue = queue.filter((changes) => !written.has(changes));
      }
      return null;
    } catch (error) {
      return getStorageFailure(error);
    }
  }

  /** Resolves to true when the queue is empty, and to false when a write failed. */
  function flush(): Promise<boolean> {
    activeFlush ??= writeQueue().then((failure) => {
      activeFlush = null;
      // A change can arrive between the end of `writeQueue` and this callback.
      if (failure === null && queue.length > 0) return flush();
      if (failure !== store.getState().failure) store.setState({ failure });
      return failure === null;
    });
    return activeFlush;
  }

  function enqueue(changes: SessionChanges): void {
    queue.push(changes);
    void flush();
  }

  /**
   * Runs `deleteRows` and, if it succeeds, drops the queued changes of `sessionId` or of every
   * session. Writes wait meanwhile, because one that followed the deletion would undo it.
   */
  async function runDeletion(deleteRows: () => Promise<void>, sessionId?: string): Promise<void> {
    const deletion: Promise<void> = deleteRows()
      .then(() => {
        queue = queue.filter(
          (changes) => sessionId !== undefined && changes.sessionId !== sessionId,
        );
      })
      .finally(() => activeDeletions.delete(deletion));
    activeDeletions.add(deletion);
    await deletion;
    await activeFlush;
    await flush();
  }

  function getQueuedChanges(sessionId: string): SessionChanges {
    return mergeChanges(
      sessionId,
      queue.filter((changes) => changes.sessionId === sessionId),
    );
  }

  return { store, enqueue, flush, runDeletion, getQueuedChanges };
}
