import path from 'node:path';
import sqlite from 'node-sqlite3-wasm';

import {
  MEMORY_FILE_NAME,
  type SqlDriver,
  type SqlValue,
} from '@/infrastructure/database/sql-driver';

/** Real SQLite for Node, on files in `directory`. Without one, every database is in memory. */
export function createNodeSqlDriver(directory?: string): SqlDriver {
  return {
    async openConnection(fileName) {
      const isInMemory = directory === undefined || fileName === MEMORY_FILE_NAME;
      const database = new sqlite.Database(
        isInMemory ? MEMORY_FILE_NAME : path.join(directory, fileName),
      );
      // This build enables foreign keys by default; expo-sqlite does not.
      database.exec('PRAGMA foreign_keys = OFF');
      return {
        execute: async (sql) => database.exec(sql),
        query: async <Row>(sql: string, parameters?: SqlValue[]) =>
          database.all(sql, parameters) as Row[],
        close: async () => database.close(),
      };
    },
  };
}
