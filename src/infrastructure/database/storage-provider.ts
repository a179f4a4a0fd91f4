import type { Storage, StorageProvider } from '@/application/ports/storage';

import { createAssessmentRepository } from './assessment-repository';
import { createCalibrationRepository } from './calibration-repository';
import type { Database } from './database';
import { createEventRepository } from './event-repository';
import { openDatabase } from './open-database';
import { createProtectorCheckRepository } from './protector-check-repository';
import { createSampleRepository } from './sample-repository';
import { createSessionRepository } from './session-repository';
import { createSettingsRepository } from './settings-repository';
import { MEMORY_FILE_NAME, type SqlDriver } from './sql-driver';

export const DATABASE_FILE_NAME = 'decimark.db';

async function deleteAllData(database: Database): Promise<void> {
  await database.runTransaction(async (connection) => {
    const tables = await connection.query<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    await connection.execute('PRAGMA defer_foreign_keys = ON');
    for (const table of tables) await connection.query(`DELETE FROM ${table.name}`);
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until both are rewritten.
  await database.runTask((connection) =>
    connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
  );
}

function createStorage(database: Database): Storage {
  return {
    sessions: createSessionRepository(database),
    samples: createSampleRepository(database),
    events: createEventRepository(database),
    settings: createSettingsRepository(database),
    calibrations: createCalibrationRepository(database),
    assessments: createAssessmentRepository(database),
    protectorChecks: createProtectorCheckRepository(database),
    deleteAllData: () => deleteAllData(database),
    close: database.close,
  };
}

export function createStorageProvider(driver: SqlDriver): StorageProvider {
  return {
    openStorage: async () => createStorage(await openDatabase(driver, DATABASE_FILE_NAME)),
    openMemoryStorage: async () => createStorage(await openDatabase(driver, MEMORY_FILE_NAME)),
  };
}
