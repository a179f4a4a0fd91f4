import { calculateLeqDb, roundDb } from '@/domain/acoustics/decibels';
import { OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import type { Reading } from '@/domain/acoustics/reading';

import type { Sample } from './sample';
import type { SessionHeader } from './session';

export function isFiniteReading(reading: Reading): boolean {
  const { aWeightedDbfs, cWeightedDbfs, cPeakDbfs, bandLevelsDbfs } = reading;
  return [aWeightedDbfs, cWeightedDbfs, cPeakDbfs, ...(bandLevelsDbfs ?? [])].every(
    Number.isFinite,
  );
}

/** Converts dBFS to dB SPL when added to a level. */
export function getCorrectionDb(
  header: Pick<SessionHeader, 'deviceReferenceDb' | 'calibrationOffsetDb'>,
): number {
  return header.deviceReferenceDb + header.calibrationOffsetDb;
}

/** Combines consecutive readings into one sample. `correctionDb` is from `getCorrectionDb`. */
export function createSample(
  t: number,
  readings: readonly Reading[],
  correctionDb: number,
): Sample {
  const getMeanDb = (levelsDbfs: number[]) => roundDb(calculateLeqDb(levelsDbfs) + correctionDb);
  const getMaxDb = (levelsDbfs: number[]) => roundDb(Math.max(...levelsDbfs) + correctionDb);
  const aWeightedLevelsDbfs = readings.map((reading) => reading.aWeightedDbfs);
  const hasOctaveBands = readings.every((reading) => reading.bandLevelsDbfs !== null);

  return {
    t,
    laeq1s: getMeanDb(aWeightedLevelsDbfs),
    lceq1s: getMeanDb(readings.map((reading) => reading.cWeightedDbfs)),
    peak: getMaxDb(aWeightedLevelsDbfs),
    lcPeak: getMaxDb(readings.map((reading) => reading.cPeakDbfs)),
    isOverloaded: readings.some((reading) => reading.isOverloaded),
    bandLevelsDb: hasOctaveBands
      ? OCTAVE_BANDS_HZ.map((_, bandIndex) =>
          getMeanDb(readings.flatMap((reading) => reading.bandLevelsDbfs?.[bandIndex] ?? [])),
        )
      : null,
  };
}
