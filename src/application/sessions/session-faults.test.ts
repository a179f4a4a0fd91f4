import { beforeEach, describe, expect, test, vi } from 'vitest';

import { StorageError } from '@/application/ports/storage-error';
import { EVENT_TYPES } from '@/domain/session/session-event';
import {
  createTemporaryDirectory,
  openTestApplication,
  type TestApplication,
} from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

let directory: string;
let app: TestApplication;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  app = await openTestApplication(directory);
});

/** Stores `savedSec` seconds, then records `unsavedSec` more while writes fail. */
async function recordIntoFailure(savedSec: number, unsavedSec: number) {
  await app.startRecording();
  app.feedLevel(95, savedSec);
  await app.writer.flush();
  app.sqlDriver.setWritesFailing(true);
  app.feedLevel(95, unsavedSec);
  await app.writer.flush();
  return requireValue(app.recorder.store.getState().session).id;
}

async function recordUnsavedSession() {
  await recordIntoFailure(5, 10);
  return app.stopRecording();
}

async function resumeWrites() {
  await app.writer.flush();
  app.sqlDriver.setWritesFailing(false);
  await app.writer.flush();
}

describe('a failed write during a recording', () => {
  test('is reported with its cause while the measurement goes on', async () => {
    await recordIntoFailure(5, 10);

    expect(app.writer.store.getState().failure).toBe('storageFull');
    expect(app.recorder.liveStore.getState().summary?.durationSec).toBe(15);
  });

  test('is made up for by the next sample that can be written', async () => {
    const sessionId = await recordIntoFailure(5, 450);
    app.sqlDriver.setWritesFailing(false);
    app.feedLevel(95, 1);

    await vi.waitFor(() => expect(app.writer.store.getState().failure).toBeNull());
    const samples = await app.storage.samples.listSamples(sessionId);
    expect(samples.map((sample) => sample.t)).toEqual([...Array(456).keys()]);
  });
});

describe('a session that was stopped unsaved', () => {
  test('can be listed and read whole', async () => {
    const session = await recordUnsavedSession();

    expect(await app.storage.sessions.findSession(session.id)).toBeNull();
    expect(await app.library.listSessions({})).toEqual([session]);
    expect(await app.library.listSamples(session.id)).toHaveLength(15);
    expect(await app.library.countEvents(session.id)).toMatchObject({ breachStart: 1 });
  });

  test('is saved by a retry, with the edits made since', async () => {
    const session = await recordUnsavedSession();
    await app.library.updateMetadata(session, { ...session, name: 'Edited' });
    const events = await app.library.listEvents(session.id, EVENT_TYPES);

    await resumeWrites();

    expect(app.unsavedSessions.store.getState().storages.size).toBe(0);
    expect(await app.storage.sessions.findSession(session.id)).toMatchObject({ name: 'Edited' });
    expect(await app.storage.events.listEvents(session.id, EVENT_TYPES)).toEqual(events);
  });

  test('is listed once when a retry saves it but fails on the next session', async () => {
    const first = await recordUnsavedSession();
    await recordUnsavedSession();
    app.sqlDriver.setWritesFailing(false);
    const { saveChanges } = app.storage.sessions;
    vi.spyOn(app.storage.sessions, 'saveChanges').mockImplementation((changes) =>
      changes.sessionId === first.id
        ? saveChanges(changes)
        : Promise.reject(new StorageError('storageFull', 'database or disk is full')),
    );

    await app.writer.flush();

    expect(await app.library.listSessions({})).toHaveLength(2);
  });

  test('stays deleted when a retry runs during the deletion', async () => {
    const session = await recordUnsavedSession();
    app.sqlDriver.setWritesFailing(false);

    await Promise.all([app.library.deleteSession(session.id), app.writer.flush()]);

    expect(await app.library.listSessions({})).toEqual([]);
    expect(app.writer.store.getState().failure).toBeNull();
  });

  test('does not return after all data is deleted during a retry', async () => {
    app.sqlDriver.setWritesFailing(true);
    await app.recordSession([{ levelDb: 80, durationSec: 12 }]);
    app.sqlDriver.setWritesFailing(false);
    const { deleteAllData } = app.storage;
    vi.spyOn(app.storage, 'deleteAllData').mockImplementationOnce(async () => {
      await deleteAllData();
      void app.writer.flush();
    });

    await app.deleteAllData();

    expect(await app.library.listSessions({})).toEqual([]);
  });
});

describe('the launch after a crash', () => {
  test('completes the session up to its last stored sample', async () => {
    await recordIntoFailure(20, 10);
    await app.storage.close();

    const { library } = await openTestApplication(directory);

    expect(await library.listSessions({})).toMatchObject([
      { durationSec: 20, breachCount: 1, wasRecovered: true },
    ]);
  });

  test('discards a session without a sample, and says so', async () => {
    await recordIntoFailure(0, 10);
    await app.storage.close();

    const { storage, notices } = await openTestApplication(directory);

    expect(await storage.sessions.listOpenSessions()).toEqual([]);
    expect(notices.store.getState().notices).toEqual([{ type: 'discarded' }]);
  });
});
