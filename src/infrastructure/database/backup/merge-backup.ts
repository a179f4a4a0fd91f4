import type { ProgressListener, RecordCounts } from '@/application/ports/backup';
import type { Settings } from '@/domain/settings';
import { type Database, runInTransaction } from '@/infrastructure/database/database';
import { IMPORT_FILE_NAME } from '@/infrastructure/database/database-files';
import type { DatabaseDirectory, SqlConnection } from '@/infrastructure/database/sql-driver';

import { countRecords, visitRecordBatches } from './record-batches';
import { RECORD_TABLES, type RecordTable } from './record-tables';

/** These describe one phone, as its calibrations do, and are never restored. */
const DEVICE_SETTINGS: (keyof Settings)[] = [
  'deviceReferenceDb',
  'calibratedDeviceModel',
  'lastBackupAt',
];

/** Validation has shown that both schemas have the same columns in the same order. */
async function copyMissingRecords(
  connection: SqlConnection,
  { name, childTables }: RecordTable,
  idsJson: string,
): Promise<void> {
  const missingRows = await connection.query<{ id: string }>(
    `SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM main.${name})`,
    [idsJson],
  );
  const missingIdsJson = JSON.stringify(missingRows.map((row) => row.id));
  for (const table of [{ name, parentColumn: 'id' }, ...childTables]) {
    await connection.query(
      `INSERT INTO main.${table.name} SELECT * FROM backup.${table.name}
       WHERE ${table.parentColumn} IN (SELECT value FROM json_each(?))`,
      [missingIdsJson],
    );
  }
}

async function copyUnsetSettings(connection: SqlConnection): Promise<void> {
  await connection.query(
    `INSERT OR IGNORE INTO main.settings SELECT * FROM backup.settings
     WHERE name NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(DEVICE_SETTINGS)],
  );
}

async function mergeAttachedBackup(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<RecordCounts> {
  const previousCounts = await countRecords(connection, 'main');
  // On a phone in use, a colleague's backup must not change the inspector's name or the dose rules.
  if (previousCounts.sessions === 0) await copyUnsetSettings(connection);
  await visitRecordBatches(connection, 'backup', onProgress, (table, idsJson) =>
    copyMissingRecords(connection, table, idsJson),
  );

  const addedCounts = await countRecords(connection, 'main');
  for (const { name } of RECORD_TABLES) addedCounts[name] -= previousCounts[name];
  return addedCounts;
}

/** Copies inside SQLite, in one transaction. A record whose id exists keeps this phone's version. */
export function mergeImportedBackup(
  database: Database,
  directory: DatabaseDirectory,
  onProgress: ProgressListener,
): Promise<RecordCounts> {
  return database.runTask(async (connection) => {
    await connection.query('ATTACH ? AS backup', [directory.getPath(IMPORT_FILE_NAME)]);
    try {
      return await runInTransaction(connection, () => mergeAttachedBackup(connection, onProgress));
    } finally {
      await connection.execute('DETACH backup');
    }
  });
}
