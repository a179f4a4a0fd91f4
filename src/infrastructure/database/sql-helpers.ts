import type { Page } from '@/application/ports/storage';

import type { SqlConnection, SqlValue } from './sql-driver';

export type SqlRow = Record<string, SqlValue>;

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Parameters for `LIMIT ? OFFSET ?`. SQLite treats a negative limit as none. */
export function getPageParameters(page: Page = { limit: -1, offset: 0 }): SqlValue[] {
  return [page.limit, page.offset];
}

export function toJsonColumn(value: unknown): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function fromJsonColumn<Value>(column: SqlValue | undefined): Value | null {
  return typeof column === 'string' ? JSON.parse(column) : null;
}

/**
 * Inserts `rows`, whose keys are column names, and updates those that exist, so that repeating a
 * write is harmless. INSERT OR REPLACE would delete the old row and cascade to its children.
 */
export async function upsertRows(
  connection: SqlConnection,
  tableName: string,
  rows: readonly SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  const rowPlaceholders = `(${createPlaceholders(columns.length)})`;

  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(rowIndex, rowIndex + ROWS_PER_STATEMENT);
    await connection.query(
      `INSERT INTO ${tableName} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
