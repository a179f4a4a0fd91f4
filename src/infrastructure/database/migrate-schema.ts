import { StorageError } from '@/application/ports/storage-error';

import { runInTransaction } from './database';
import { MIGRATIONS } from './migrations';
import type { SqlConnection } from './sql-driver';

/** "DCMK" in ASCII, stored in the file header to identify a Decimark database. */
export const APPLICATION_ID = 0x44434d4b;

type SchemaInfo = { applicationId: number; version: number; objectCount: number };

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [info] = await connection.query<SchemaInfo>(
    `SELECT application_id AS applicationId, user_version AS version,
            (SELECT count(*) FROM sqlite_schema) AS objectCount
     FROM pragma_application_id, pragma_user_version`,
  );
  if (info?.objectCount === 0) return 0;
  if (info?.applicationId !== APPLICATION_ID) {
    throw new StorageError(
      'corrupt',
      `application_id must be ${APPLICATION_ID}, received ${info?.applicationId}`,
    );
  }
  return info.version;
}

/** Applies the missing migrations in one transaction. Never writes to a newer or foreign file. */
export async function migrateSchema(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) {
    throw new StorageError(
      'newerVersion',
      `user_version must be at most ${migrations.length}, received ${version}`,
    );
  }
  if (version === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.execute(migration);
    await connection.execute(
      `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${migrations.length}`,
    );
  });
}
