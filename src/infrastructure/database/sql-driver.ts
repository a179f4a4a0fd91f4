export const MEMORY_FILE_NAME = ':memory:';

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements that have no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

/** The only part of the storage layer that depends on a particular SQLite binding. */
export type SqlDriver = {
  /** `fileName` is a name in the driver's database directory, or MEMORY_FILE_NAME. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
};
