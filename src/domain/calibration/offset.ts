import { roundDb } from '@/domain/acoustics/decibels';
import { isInRange } from '@/domain/input/decimal';

import { OFFSET_RANGE_DB } from './calibration';
import type { LevelAverage } from './level-average';

export const OFFSET_STEP_DB = 0.1;

export type DerivedOffset =
  { status: 'valid' | 'outOfRange'; offsetDb: number } | { status: 'incomplete' | 'overloaded' };

/** offset = reference − uncorrected. A clipped or missing `average` gives no offset. */
export function deriveOffset(referenceDb: number, average: LevelAverage | null): DerivedOffset {
  if (average === null) return { status: 'incomplete' };
  if (average.steadiness === 'overloaded') return { status: 'overloaded' };
  const offsetDb = roundDb(referenceDb - average.levelDb);
  return { status: isInRange(offsetDb, OFFSET_RANGE_DB) ? 'valid' : 'outOfRange', offsetDb };
}

/** Moves `offsetDb` by `stepCount` steps and keeps it within OFFSET_RANGE_DB. */
export function stepOffset(offsetDb: number, stepCount: number): number {
  const steppedDb = roundDb(offsetDb + stepCount * OFFSET_STEP_DB);
  return Math.min(Math.max(steppedDb, OFFSET_RANGE_DB.min), OFFSET_RANGE_DB.max);
}
