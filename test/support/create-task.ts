import type { RecordedSource, Task } from '@/domain/assessment/assessment';
import { type ExposurePeriod, sumDurationsSec } from '@/domain/exposure/dose';

export function createTypedTask(levelDb: number, durationMin: number): Task {
  const name = `${levelDb} dB`;
  return { id: name, name, durationSec: durationMin * 60, source: { type: 'typed', levelDb } };
}

/** Every summary level is the highest level of `histogram`, unless `overrides` sets it. */
export function createRecordedTask(
  histogram: ExposurePeriod[],
  durationMin: number,
  overrides: Partial<RecordedSource> = {},
): Task {
  const maxDb = Math.max(...histogram.map((period) => period.levelDb));
  const source: RecordedSource = {
    type: 'recorded',
    sessionId: 'session',
    sessionName: 'Grinding bay',
    startedAt: '2027-01-08T09:15:00.000Z',
    utcOffsetMin: 0,
    calibratedAt: null,
    calibrationOffsetDb: 0,
    durationSec: sumDurationsSec(histogram),
    leqDb: maxDb,
    lceqDb: maxDb,
    maxDb,
    peakDb: maxDb,
    lcPeakDb: maxDb,
    overloadSec: 0,
    histogram,
    ...overrides,
  };
  return { id: 'recorded', name: 'Recorded', durationSec: durationMin * 60, source };
}
