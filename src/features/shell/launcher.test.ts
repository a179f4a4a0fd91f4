import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, expect, test } from 'vitest';

import { DATABASE_FILE_NAME } from '@/infrastructure/database/database-files';
import { createNodeServices, type NodeServices } from '@dev/fakes/node-services';
import { createSessionSetup } from '@dev/fakes/session-setup';
import { getOpenApplication } from '@dev/simulator/get-open-application';
import { queryFile } from '@test/support/database-file';
import { createTemporaryDirectory } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

import { createLauncher, type Launcher } from './launcher';

const FIXTURE_PATH = 'test/fixtures/schema-v1.sqlite';
const GARBAGE = 'not a database '.repeat(100);

let directory: string;
let databasePath: string;
let services: NodeServices;

beforeEach(() => {
  directory = createTemporaryDirectory();
  databasePath = path.join(directory, DATABASE_FILE_NAME);
  copyFileSync(FIXTURE_PATH, databasePath);
  services = createNodeServices(directory);
});

async function startLauncher() {
  const launcher = createLauncher(services);
  // The first change of state ends the launch.
  await new Promise((resolve) => launcher.store.subscribe(resolve));
  return launcher;
}

const readFile = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
const listSessions = (launcher: Launcher) => getOpenApplication(launcher).library.listSessions({});

test.each([
  ['corrupt', () => writeFileSync(databasePath, GARBAGE)],
  ['corrupt', () => queryFile(databasePath, 'PRAGMA application_id = 7')],
  ['newerVersion', () => queryFile(databasePath, 'PRAGMA user_version = 999')],
])('a launch and a retry that fail as %s leave the file unchanged', async (failure, damageFile) => {
  damageFile();
  const content = readFileSync(databasePath);

  const launcher = await startLauncher();
  await launcher.retry();

  expect(launcher.store.getState()).toEqual({ status: 'failed', failure });
  expect(readFileSync(databasePath).equals(content)).toBe(true);
});

test('starting fresh sets the file aside with its write-ahead log', async () => {
  writeFileSync(databasePath, GARBAGE);
  const launcher = await startLauncher();
  writeFileSync(`${databasePath}-wal`, 'log');
  writeFileSync(`${databasePath}-shm`, 'index');

  await launcher.startFresh();

  expect(await listSessions(launcher)).toEqual([]);
  expect(['', '-wal', '-shm'].map((suffix) => readFile(`set-aside-1.db${suffix}`))).toEqual([
    GARBAGE,
    'log',
    'index',
  ]);
});

async function startFreshTwice() {
  writeFileSync(databasePath, GARBAGE);
  const launcher = await startLauncher();
  await launcher.startFresh();
  launcher.showRecoveryOptions();
  await launcher.startFresh();
  return launcher;
}

test('starting fresh again keeps the first file', async () => {
  await startFreshTwice();

  expect(readFile('set-aside-1.db')).toBe(GARBAGE);
  expect(readdirSync(directory)).toContain('set-aside-2.db');
});

test('deleting all data removes every file that was set aside', async () => {
  const launcher = await startFreshTwice();

  await getOpenApplication(launcher).deleteAllData();

  expect(readdirSync(directory)).toEqual([DATABASE_FILE_NAME]);
});

test('a restore replaces the file and sets the old one aside', async () => {
  writeFileSync(databasePath, GARBAGE);
  const launcher = await startLauncher();
  services.filePicker.selectFile(FIXTURE_PATH);

  await launcher.restore.pickBackup();
  await launcher.restore.confirmRestore();

  expect(await listSessions(launcher)).toHaveLength(2);
  expect(readdirSync(directory).sort()).toEqual([DATABASE_FILE_NAME, 'set-aside-1.db']);
});

test('a restore that fails leaves the old file in place', async () => {
  writeFileSync(databasePath, GARBAGE);
  const launcher = await startLauncher();
  services.filePicker.selectFile(FIXTURE_PATH);
  await launcher.restore.pickBackup();
  services.sqlDriver.setWritesFailing(true);

  await launcher.restore.confirmRestore();

  expect(launcher.restore.store.getState()).toEqual({ status: 'failed', failure: 'storageFull' });
  expect(readFile(DATABASE_FILE_NAME)).toBe(GARBAGE);
});

test('leaving the recovery options returns to the same application', async () => {
  const launcher = await startLauncher();
  const application = getOpenApplication(launcher);

  launcher.showRecoveryOptions();
  await launcher.retry();

  expect(getOpenApplication(launcher)).toBe(application);
});

test('a session that the old database could not store moves to the new one', async () => {
  const launcher = await startLauncher();
  const { recorder } = getOpenApplication(launcher);
  services.sqlDriver.setWritesFailing(true);
  await recorder.start(createSessionSetup());
  services.levelSource.emitSegment({ levelDb: 95, durationSec: 20 });
  const session = requireValue(await recorder.stop());
  services.sqlDriver.setWritesFailing(false);

  launcher.showRecoveryOptions();
  await launcher.startFresh();

  const { storage } = getOpenApplication(launcher);
  expect(await storage.sessions.listSessions({})).toEqual([session]);
  expect(await storage.samples.listSamples(session.id)).toHaveLength(20);
});
