import type { SampleRepository } from '@/application/ports/storage';
import type { Sample } from '@/domain/session/sample';

import type { Database } from './database';
import { fromJsonColumn, getPageParameters, type SqlRow, toJsonColumn } from './sql-helpers';

type SampleRow = Omit<Sample, 'isOverloaded' | 'bandLevelsDb'> & {
  isOverloaded: number;
  bandLevelsDb: string | null;
};

export function toSampleRow(sessionId: string, sample: Sample): SqlRow {
  return {
    ...sample,
    sessionId,
    isOverloaded: Number(sample.isOverloaded),
    bandLevelsDb: toJsonColumn(sample.bandLevelsDb),
  };
}

function parseSampleRow(row: SampleRow): Sample {
  return {
    ...row,
    isOverloaded: row.isOverloaded === 1,
    bandLevelsDb: fromJsonColumn(row.bandLevelsDb),
  };
}

export function createSampleRepository(database: Database): SampleRepository {
  return {
    listSamples(sessionId, page) {
      // `t` counts from 0 without gaps, so it serves as the offset and the primary key seeks to it.
      return database.queryParsed(
        `SELECT t, laeq1s, lceq1s, peak, lcPeak, isOverloaded, bandLevelsDb FROM samples
         WHERE sessionId = ?1 AND t >= ?3 ORDER BY t LIMIT ?2`,
        [sessionId, ...getPageParameters(page)],
        parseSampleRow,
      );
    },

    getTimeline(session, maxPointCount) {
      const pointDurationSec = Math.ceil(session.durationSec / maxPointCount);
      return database.query(
        `SELECT min(t) AS startT, max(t) + 1 AS endT, min(laeq1s) AS minDb, max(laeq1s) AS maxDb
         FROM samples WHERE sessionId = ? GROUP BY t / CAST(? AS INTEGER) ORDER BY startT`,
        [session.id, pointDurationSec],
      );
    },

    getLevelHistogram: (sessionId) =>
      database.query(
        `SELECT laeq1s AS levelDb, count(*) AS durationSec FROM samples
         WHERE sessionId = ? GROUP BY laeq1s`,
        [sessionId],
      ),
  };
}
