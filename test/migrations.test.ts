import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { DATABASE_FILE_NAME } from '@/infrastructure/database/database-files';
import { migrateSchema } from '@/infrastructure/database/migrate-schema';
import { MIGRATIONS } from '@/infrastructure/database/migrations';
import { createNodeSqlDriver } from '@dev/fakes/node-sql-driver';
import { readTables } from '@test/support/database-file';
import {
  createTemporaryDirectory,
  openTestApplication,
  type TestApplication,
} from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.sqlite'));
const CURRENT_FIXTURE_NAME = `schema-v${MIGRATIONS.length}.sqlite`;

function installFixture(fixtureName: string) {
  const directory = createTemporaryDirectory();
  const filePath = path.join(directory, DATABASE_FILE_NAME);
  copyFileSync(path.join(FIXTURE_DIRECTORY, fixtureName), filePath);
  return { directory, filePath };
}

async function expectFixtureSessions({ library }: TestApplication) {
  const sessions = await library.listSessions({});
  expect(sessions).toMatchObject([
    { name: 'Grinder', site: 'São Paulo', durationSec: 30, twaDb: 92.1, verdict: 'overLimit' },
    { name: 'Office', durationSec: 12, leqDb: 45, verdict: 'ok' },
  ]);
  const { id } = requireValue(sessions[0]);
  expect(await library.listSamples(id)).toHaveLength(30);
  expect(await library.listEvents(id, ['mark', 'pause'])).toMatchObject([
    { startT: 5, note: 'Guard "open"' },
    { startT: 20, pauseSec: 45 },
  ]);
}

test('the current schema version has a fixture with rows in every table', () => {
  const tables = readTables(installFixture(CURRENT_FIXTURE_NAME).filePath);

  expect(Object.keys(tables).filter((name) => tables[name]?.length === 0)).toEqual([]);
});

describe.each(FIXTURE_NAMES)('%s', (fixtureName) => {
  test('keeps every stored value through the migrations', async () => {
    const { directory, filePath } = installFixture(fixtureName);
    const storedTables = readTables(filePath);

    await openTestApplication(directory);

    expect(readTables(filePath)).toMatchObject(storedTables);
  });

  test('opens with its sessions, settings and calibration', async () => {
    const app = await openTestApplication(installFixture(fixtureName).directory);

    await expectFixtureSessions(app);
    expect(app.settings.store.getState().companyName).toBe('Acústica Ltda');
    expect(app.calibration.store.getState().calibration?.offsetDb).toBe(2.5);
  });

  test('restores as a backup', async () => {
    const app = await openTestApplication(createTemporaryDirectory());
    app.filePicker.selectFile(path.join(FIXTURE_DIRECTORY, fixtureName));

    await app.restore.pickBackup();
    await app.restore.confirmRestore();

    await expectFixtureSessions(app);
  });
});

test('a failed migration leaves the file as it was', async () => {
  const { directory, filePath } = installFixture('schema-v1.sqlite');
  const content = readFileSync(filePath);
  const connection = await createNodeSqlDriver(directory).openConnection(DATABASE_FILE_NAME);

  await expect(migrateSchema(connection, [...MIGRATIONS, 'DROP TABLE absent'])).rejects.toThrow();

  await connection.close();
  expect(readFileSync(filePath).equals(content)).toBe(true);
});
