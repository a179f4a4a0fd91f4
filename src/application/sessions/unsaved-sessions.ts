import { createStore } from 'zustand/vanilla';

import type { SessionChanges, Storage, StorageProvider } from '@/application/ports/storage';
import type { Session } from '@/domain/session/session';
import { EVENT_TYPES } from '@/domain/session/session-event';

import type { SessionWriter } from './session-writer';

export type UnsavedSessions = ReturnType<typeof createUnsavedSessions>;

/**
 * Holds completed sessions whose writes are still queued. Each has an in-memory database, so that
 * the same queries serve it and a saved session.
 */
export function createUnsavedSessions(
  diskStorage: Storage,
  provider: StorageProvider,
  writer: SessionWriter,
) {
  const store = createStore<{ storages: ReadonlyMap<string, Storage> }>(() => ({
    storages: new Map(),
  }));

  function removeSession(sessionId: string): void {
    const storages = new Map(store.getState().storages);
    void storages.get(sessionId)?.close();
    storages.delete(sessionId);
    store.setState({ storages });
  }

  function removeAllSessions(): void {
    [...store.getState().storages.keys()].forEach(removeSession);
  }

  async function addSession(session: Session): Promise<void> {
    const sessionId = session.id;
    const queuedChanges = writer.getQueuedChanges(sessionId);
    // A database that rejects writes may reject reads too. The summary and queued data remain.
    const samples = await diskStorage.samples.listSamples(sessionId).catch(() => []);
    const events = await diskStorage.events.listEvents(sessionId, EVENT_TYPES).catch(() => []);

    const memoryStorage = await provider.openMemoryStorage();
    await memoryStorage.sessions.saveChanges({ sessionId, session, samples, events });
    await memoryStorage.sessions.saveChanges(queuedChanges);
    store.setState(({ storages }) => ({
      storages: new Map(storages).set(sessionId, memoryStorage),
    }));
    if (writer.store.getState().failure === null) removeSession(sessionId);
  }

  /** Removes every session and returns its complete data, for another database to store. */
  async function takeSessions(): Promise<SessionChanges[]> {
    const changesList = await Promise.all(
      [...store.getState().storages].map(async ([sessionId, { sessions, samples, events }]) => ({
        sessionId,
        session: (await sessions.findSession(sessionId)) ?? undefined,
        samples: await samples.listSamples(sessionId),
        events: await events.listEvents(sessionId, EVENT_TYPES),
      })),
    );
    removeAllSessions();
    return changesList;
  }

  writer.store.subscribe(({ failure }) => {
    if (failure === null) removeAllSessions();
  });

  return { store, addSession, removeSession, takeSessions };
}
