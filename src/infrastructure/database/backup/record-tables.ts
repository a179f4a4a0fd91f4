import type { ZodType } from 'zod';

import { BackupError, type RecordType } from '@/application/ports/backup';
import { OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import { protectorCheckSchema } from '@/domain/protector/protector-check';
import { EVENT_TYPES } from '@/domain/session/session-event';
import { selectAssessment } from '@/infrastructure/database/assessment-repository';
import { parseSessionRow } from '@/infrastructure/database/session-row';
import type { SqlConnection } from '@/infrastructure/database/sql-driver';
import type { SqlRow } from '@/infrastructure/database/sql-helpers';

type ChildTable = {
  name: string;
  parentColumn: string;
  /** For a table that `validateRecord` does not cover. */
  rowSchema?: ZodType;
};

export type RecordTable = {
  /** Also the table's name. Its primary key is `id`. */
  name: RecordType;
  /** Tables whose rows are part of one record and are restored with it. */
  childTables: ChildTable[];
  /** Rejects unless the app can read `row` and its children. */
  validateRecord: (row: SqlRow, connection: SqlConnection) => unknown;
};

/** Checks samples and events inside SQLite, because a backup can hold millions of them. */
async function validateSession(row: SqlRow, connection: SqlConnection): Promise<void> {
  const { id, durationSec } = parseSessionRow(row);
  const invalidRows = await connection.query(
    `SELECT 1 FROM samples WHERE sessionId = ?1
       AND (t < 0 OR t >= ?2 OR json_array_length(bandLevelsDb) <> ?3)
     UNION ALL
     SELECT 1 FROM events WHERE sessionId = ?1 AND type NOT IN (SELECT value FROM json_each(?4))
     LIMIT 1`,
    [id, durationSec, OCTAVE_BANDS_HZ.length, JSON.stringify(EVENT_TYPES)],
  );
  if (invalidRows.length > 0) {
    throw new BackupError('damaged', `session ${id} has an invalid sample or event`);
  }
}

/** A table follows the tables that it references. */
export const RECORD_TABLES: readonly RecordTable[] = [
  {
    name: 'sessions',
    childTables: [
      { name: 'samples', parentColumn: 'sessionId' },
      { name: 'events', parentColumn: 'sessionId' },
      { name: 'protectorChecks', parentColumn: 'sessionId', rowSchema: protectorCheckSchema },
    ],
    validateRecord: validateSession,
  },
  {
    name: 'assessments',
    childTables: [
      { name: 'assessmentTasks', parentColumn: 'assessmentId' },
      { name: 'protectorChecks', parentColumn: 'assessmentId', rowSchema: protectorCheckSchema },
    ],
    validateRecord: (row, connection) => selectAssessment(connection, String(row.id)),
  },
];
