import type { ProgressListener, RecordCounts } from '@/application/ports/backup';
import type { SqlConnection } from '@/infrastructure/database/sql-driver';

import { RECORD_TABLES, type RecordTable } from './record-tables';

/** Bounds memory use and sets the step of the progress bar. */
const RECORDS_PER_BATCH = 10;

type SchemaName = 'main' | 'backup';

export async function countRecords(
  connection: SqlConnection,
  schemaName: SchemaName,
): Promise<RecordCounts> {
  const columns = RECORD_TABLES.map(
    ({ name }) => `(SELECT count(*) FROM ${schemaName}.${name}) AS ${name}`,
  );
  const [counts] = await connection.query<RecordCounts>(`SELECT ${columns.join(', ')}`);
  if (counts === undefined) throw new Error('SELECT without FROM must return one row');
  return counts;
}

/** Calls `visitBatch` with a JSON array of ids until it has passed every record in `schemaName`. */
export async function visitRecordBatches(
  connection: SqlConnection,
  schemaName: SchemaName,
  onProgress: ProgressListener,
  visitBatch: (table: RecordTable, idsJson: string) => Promise<void>,
): Promise<void> {
  const counts = await countRecords(connection, schemaName);
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  let visitedCount = 0;

  for (const table of RECORD_TABLES) {
    let lastId = '';
    for (let offset = 0; offset < counts[table.name]; offset += RECORDS_PER_BATCH) {
      const rows = await connection.query<{ id: string }>(
        `SELECT id FROM ${schemaName}.${table.name} WHERE id > ? ORDER BY id LIMIT ?`,
        [lastId, RECORDS_PER_BATCH],
      );
      const ids = rows.map((row) => row.id);
      await visitBatch(table, JSON.stringify(ids));
      lastId = ids.at(-1) ?? lastId;
      visitedCount += ids.length;
      onProgress(visitedCount / totalCount);
    }
  }
}
