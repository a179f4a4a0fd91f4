import type { Storage, StorageProvider } from '@/application/ports/storage';

import { createAssessmentRepository } from './assessment-repository';
import { importBackup } from './backup/import-backup';
import { mergeImportedBackup } from './backup/merge-backup';
import { createCalibrationRepository } from './calibration-repository';
import type { Database } from './database';
import {
  DATABASE_FILE_NAME,
  deleteFilesWithPrefix,
  IMPORT_FILE_NAME,
  renameDatabase,
  REPLACEMENT_FILE_NAME,
  SET_ASIDE_PREFIX,
  setAsideDatabase,
  TEMPORARY_PREFIX,
} from './database-files';
import { createEventRepository } from './event-repository';
import { openDatabase } from './open-database';
import { createProtectorCheckRepository } from './protector-check-repository';
import { createSampleRepository } from './sample-repository';
import { createSessionRepository } from './session-repository';
import { createSettingsRepository } from './settings-repository';
import { type DatabaseDirectory, MEMORY_FILE_NAME, type SqlDriver } from './sql-driver';

async function deleteAllData(database: Database, directory: DatabaseDirectory): Promise<void> {
  await deleteFilesWithPrefix(directory, SET_ASIDE_PREFIX);
  await deleteFilesWithPrefix(directory, TEMPORARY_PREFIX);
  await database.runTransaction(async (connection) => {
    const tables = await connection.query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    await connection.execute('PRAGMA defer_foreign_keys = ON');
    for (const table of tables) await connection.query(`DELETE FROM ${table.name}`);
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten.
  // The deletion is committed, so a failure here must not report that nothing has changed.
  await database
    .runTask((connection) => connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'))
    .catch(() => undefined);
}

function createStorage(database: Database, directory: DatabaseDirectory): Storage {
  return {
    sessions: createSessionRepository(database),
    samples: createSampleRepository(database),
    events: createEventRepository(database),
    settings: createSettingsRepository(database),
    calibrations: createCalibrationRepository(database),
    assessments: createAssessmentRepository(database),
    protectorChecks: createProtectorCheckRepository(database),
    async writeSnapshot(path) {
      // Unlike a file copy, this includes the write-ahead log and leaves out deleted rows.
      await database.query('VACUUM INTO ?', [path]);
    },
    mergeImportedBackup: (onProgress) => mergeImportedBackup(database, directory, onProgress),
    deleteAllData: () => deleteAllData(database, directory),
    close: database.close,
  };
}

export function createStorageProvider(driver: SqlDriver): StorageProvider {
  const { directory } = driver;
  const openFile = async (fileName: string) =>
    createStorage(await openDatabase(driver, fileName), directory);

  return {
    async openStorage() {
      // An interrupted restore can leave large files. The app runs with them, too.
      await deleteFilesWithPrefix(directory, TEMPORARY_PREFIX).catch(() => undefined);
      return openFile(DATABASE_FILE_NAME);
    },
    openMemoryStorage: () => openFile(MEMORY_FILE_NAME),
    importBackup: (file, onProgress) => importBackup(driver, file, onProgress),
    discardImportedBackup: () => deleteFilesWithPrefix(directory, IMPORT_FILE_NAME),

    async buildReplacement(onProgress) {
      await deleteFilesWithPrefix(directory, REPLACEMENT_FILE_NAME);
      const storage = await openFile(REPLACEMENT_FILE_NAME);
      try {
        return await storage.mergeImportedBackup(onProgress);
      } finally {
        await storage.close();
      }
    },

    async replaceDatabase(source) {
      setAsideDatabase(directory);
      if (source === 'backup') renameDatabase(directory, REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
    },
  };
}
