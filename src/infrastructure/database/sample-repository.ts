import type { SampleRepository } from '@/application/ports/storage';
import type { Sample } from '@/domain/session/sample';
import { MAX_SESSION_DURATION_SEC } from '@/domain/session/session';

import type { Database } from './database';
import { fromJsonColumn, type SqlRow, toJsonColumn } from './sql-helpers';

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
      // `t` counts from 0, so a page is a range of it and the primary key seeks to the offset.
      const { offset, limit } = page ?? { offset: 0, limit: MAX_SESSION_DURATION_SEC };
      return database.queryParsed(
        `SELECT t, laeq1s, lceq1s, peak, lcPeak, isOverloaded, bandLevelsDb FROM samples
         WHERE sessionId = ? AND t >= ? AND t < ? ORDER BY t`,
        [sessionId, offset, offset + limit],
        parseSampleRow,
      );
    },

    getTimeline(session, maxPointCount) {
      const pointDurationSec = Math.ceil(session.durationSec / maxPointCount);
      // One primary key range per point. GROUP BY would sort every sample and take twice as long.
      return database.query(
        `WITH RECURSIVE starts (startT) AS (
           SELECT 0 UNION ALL SELECT startT + ?2 FROM starts WHERE startT + ?2 < ?3
         ), points AS MATERIALIZED (
           SELECT startT, min(startT + ?2, ?3) AS endT, (
             SELECT max(laeq1s) FROM samples
             WHERE sessionId = ?1 AND t >= startT AND t < startT + ?2
           ) AS maxDb FROM starts
         )
         SELECT * FROM points WHERE maxDb IS NOT NULL ORDER BY startT`,
        [session.id, pointDurationSec, session.durationSec],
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
