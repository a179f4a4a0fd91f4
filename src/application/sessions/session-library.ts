import type { DataVersion } from '@/application/data-version';
import type { Page, SessionChanges, SessionFilter, Storage } from '@/application/ports/storage';
import { type ExposurePeriod, sumDurationsSec } from '@/domain/exposure/dose';
import type { Session, SessionMetadata } from '@/domain/session/session';
import type { EventType, SessionEvent } from '@/domain/session/session-event';
import { applySessionMetadata } from '@/domain/session/session-lifecycle';

import type { SessionWriter } from './session-writer';
import type { UnsavedSessions } from './unsaved-sessions';

type LibraryDependencies = {
  storage: Storage;
  writer: SessionWriter;
  unsavedSessions: UnsavedSessions;
  dataVersion: DataVersion;
};

export type SessionLibrary = ReturnType<typeof createSessionLibrary>;

/** Reads and changes completed sessions, whether they are on disk or still waiting in memory. */
export function createSessionLibrary({
  storage,
  writer,
  unsavedSessions,
  dataVersion,
}: LibraryDependencies) {
  const getMemoryStorages = () => unsavedSessions.store.getState().storages;
  const getStorage = (sessionId: string) => getMemoryStorages().get(sessionId) ?? storage;

  /** Unsaved sessions precede the first page and do not count towards its limit. */
  async function listSessions(filter: SessionFilter, page?: Page): Promise<Session[]> {
    const isFirstPage = page === undefined || page.offset === 0;
    const memoryStorages = isFirstPage ? [...getMemoryStorages().values()].reverse() : [];
    const sessionLists = await Promise.all(
      [...memoryStorages, storage].map(({ sessions }) => sessions.listSessions(filter, page)),
    );
    // A retry that fails part of the way leaves the sessions before the failure in both places.
    const sessionsById = new Map<string, Session>();
    for (const session of sessionLists.flat()) {
      if (!sessionsById.has(session.id)) sessionsById.set(session.id, session);
    }
    return [...sessionsById.values()];
  }

  /**
   * Null when samples are missing, as they are after a corrupt database made them unreadable. A
   * dose calculated from the rest would be too low.
   */
  async function findLevelHistogram(session: Session): Promise<ExposurePeriod[] | null> {
    const histogram = await getStorage(session.id).samples.getLevelHistogram(session.id);
    return sumDurationsSec(histogram) === session.durationSec ? histogram : null;
  }

  /** Rejects where `findLevelHistogram` resolves to null. */
  async function getLevelHistogram(session: Session): Promise<ExposurePeriod[]> {
    const histogram = await findLevelHistogram(session);
    if (histogram !== null) return histogram;
    throw new Error(`session ${session.id} must have ${session.durationSec} samples`);
  }

  /** Never rejects for a failed write: the session then stays in memory until writes succeed. */
  async function addSession(session: Session, events: readonly SessionEvent[]): Promise<void> {
    writer.enqueue({ sessionId: session.id, session, events });
    const isSaved = await writer.flush();
    if (!isSaved) await unsavedSessions.addSession(session);
    dataVersion.increment();
  }

  async function saveChanges(changes: SessionChanges): Promise<void> {
    const memoryStorage = getMemoryStorages().get(changes.sessionId);
    const save = (memoryStorage ?? storage).sessions.saveChanges(changes);
    if (memoryStorage) writer.enqueue(changes);
    await save;
    dataVersion.increment();
  }

  async function deleteSession(sessionId: string): Promise<void> {
    await writer.runDeletion(() => storage.sessions.deleteSession(sessionId), sessionId);
    unsavedSessions.removeSession(sessionId);
    dataVersion.increment();
  }

  /** If the row cannot be deleted now, crash recovery deletes it at the next launch. */
  async function discardEmptySession(sessionId: string): Promise<void> {
    const deleteRows = () => storage.sessions.deleteSession(sessionId).catch(() => undefined);
    await writer.runDeletion(deleteRows, sessionId);
  }

  return {
    listSessions,
    listRecentValues: storage.sessions.listRecentValues,
    findSession: (sessionId: string) => getStorage(sessionId).sessions.findSession(sessionId),
    listSamples: (sessionId: string, page?: Page) =>
      getStorage(sessionId).samples.listSamples(sessionId, page),
    getTimeline: (session: Session, maxPointCount: number) =>
      getStorage(session.id).samples.getTimeline(session, maxPointCount),
    findLevelHistogram,
    getLevelHistogram,
    listEvents: (sessionId: string, types: readonly EventType[], page?: Page) =>
      getStorage(sessionId).events.listEvents(sessionId, types, page),
    listSevereEvents: (sessionId: string, types: readonly EventType[], limit: number) =>
      getStorage(sessionId).events.listSevereEvents(sessionId, types, limit),
    countEvents: (sessionId: string) => getStorage(sessionId).events.countEvents(sessionId),
    addSession,
    updateMetadata: (session: Session, metadata: SessionMetadata) =>
      saveChanges({ sessionId: session.id, session: applySessionMetadata(session, metadata) }),
    updateMarkNote: (mark: SessionEvent, note: string | null) =>
      saveChanges({ sessionId: mark.sessionId, events: [{ ...mark, note }] }),
    deleteSession,
    discardEmptySession,
  };
}
