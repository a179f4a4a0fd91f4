import { closeSync, openSync, writeSync } from 'node:fs';
import sqlite from 'node-sqlite3-wasm';

/** Runs one statement on the database file at `filePath`, and returns its rows. */
export function queryFile(filePath: string, sql: string) {
  const database = new sqlite.Database(filePath);
  try {
    database.exec('PRAGMA foreign_keys = OFF');
    return database.all(sql);
  } finally {
    database.close();
  }
}

/** Maps each table's name to its rows, in the order of its first two columns. */
export function readTables(filePath: string) {
  const tables = queryFile(filePath, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    tables.map(({ name }) => [name, queryFile(filePath, `SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}

/** Overwrites the first page of a table or index, which SQLite notices only when it reads it. */
export function corruptRootPage(filePath: string, objectName: string): void {
  const [{ rootpage, page_size }] = queryFile(
    filePath,
    `SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = '${objectName}'`,
  );
  const descriptor = openSync(filePath, 'r+');
  writeSync(descriptor, Buffer.alloc(page_size, 0xff), 0, page_size, (rootpage - 1) * page_size);
  closeSync(descriptor);
}
