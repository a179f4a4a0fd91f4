import { createDatabase, type Database } from './database';
import { migrateSchema } from './migrate-schema';
import type { SqlDriver } from './sql-driver';
import { toStorageError } from './to-storage-error';

/** Without a limit, the write-ahead log keeps the size of the largest restore or deletion. */
const MAX_IDLE_WAL_SIZE_BYTES = 4 * 1024 * 1024;

/** Opens and migrates `fileName`. On failure it closes the file and rejects with a StorageError. */
export async function openDatabase(driver: SqlDriver, fileName: string): Promise<Database> {
  const connection = await driver.openConnection(fileName).catch((error: unknown) => {
    throw toStorageError(error);
  });
  try {
    await migrateSchema(connection);
    // Changing the journal mode writes to the file, so it follows the version check.
    await connection.execute(
      `PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;
       PRAGMA journal_size_limit = ${MAX_IDLE_WAL_SIZE_BYTES}`,
    );
  } catch (error) {
    await connection.close();
    throw toStorageError(error);
  }
  return createDatabase(connection);
}
