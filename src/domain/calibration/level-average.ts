import { calculateLeqDb, roundDb } from '@/domain/acoustics/decibels';
import type { Sample } from '@/domain/session/sample';

export const AVERAGE_DURATION_SEC = 5;
/** Two meters that average different moments of a wider swing disagree by more than 1 dB. */
const MAX_STEADY_SPREAD_DB = 2;

export type LevelAverage = {
  levelDb: number;
  /** The highest minus the lowest second. */
  spreadDb: number;
  steadiness: 'steady' | 'unsteady' | 'overloaded';
};

/** The energy mean of the last AVERAGE_DURATION_SEC samples, or null while there are fewer. */
export function calculateLevelAverage(
  samples: readonly Pick<Sample, 'laeq1s' | 'isOverloaded'>[],
): LevelAverage | null {
  if (samples.length < AVERAGE_DURATION_SEC) return null;

  const lastSamples = samples.slice(-AVERAGE_DURATION_SEC);
  const levelsDb = lastSamples.map((sample) => sample.laeq1s);
  const levelDb = roundDb(calculateLeqDb(levelsDb));
  const spreadDb = roundDb(Math.max(...levelsDb) - Math.min(...levelsDb));
  if (lastSamples.some((sample) => sample.isOverloaded)) {
    return { levelDb, spreadDb, steadiness: 'overloaded' };
  }
  return { levelDb, spreadDb, steadiness: spreadDb > MAX_STEADY_SPREAD_DB ? 'unsteady' : 'steady' };
}
