import type { SqlConnection, SqlValue } from './sql-driver';
import { toStorageError } from './to-storage-error';

export type Database = ReturnType<typeof createDatabase>;

type ConnectionTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Commits when `task` resolves and rolls back when it rejects. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: ConnectionTask<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * Runs tasks one at a time, because a statement on a connection joins any open transaction.
 * Every rejection is a StorageError.
 */
export function createDatabase(connection: SqlConnection) {
  let queueTail: Promise<unknown> = Promise.resolve();

  function runTask<Result>(task: ConnectionTask<Result>): Promise<Result> {
    const result = queueTail
      .then(() => task(connection))
      .catch((error: unknown) => {
        throw toStorageError(error);
      });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runTask,
    runTransaction: <Result>(task: ConnectionTask<Result>) =>
      runTask(() => runInTransaction(connection, task)),
    query: <Row>(sql: string, parameters?: SqlValue[]) =>
      runTask(() => connection.query<Row>(sql, parameters)),
    /** Like `query`; an exception in `parseRow` is also reported as a StorageError. */
    queryParsed: <Row, Item>(sql: string, parameters: SqlValue[], parseRow: (row: Row) => Item) =>
      runTask(async () => (await connection.query<Row>(sql, parameters)).map(parseRow)),
    close: () => runTask(() => connection.close()),
  };
}
