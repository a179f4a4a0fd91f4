import { roundDb } from '@/domain/acoustics/decibels';
import {
  getBandLevelDb,
  OCTAVE_BANDS_HZ,
  type OctaveBandHz,
} from '@/domain/acoustics/octave-bands';

import { RATING_CURVES } from './rating-curves';
import type { RoomRatingScale, RoomTarget } from './room-target';

export type RoomRating = {
  scale: RoomRatingScale;
  /** Rounded up. Outside the published curves it is the nearest one, as in "Above NC 70". */
  value: number;
  governingBandHz: OctaveBandHz;
  range: 'below' | 'within' | 'above';
};

export type TargetComparison =
  | { status: 'meets' }
  /** `excessDb` is the largest excess of any band, rounded up to 0.1 dB, so it is never 0. */
  | { status: 'exceeds'; excessDb: number; bandHz: OctaveBandHz };

/** Keeps floating-point error from lifting a level that lies exactly on a curve above it. */
const EPSILON = 1e-9;

/** Scores each band's level, as displayed (0.1 dB). The lowest band wins a tie. */
function findHighestBand(
  bandLevelsDb: readonly number[],
  calculateScore: (levelDb: number, bandHz: OctaveBandHz) => number,
): { bandHz: OctaveBandHz; score: number } {
  return OCTAVE_BANDS_HZ.map((bandHz) => ({
    bandHz,
    score: calculateScore(roundDb(getBandLevelDb(bandLevelsDb, bandHz)), bandHz),
  })).reduce((highest, band) => (band.score > highest.score + EPSILON ? band : highest));
}

/** Tangency method: the lowest whole-numbered curve that no band exceeds. */
export function calculateRoomRating(
  scale: RoomRatingScale,
  bandLevelsDb: readonly number[],
): RoomRating {
  const { minValue, maxValue, calculateValue } = RATING_CURVES[scale];
  const { bandHz: governingBandHz, score } = findHighestBand(bandLevelsDb, calculateValue);
  if (score < minValue - EPSILON) {
    return { scale, value: minValue, governingBandHz, range: 'below' };
  }
  if (score > maxValue + EPSILON) {
    return { scale, value: maxValue, governingBandHz, range: 'above' };
  }
  const value = Math.max(minValue, Math.ceil(score - EPSILON));
  return { scale, value, governingBandHz, range: 'within' };
}

export function compareWithTarget(
  target: RoomTarget,
  bandLevelsDb: readonly number[],
): TargetComparison {
  const { calculateLevelDb } = RATING_CURVES[target.scale];
  const { bandHz, score: excessDb } = findHighestBand(
    bandLevelsDb,
    (levelDb, band) => levelDb - calculateLevelDb(target.value, band),
  );
  if (excessDb <= EPSILON) return { status: 'meets' };
  return { status: 'exceeds', excessDb: Math.ceil((excessDb - EPSILON) * 10) / 10, bandHz };
}
