import {
  type BackupContents,
  BackupError,
  MAX_BACKUP_SIZE_BYTES,
  type PickedFile,
  type ProgressListener,
} from '@/application/ports/backup';
import { deleteFilesWithPrefix, IMPORT_FILE_NAME } from '@/infrastructure/database/database-files';
import { migrateSchema } from '@/infrastructure/database/migrate-schema';
import { readSettings } from '@/infrastructure/database/settings-repository';
import type { SqlConnection, SqlDriver } from '@/infrastructure/database/sql-driver';
import type { SqlRow } from '@/infrastructure/database/sql-helpers';
import { toStorageError } from '@/infrastructure/database/to-storage-error';

import { countRecords, visitRecordBatches } from './record-batches';
import type { RecordTable } from './record-tables';
import { validateFile } from './validate-file';

function validateSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_SIZE_BYTES) return;
  throw new BackupError(
    'tooLarge',
    `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
  );
}

async function validateRecords(
  connection: SqlConnection,
  table: RecordTable,
  idsJson: string,
): Promise<void> {
  const selectRows = (tableName: string, column: string) =>
    connection.query<SqlRow>(
      `SELECT * FROM ${tableName} WHERE ${column} IN (SELECT value FROM json_each(?))`,
      [idsJson],
    );

  for (const row of await selectRows(table.name, 'id')) await table.validateRecord(row, connection);
  for (const { name, parentColumn, rowSchema } of table.childTables) {
    if (rowSchema) rowSchema.array().parse(await selectRows(name, parentColumn));
  }
}

async function readContents(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<BackupContents> {
  await readSettings(connection);
  const recordCounts = await countRecords(connection, 'main');
  await visitRecordBatches(connection, 'main', onProgress, (table, idsJson) =>
    validateRecords(connection, table, idsJson),
  );
  const [latestSession = null] = await connection.query<BackupContents['latestSession']>(
    'SELECT startedAt, utcOffsetMin FROM sessions ORDER BY startedAt DESC LIMIT 1',
  );
  return { recordCounts, latestSession };
}

async function prepareCopy(
  driver: SqlDriver,
  onProgress: ProgressListener,
): Promise<BackupContents> {
  const sizeBytes = driver.directory.getSizeBytes(IMPORT_FILE_NAME);
  validateSize(sizeBytes);
  const connection = await driver.openConnection(IMPORT_FILE_NAME);
  try {
    await validateFile(driver, connection, sizeBytes);
    await migrateSchema(connection);
    // No backup is made during a recording, so an open session is an empty one awaiting deletion.
    await connection.execute(
      "PRAGMA foreign_keys = ON; DELETE FROM sessions WHERE status IN ('recording', 'paused')",
    );
    return await readContents(connection, onProgress);
  } finally {
    await connection.close();
  }
}

/** Corruption found here is the file's; it says nothing about the app's own database. */
function toImportError(error: unknown): Error {
  if (error instanceof BackupError) return error;
  const storageError = toStorageError(error);
  if (storageError.failure !== 'corrupt') return storageError;
  const defect = /not a database/.test(storageError.message) ? 'foreign' : 'damaged';
  return new BackupError(defect, storageError.message, { cause: error });
}

/** Leaves a validated copy of `file` at the current schema version in IMPORT_FILE_NAME. */
export async function importBackup(
  driver: SqlDriver,
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<BackupContents> {
  const { directory } = driver;
  try {
    validateSize(file.sizeBytes ?? 0);
    await deleteFilesWithPrefix(directory, IMPORT_FILE_NAME);
    await directory.importFile(file.uri, IMPORT_FILE_NAME);
    return await prepareCopy(driver, onProgress);
  } catch (error) {
    throw toImportError(error);
  }
}
