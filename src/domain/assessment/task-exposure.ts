import { convertDbToEnergy } from '@/domain/acoustics/decibels';
import {
  calculateDosePct,
  CRITERION_DURATION_SEC,
  type ExposurePeriod,
} from '@/domain/exposure/dose';
import { isTooShortForTwa } from '@/domain/exposure/shift-exposure';
import type { Standard } from '@/domain/exposure/standard';
import { decideVerdict, type ExposureLevels } from '@/domain/exposure/verdict';

import type { Task } from './assessment';

/** HSE L108 assigns 100 exposure points to 8 h at this level. */
const POINTS_REFERENCE_DB = 85;

export type TaskExposure = Omit<ExposureLevels, 'twaDb'> & {
  task: Task;
  /** The task's daily duration, distributed over its levels. */
  periods: ExposurePeriod[];
  leqDb: number;
  dosePct: number;
  exposurePoints: number;
  /** A peak or a one-second level is over a ceiling, which no duration permits. */
  isOverCeiling: boolean;
  isOverloaded: boolean;
  isTooShort: boolean;
};

/** Points = 100 · (T / 8 h) · 10^((L − 85) / 10), summed over `periods`. */
function calculateExposurePoints(periods: readonly ExposurePeriod[]): number {
  return periods.reduce(
    (sum, { levelDb, durationSec }) =>
      sum +
      100 *
        (durationSec / CRITERION_DURATION_SEC) *
        convertDbToEnergy(levelDb - POINTS_REFERENCE_DB),
    0,
  );
}

function getTaskLevels({ source, durationSec }: Task) {
  if (source.type === 'typed') {
    // No maximum or peak is below the mean, so a typed level is a lower bound for each of them.
    const { levelDb } = source;
    const levels = { leqDb: levelDb, maxDb: levelDb, peakDb: levelDb, lcPeakDb: levelDb };
    const periods = [{ levelDb, durationSec }];
    return { ...levels, periods, isOverloaded: false, isTooShort: false };
  }
  const { leqDb, maxDb, peakDb, lcPeakDb } = source;
  return {
    leqDb,
    maxDb,
    peakDb,
    lcPeakDb,
    periods: source.histogram.map((period) => ({
      levelDb: period.levelDb,
      durationSec: (period.durationSec * durationSec) / source.durationSec,
    })),
    isOverloaded: source.overloadSec > 0,
    isTooShort: isTooShortForTwa(source.durationSec),
  };
}

/**
 * Always applies the published threshold. The `actionLevel` setting would omit long tasks just
 * under the action level, which are what a daily sum exists to count.
 */
export function assessTask(task: Task, standard: Standard): TaskExposure {
  const levels = getTaskLevels(task);
  return {
    ...levels,
    task,
    dosePct: calculateDosePct(levels.periods, standard, standard.thresholdDb),
    exposurePoints: calculateExposurePoints(levels.periods),
    isOverCeiling: decideVerdict({ ...levels, twaDb: null }, standard) === 'overLimit',
  };
}
