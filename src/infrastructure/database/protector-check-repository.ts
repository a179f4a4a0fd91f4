import type { ProtectorCheckRepository } from '@/application/ports/storage';
import { protectorCheckSchema } from '@/domain/protector/protector-check';

import type { Database } from './database';
import { upsertRows } from './sql-helpers';

const OWNER_COLUMNS = { session: 'sessionId', assessment: 'assessmentId' } as const;

export function createProtectorCheckRepository(database: Database): ProtectorCheckRepository {
  return {
    async findCheck(owner) {
      const [check] = await database.queryParsed(
        `SELECT * FROM protectorChecks WHERE ${OWNER_COLUMNS[owner.type]} = ?`,
        [owner.id],
        (row) => protectorCheckSchema.parse(row),
      );
      return check ?? null;
    },

    saveCheck: (owner, check) =>
      database.runTransaction((connection) =>
        upsertRows(connection, 'protectorChecks', [
          { ...check, [OWNER_COLUMNS[owner.type]]: owner.id },
        ]),
      ),

    deleteCheck: (owner) =>
      database.runTransaction(async (connection) => {
        await connection.query(
          `DELETE FROM protectorChecks WHERE ${OWNER_COLUMNS[owner.type]} = ?`,
          [owner.id],
        );
      }),
  };
}
