import { BackupError } from '@/application/ports/backup';
import { APPLICATION_ID, migrateSchema } from '@/infrastructure/database/migrate-schema';
import { MIGRATIONS } from '@/infrastructure/database/migrations';
import {
  MEMORY_FILE_NAME,
  type SqlConnection,
  type SqlDriver,
} from '@/infrastructure/database/sql-driver';

type Header = { applicationId: number; version: number; sizeBytes: number };

/** Returns the schema version. */
async function validateHeader(connection: SqlConnection, sizeBytes: number): Promise<number> {
  const [header] = await connection.query<Header>(
    `SELECT application_id AS applicationId, user_version AS version,
            page_count * page_size AS sizeBytes
     FROM pragma_application_id, pragma_user_version, pragma_page_count, pragma_page_size`,
  );
  if (header?.applicationId !== APPLICATION_ID) {
    throw new BackupError('foreign', `application_id is ${header?.applicationId}`);
  }
  if (header.version > MIGRATIONS.length) {
    throw new BackupError('newerVersion', `user_version is ${header.version}`);
  }
  // SQLite pads a partial last page with zeros, which the integrity check can miss.
  if (sizeBytes < header.sizeBytes) {
    throw new BackupError('damaged', `sizeBytes is ${sizeBytes}, expected ${header.sizeBytes}`);
  }
  return header.version;
}

/** Lists objects and columns; the text of CREATE statements can differ between SQLite versions. */
async function describeSchema(connection: SqlConnection): Promise<string> {
  const rows = await connection.query(
    `SELECT o.type, o.name, c.name AS columnName, c.type AS columnType, c."notnull", c.pk, c.hidden
     FROM sqlite_schema AS o LEFT JOIN pragma_table_xinfo(o.name) AS c
     WHERE o.name NOT GLOB 'sqlite_*' ORDER BY o.name, c.cid`,
  );
  return JSON.stringify(rows);
}

async function describeExpectedSchema(driver: SqlDriver, version: number): Promise<string> {
  const connection = await driver.openConnection(MEMORY_FILE_NAME);
  try {
    await migrateSchema(connection, MIGRATIONS.slice(0, version));
    return await describeSchema(connection);
  } finally {
    await connection.close();
  }
}

async function validateIntegrity(connection: SqlConnection): Promise<void> {
  const [result] = await connection.query<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') {
    throw new BackupError('damaged', `integrity_check returned ${result?.integrity_check}`);
  }
  const orphans = await connection.query('SELECT 1 FROM pragma_foreign_key_check LIMIT 1');
  if (orphans.length > 0) throw new BackupError('damaged', 'foreign_key_check returned a row');
}

/** Rejects unless `connection` is a whole Decimark database of a known version. Writes nothing. */
export async function validateFile(
  driver: SqlDriver,
  connection: SqlConnection,
  sizeBytes: number,
): Promise<void> {
  const version = await validateHeader(connection, sizeBytes);
  if ((await describeSchema(connection)) !== (await describeExpectedSchema(driver, version))) {
    throw new BackupError('damaged', `the schema differs from that of user_version ${version}`);
  }
  await validateIntegrity(connection);
}
