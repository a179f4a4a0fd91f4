import { OCTAVE_BANDS_HZ, type OctaveBandHz } from '@/domain/acoustics/octave-bands';

import type { RoomRatingScale, RoomTarget } from './room-target';

type RatingCurves = {
  /** The lowest and highest published curves. */
  minValue: number;
  maxValue: number;
  calculateLevelDb: (value: number, bandHz: OctaveBandHz) => number;
  /** Inverse of `calculateLevelDb`: the unrounded curve that passes through `levelDb`. */
  calculateValue: (levelDb: number, bandHz: OctaveBandHz) => number;
};

const NC_VALUES = [15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70];

/** ANSI/ASA S12.2-2019: level in dB per entry of NC_VALUES. */
const NC_LEVELS_DB: Record<OctaveBandHz, number[]> = {
  63: [47, 50, 54, 57, 60, 64, 67, 71, 74, 77, 80, 84],
  125: [36, 40, 44, 48, 52, 56, 60, 64, 67, 71, 75, 79],
  250: [28, 33, 37, 41, 45, 50, 54, 58, 62, 66, 71, 75],
  500: [22, 26, 31, 35, 40, 44, 49, 54, 58, 63, 68, 72],
  1000: [18, 22, 27, 32, 36, 41, 46, 51, 56, 60, 65, 71],
  2000: [14, 20, 24, 29, 34, 39, 44, 49, 54, 59, 64, 70],
  4000: [12, 17, 22, 28, 33, 38, 43, 48, 53, 58, 63, 68],
  8000: [11, 16, 22, 27, 32, 37, 42, 47, 52, 57, 62, 68],
};

/** ISO/R 1996:1971: level = interceptDb + slope × NR. */
const NR_COEFFICIENTS: Record<OctaveBandHz, { interceptDb: number; slope: number }> = {
  63: { interceptDb: 35.5, slope: 0.79 },
  125: { interceptDb: 22, slope: 0.87 },
  250: { interceptDb: 12, slope: 0.93 },
  500: { interceptDb: 4.8, slope: 0.974 },
  1000: { interceptDb: 0, slope: 1 },
  2000: { interceptDb: -3.5, slope: 1.015 },
  4000: { interceptDb: -6.1, slope: 1.025 },
  8000: { interceptDb: -8, slope: 1.03 },
};

/** Piecewise linear over ascending `inputs`; the first and last segments extend beyond the ends. */
function interpolateLinear(input: number, inputs: number[], outputs: number[]): number {
  const startIndex = inputs.slice(1, -1).filter((knot) => knot <= input).length;
  const [inputStart = NaN, inputEnd = NaN] = inputs.slice(startIndex);
  const [outputStart = NaN, outputEnd = NaN] = outputs.slice(startIndex);
  return outputStart + ((input - inputStart) * (outputEnd - outputStart)) / (inputEnd - inputStart);
}

export const RATING_CURVES: Record<RoomRatingScale, RatingCurves> = {
  NC: {
    minValue: 15,
    maxValue: 70,
    calculateLevelDb: (value, bandHz) => interpolateLinear(value, NC_VALUES, NC_LEVELS_DB[bandHz]),
    calculateValue: (levelDb, bandHz) =>
      interpolateLinear(levelDb, NC_LEVELS_DB[bandHz], NC_VALUES),
  },
  NR: {
    minValue: 0,
    maxValue: 130,
    calculateLevelDb: (value, bandHz) =>
      NR_COEFFICIENTS[bandHz].interceptDb + NR_COEFFICIENTS[bandHz].slope * value,
    calculateValue: (levelDb, bandHz) =>
      (levelDb - NR_COEFFICIENTS[bandHz].interceptDb) / NR_COEFFICIENTS[bandHz].slope,
  },
};

/** The target curve's level per entry of OCTAVE_BANDS_HZ. */
export function calculateCurveLevelsDb({ scale, value }: RoomTarget): number[] {
  return OCTAVE_BANDS_HZ.map((bandHz) => RATING_CURVES[scale].calculateLevelDb(value, bandHz));
}
