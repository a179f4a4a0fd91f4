import type { SessionFilter, SessionRepository } from '@/application/ports/storage';
import { splitSearchTerms } from '@/domain/input/text';

import type { Database } from './database';
import { toSampleRow } from './sample-repository';
import { parseOpenSessionRow, parseSessionRow, toSessionRow } from './session-row';
import { getPageParameters, upsertRows } from './sql-helpers';

/** Bounds the cost of suggestions, however long the history is. */
const RECENT_SESSION_COUNT = 200;

function createFilterClause({ search = '', status }: SessionFilter) {
  // Unlike LIKE, instr has no wildcards, so "%" and "_" are ordinary text.
  const parameters = splitSearchTerms(search);
  const conditions = ["status = 'completed'", ...parameters.map(() => 'instr(searchText, ?) > 0')];
  if (status !== undefined) {
    conditions.push("iif(isInconclusive, 'inconclusive', verdict) = ?");
    parameters.push(status);
  }
  return { sql: conditions.join(' AND '), parameters };
}

export function createSessionRepository(database: Database): SessionRepository {
  return {
    saveChanges: ({ session, samples = [], events = [], sessionId }) =>
      database.runTransaction(async (connection) => {
        if (session) await upsertRows(connection, 'sessions', [toSessionRow(session)]);
        await upsertRows(
          connection,
          'samples',
          samples.map((sample) => toSampleRow(sessionId, sample)),
        );
        await upsertRows(connection, 'events', events);
      }),

    deleteSession: (sessionId) =>
      database.runTransaction(async (connection) => {
        await connection.query('DELETE FROM sessions WHERE id = ?', [sessionId]);
      }),

    async findSession(sessionId) {
      const [session] = await database.queryParsed(
        "SELECT * FROM sessions WHERE id = ? AND status = 'completed'",
        [sessionId],
        parseSessionRow,
      );
      return session ?? null;
    },

    listSessions(filter, page) {
      const clause = createFilterClause(filter);
      return database.queryParsed(
        `SELECT * FROM sessions WHERE ${clause.sql} ORDER BY startedAt DESC, id DESC LIMIT ? OFFSET ?`,
        [...clause.parameters, ...getPageParameters(page)],
        parseSessionRow,
      );
    },

    listOpenSessions: () =>
      database.queryParsed(
        "SELECT * FROM sessions WHERE status IN ('recording', 'paused')",
        [],
        parseOpenSessionRow,
      ),

    async listRecentValues(field, limit) {
      const rows = await database.query<{ value: string }>(
        `SELECT value FROM (
           SELECT ${field} AS value, startedAt FROM sessions
           WHERE status = 'completed' ORDER BY startedAt DESC LIMIT ?
         ) WHERE value IS NOT NULL GROUP BY value ORDER BY max(startedAt) DESC LIMIT ?`,
        [RECENT_SESSION_COUNT, limit],
      );
      return rows.map((row) => row.value);
    },
  };
}
