export const MEMORY_FILE_NAME = ':memory:';

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one or more statements that have no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

/** The directory that holds the database files. */
export type DatabaseDirectory = {
  /** The form that ATTACH takes: a path, not a URI. */
  getPath: (fileName: string) => string;
  getSizeBytes: (fileName: string) => number;
  listFileNames: () => string[];
  /** Copies the file at `sourceUri` into the directory. */
  importFile: (sourceUri: string, fileName: string) => Promise<void>;
  renameFile: (fileName: string, newFileName: string) => void;
  deleteFile: (fileName: string) => Promise<void>;
};

/** The only part of the storage layer that depends on a particular SQLite binding. */
export type SqlDriver = {
  /** `fileName` is a name in `directory`, or MEMORY_FILE_NAME. */
  openConnection: (fileName: string) => Promise<SqlConnection>;
  directory: DatabaseDirectory;
};
