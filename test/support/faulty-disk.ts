import { MEMORY_FILE_NAME, type SqlConnection } from '@/infrastructure/database/sql-driver';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';
import { createNodeSqlDriver } from '@dev/fakes/node-sql-driver';

type DiskFault = {
  /** The statement of each transaction that fails. COMMIT fails if there are fewer. */
  statementIndex: number;
  /** The state in which the failure leaves the transaction. */
  outcome: 'open' | 'rolledBack' | 'applied';
};

export type FaultyDisk = Awaited<ReturnType<typeof createFaultyDisk>>;

/**
 * One SQLite database that outlives the applications that use it. Any statement of a write can be
 * made to fail, and a crash can be set to happen before any statement.
 */
export async function createFaultyDisk() {
  const nodeDriver = createNodeSqlDriver();
  const connection = await nodeDriver.openConnection(MEMORY_FILE_NAME);
  let generation = 0;
  let fault: DiskFault | null = null;
  let statementIndex = 0;
  let isInWrite = false;
  let statementsUntilCrash = Infinity;

  async function runStatement<Result>(
    ownGeneration: number,
    sql: string,
    run: () => Promise<Result>,
  ): Promise<Result> {
    if (ownGeneration === generation && statementsUntilCrash-- <= 0) generation += 1;
    if (ownGeneration !== generation) return new Promise(() => undefined);
    if (sql.startsWith('BEGIN')) [isInWrite, statementIndex] = [true, 0];
    if (sql === 'ROLLBACK') isInWrite = false;
    if (fault && isInWrite && (statementIndex++ === fault.statementIndex || sql === 'COMMIT')) {
      isInWrite = false;
      // SQLite rolls back by itself after some errors, and may report one after a durable commit.
      if (fault.outcome === 'rolledBack') await connection.execute('ROLLBACK').catch(() => null);
      if (fault.outcome === 'applied' && sql === 'COMMIT') await run();
      throw new Error('disk I/O error');
    }
    if (sql === 'COMMIT') isInWrite = false;
    return run();
  }

  async function openConnection(fileName: string): Promise<SqlConnection> {
    if (fileName === MEMORY_FILE_NAME) return nodeDriver.openConnection(fileName);
    const ownGeneration = generation;
    return {
      execute: (sql) => runStatement(ownGeneration, sql, () => connection.execute(sql)),
      query: (sql, values) => runStatement(ownGeneration, sql, () => connection.query(sql, values)),
      close: async () => undefined,
    };
  }

  return {
    connection,
    storageProvider: createStorageProvider({ ...nodeDriver, openConnection }),
    setFault(newFault: DiskFault | null) {
      fault = newFault;
    },
    /** Lets `statementCount` more statements run, then abandons the open transaction. */
    async crash(statementCount: number) {
      statementsUntilCrash = statementCount;
      await waitForIdle();
      generation += 1;
      statementsUntilCrash = Infinity;
      isInWrite = false;
      await connection.execute('ROLLBACK').catch(() => null);
    },
  };
}

/** The driver is synchronous, so all pending database work ends before the next macrotask. */
export function waitForIdle() {
  return new Promise((resolve) => setImmediate(resolve));
}
