import type { EventRepository } from '@/application/ports/storage';
import type { EventType } from '@/domain/session/session-event';

import type { Database } from './database';
import { createPlaceholders, getPageParameters } from './sql-helpers';

export function createEventRepository(database: Database): EventRepository {
  return {
    listEvents: (sessionId, types, page) =>
      database.query(
        `SELECT * FROM events WHERE sessionId = ? AND type IN (${createPlaceholders(types.length)})
         ORDER BY startT, type, rowid LIMIT ? OFFSET ?`,
        [sessionId, ...types, ...getPageParameters(page)],
      ),

    listSevereEvents: (sessionId, types, limit) =>
      database.query(
        `SELECT * FROM events WHERE sessionId = ? AND type IN (${createPlaceholders(types.length)})
         ORDER BY levelDb DESC, endT - startT DESC, startT LIMIT ?`,
        [sessionId, ...types, limit],
      ),

    async countEvents(sessionId) {
      const rows = await database.query<{ type: EventType; eventCount: number }>(
        'SELECT type, count(*) AS eventCount FROM events WHERE sessionId = ? GROUP BY type',
        [sessionId],
      );
      return Object.fromEntries(rows.map((row) => [row.type, row.eventCount]));
    },
  };
}
