import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import sqlite from 'node-sqlite3-wasm';

import {
  type DatabaseDirectory,
  MEMORY_FILE_NAME,
  type SqlDriver,
  type SqlValue,
} from '@/infrastructure/database/sql-driver';

function createDatabaseDirectory(directory?: string): DatabaseDirectory {
  function getPath(fileName: string): string {
    if (directory === undefined) throw new Error(`directory is required to access ${fileName}`);
    return path.join(directory, fileName);
  }

  return {
    getPath,
    getSizeBytes: (fileName) => fs.statSync(getPath(fileName)).size,
    listFileNames: () => (directory === undefined ? [] : fs.readdirSync(directory)),
    importFile: async (sourceUri, fileName) =>
      fs.copyFileSync(fileURLToPath(sourceUri), getPath(fileName), fs.constants.COPYFILE_EXCL),
    renameFile: (fileName, newFileName) => fs.renameSync(getPath(fileName), getPath(newFileName)),
    deleteFile: async (fileName) => fs.rmSync(getPath(fileName), { recursive: true }),
  };
}

/** Real SQLite for Node, on files in `directory`. Without one, every database is in memory. */
export function createNodeSqlDriver(directory?: string): SqlDriver {
  return {
    directory: createDatabaseDirectory(directory),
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
