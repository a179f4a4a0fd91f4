import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { MAX_BACKUP_SIZE_BYTES, type PickedFile } from '@/application/ports/backup';
import { DATABASE_FILE_NAME } from '@/infrastructure/database/database-files';
import { MIGRATIONS } from '@/infrastructure/database/migrations';
import { addFixtureRecords } from '@dev/fixtures/add-fixture-records';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { corruptRootPage, queryFile, readTables } from '@test/support/database-file';
import { createTemporaryDirectory, openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

import { createBackup } from './create-backup';

type FileApplication = Awaited<ReturnType<typeof openFileApplication>>;

let source: FileApplication;
let target: FileApplication;
let backupPath: string;

async function openFileApplication() {
  const directory = createTemporaryDirectory();
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  return { ...(await openTestApplication(directory)), directory, databasePath };
}

async function shareBackup(app: FileApplication) {
  await createBackup(app.application);
  return requireValue(app.exportState.sharedFiles.at(-1)).path;
}

async function restoreBackup(fileOverrides?: Partial<PickedFile>) {
  target.filePicker.selectFile(backupPath, fileOverrides);
  await target.restore.pickBackup();
  await target.restore.confirmRestore();
  return target.restore.store.getState();
}

beforeEach(async () => {
  [source, target] = [await openFileApplication(), await openFileApplication()];
  await addFixtureRecords(source.application);
  backupPath = await shareBackup(source);
});

describe('a backup', () => {
  test('stores its date', () => {
    expect(source.settings.store.getState().lastBackupAt).toBe('2027-01-11T09:30:00.000Z');
  });

  test('stores no date when the file could not be shared', async () => {
    target.exportState.fault = 'shareError';

    expect(await createBackup(target.application)).toBe('shareFailed');
    expect(target.settings.store.getState().lastBackupAt).toBeNull();
  });

  test('holds nothing of a deleted session', async () => {
    const session = await addScriptedSession(source.application, { name: 'Confidential' });
    await source.library.deleteSession(session.id);

    expect(readFileSync(await shareBackup(source)).includes('Confidential')).toBe(false);
  });
});

describe('a restore', () => {
  test('shows what the file holds before it changes anything', async () => {
    target.filePicker.selectFile(backupPath);

    await target.restore.pickBackup();

    expect(target.restore.store.getState()).toHaveProperty('contents', {
      recordCounts: { sessions: 2, assessments: 1 },
      latestSession: { startedAt: '2027-01-08T12:15:00.000Z', utcOffsetMin: -180 },
    });
    expect(await target.library.listSessions({})).toEqual([]);
  });

  test('copies every table except the calibrations to a new phone', async () => {
    await restoreBackup();

    const backupTables = readTables(backupPath);
    expect(readTables(target.databasePath)).toEqual({
      ...backupTables,
      calibrations: [],
      settings: backupTables.settings?.filter(({ name }) => name !== 'calibratedDeviceModel'),
    });
    expect(target.settings.store.getState().companyName).toBe('Acústica Ltda');
  });

  test('adds nothing the second time', async () => {
    await restoreBackup();
    const tables = readTables(target.databasePath);

    expect(await restoreBackup()).toHaveProperty('addedCounts', { sessions: 0, assessments: 0 });
    expect(readTables(target.databasePath)).toEqual(tables);
  });

  test('keeps an edit', async () => {
    await restoreBackup();
    const session = requireValue((await target.library.listSessions({}))[0]);
    await target.library.updateMetadata(session, { ...session, name: 'Edited' });

    await restoreBackup();

    expect(await target.library.listSessions({})).toMatchObject([
      { name: 'Edited' },
      { name: 'Office' },
    ]);
  });

  test('brings back a deleted session', async () => {
    await restoreBackup();
    const sessions = await target.library.listSessions({});
    await target.library.deleteSession(requireValue(sessions[1]).id);

    await restoreBackup();

    expect(await target.library.listSessions({})).toEqual(sessions);
  });

  test('keeps the calibration and the device reference of this phone', async () => {
    await source.settings.updateSettings({ deviceReferenceDb: 100 });
    backupPath = await shareBackup(source);
    await target.calibration.saveCalibration({
      offsetDb: -1,
      referenceDb: null,
      referenceMeter: null,
    });

    await restoreBackup();

    expect(await target.storage.calibrations.findActiveCalibration()).toMatchObject({
      offsetDb: -1,
    });
    expect(await target.storage.settings.loadSettings()).toMatchObject({
      deviceReferenceDb: 94,
      lastBackupAt: null,
    });
  });

  test('changes no setting on a phone that has sessions', async () => {
    await addScriptedSession(target.application);

    await restoreBackup();

    expect(target.settings.store.getState().companyName).toBeNull();
  });

  test('reports progress through more records than one batch holds', async () => {
    for (let index = 0; index < 22; index += 1) await addScriptedSession(source.application);
    backupPath = await shareBackup(source);
    const fractions: number[] = [];
    target.restore.store.subscribe((state) => {
      if (state.status === 'restoring') fractions.push(state.fraction);
    });

    expect(await restoreBackup()).toHaveProperty('addedCounts.sessions', 24);
    expect(fractions).toEqual([0, 0.4, 0.8, 0.96, 1]);
  });

  test('leaves out an open session, so that its completed version can follow', async () => {
    await source.startRecording();
    await source.writer.flush();
    backupPath = await shareBackup(source);
    await restoreBackup();
    source.feedLevel(80, 15);
    const session = await source.stopRecording();
    backupPath = await shareBackup(source);

    await restoreBackup();

    expect(await target.library.findSession(session.id)).toEqual(session);
  });

  test('changes nothing when storage fills up, and succeeds afterwards', async () => {
    const tables = readTables(target.databasePath);
    target.sqlDriver.setWritesFailing(true);

    expect(await restoreBackup()).toEqual({ status: 'failed', failure: 'storageFull' });
    expect(readTables(target.databasePath)).toEqual(tables);

    target.sqlDriver.setWritesFailing(false);
    expect(await restoreBackup()).toHaveProperty('addedCounts.sessions', 2);
  });

  test('does nothing when the picker is cancelled', async () => {
    await target.restore.pickBackup();

    expect(target.restore.store.getState()).toEqual({ status: 'idle' });
  });
});

describe('a defective file', () => {
  const runSql = (sql: string) => () => queryFile(backupPath, sql);
  const removeBytes = (count: number) => () =>
    truncateSync(backupPath, statSync(backupPath).size - count);

  test.each([
    ['is empty', 'foreign', () => writeFileSync(backupPath, '')],
    ['is text', 'foreign', () => writeFileSync(backupPath, 'time,level\n'.repeat(200))],
    ["is another app's database", 'foreign', runSql('PRAGMA application_id = 7')],
    ['is newer', 'newerVersion', runSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
    ['lacks its last byte', 'damaged', removeBytes(1)],
    ['lacks its last page', 'damaged', removeBytes(4096)],
    ['has only its header', 'damaged', () => truncateSync(backupPath, 100)],
    ['has a corrupt page', 'damaged', () => corruptRootPage(backupPath, 'tasksBySession')],
    ['states an older version', 'damaged', runSql('PRAGMA user_version = 1')],
    ['lacks a table', 'damaged', runSql('DROP TABLE events')],
    ['has an extra column', 'damaged', runSql('ALTER TABLE samples ADD COLUMN extra TEXT')],
    [
      'has a trigger',
      'damaged',
      runSql('CREATE TRIGGER extra AFTER DELETE ON sessions BEGIN DELETE FROM events; END'),
    ],
    ['has orphaned samples', 'damaged', runSql("DELETE FROM sessions WHERE name = 'Office'")],
    ['has an invalid session', 'damaged', runSql("UPDATE sessions SET standardId = 'other'")],
    ['has an invalid status', 'damaged', runSql("UPDATE sessions SET status = 'other'")],
    ['has an invalid sample', 'damaged', runSql("UPDATE samples SET bandLevelsDb = '[1]'")],
    ['has invalid JSON', 'damaged', runSql("UPDATE samples SET bandLevelsDb = '['")],
    ['has an invalid event', 'damaged', runSql("UPDATE events SET type = 'other'")],
    ['has an invalid task', 'damaged', runSql("UPDATE assessmentTasks SET source = '{}'")],
    ['has an invalid check', 'damaged', runSql('UPDATE protectorChecks SET ratingDb = -1')],
    ['has an invalid setting', 'damaged', runSql("UPDATE settings SET value = '7'")],
  ])('that %s is refused as %s, and nothing changes', async (_description, defect, damageFile) => {
    damageFile();
    const content = readFileSync(target.databasePath);

    expect(await restoreBackup()).toEqual({ status: 'refused', defect });
    expect(readFileSync(target.databasePath).equals(content)).toBe(true);
    expect(readdirSync(target.directory)).toEqual([DATABASE_FILE_NAME]);
  });

  test('over 1 GB is refused before it is copied', async () => {
    const state = await restoreBackup({ uri: 'unread:', sizeBytes: MAX_BACKUP_SIZE_BYTES + 1 });

    expect(state).toEqual({ status: 'refused', defect: 'tooLarge' });
  });
});
