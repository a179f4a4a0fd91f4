import { roundDb } from '@/domain/acoustics/decibels';
import {
  getBandLevelDb,
  OCTAVE_BANDS_HZ,
  type OctaveBandHz,
} from '@/domain/acoustics/octave-bands';

type BandChange = {
  bandHz: OctaveBandHz;
  /** After minus before: negative when the band became quieter. */
  changeDb: number;
  direction: 'lower' | 'higher' | 'noClearDifference';
};

export const MIN_CLEAR_CHANGE_DB = 3;

export function classifyChange(changeDb: number): BandChange['direction'] {
  if (Math.abs(changeDb) < MIN_CLEAR_CHANGE_DB) return 'noClearDifference';
  return changeDb < 0 ? 'lower' : 'higher';
}

export function calculateBandChanges(
  beforeLevelsDb: readonly number[],
  afterLevelsDb: readonly number[],
): BandChange[] {
  return OCTAVE_BANDS_HZ.map((bandHz) => {
    const beforeDb = roundDb(getBandLevelDb(beforeLevelsDb, bandHz));
    const afterDb = roundDb(getBandLevelDb(afterLevelsDb, bandHz));
    const changeDb = roundDb(afterDb - beforeDb);
    return { bandHz, changeDb, direction: classifyChange(changeDb) };
  });
}
