import { closeSync, openSync, writeSync } from 'node:fs';

import sqlite from 'node-sqlite3-wasm';

import { requireValue } from './require-value';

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
    tables.map(({ name }) => [
      String(name),
      queryFile(filePath, `SELECT * FROM ${name} ORDER BY 1, 2`),
    ]),
  );
}

/** Overwrites the first page of a table or index, which SQLite notices only when it reads it. */
export function corruptRootPage(filePath: string, objectName: string): void {
  const [row] = queryFile(
    filePath,
    `SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = '${objectName}'`,
  );
  const pageSizeBytes = Number(requireValue(row).page_size);
  const offsetBytes = (Number(requireValue(row).rootpage) - 1) * pageSizeBytes;
  const descriptor = openSync(filePath, 'r+');
  writeSync(descriptor, Buffer.alloc(pageSizeBytes, 0xff), 0, pageSizeBytes, offsetBytes);
  closeSync(descriptor);
}
