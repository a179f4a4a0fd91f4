import { describe, expect, test } from 'vitest';

import { analyzeBuffers, calculateSettledLeqDb, createTone } from '@test/support/pcm-signals';

/** IEC 61672-1 Table 3, for the one-third octaves from 10 Hz to 20 kHz. */
const A_WEIGHTING_DB = [
  -70.4, -63.4, -56.7, -50.5, -44.7, -39.4, -34.6, -30.2, -26.2, -22.5, -19.1, -16.1, -13.4, -10.9,
  -8.6, -6.6, -4.8, -3.2, -1.9, -0.8, 0, 0.6, 1, 1.2, 1.3, 1.2, 1, 0.5, -0.1, -1.1, -2.5, -4.3,
  -6.6, -9.3,
];
const C_WEIGHTING_DB = [
  -14.3, -11.2, -8.5, -6.2, -4.4, -3, -2, -1.3, -0.8, -0.5, -0.3, -0.2, -0.1, 0, 0, 0, 0, 0, 0, 0,
  0, 0, -0.1, -0.2, -0.3, -0.5, -0.8, -1.3, -2, -3, -4.4, -6.2, -8.5, -11.2,
];
const TABLE_ROWS = A_WEIGHTING_DB.map((aDb, index) => ({
  frequencyHz: 10 * 10 ** (index / 10),
  aDb,
  cDb: C_WEIGHTING_DB[index] ?? NaN,
}));

type TableRow = (typeof TABLE_ROWS)[number];

function measureErrorDb({ frequencyHz, aDb, cDb }: TableRow, sampleRateHz: number): number {
  const tone = createTone({ frequencyHz, sampleRateHz, durationSec: 3, levelDbfs: -10 });
  const readings = analyzeBuffers([tone], { sampleRateHz, inputGainDb: 10 });
  return Math.max(
    Math.abs(calculateSettledLeqDb(readings, (reading) => reading.aWeightedDbfs) - aDb),
    Math.abs(calculateSettledLeqDb(readings, (reading) => reading.cWeightedDbfs) - cDb),
  );
}

describe.each([44_100, 48_000])('A and C weighting at %i Hz', (sampleRateHz) => {
  test.each(TABLE_ROWS.slice(0, -1))('is within 0.2 dB of $aDb and $cDb dB', (row) => {
    expect(measureErrorDb(row, sampleRateHz)).toBeLessThanOrEqual(0.2);
  });

  test.each(TABLE_ROWS.slice(-1))('is within the class 1 tolerance of 3 dB at 20 kHz', (row) => {
    expect(measureErrorDb(row, sampleRateHz)).toBeLessThanOrEqual(3);
  });
});

describe('A and C weighting at other sample rates', () => {
  test.each([
    [8000, 0.4],
    [16_000, 0.2],
    [22_050, 0.2],
    [96_000, 0.2],
  ])('at %i Hz is within %d dB up to 0.36 of the rate', (sampleRateHz, toleranceDb) => {
    const errorsDb = TABLE_ROWS.filter((row) => row.frequencyHz <= 0.36 * sampleRateHz).map((row) =>
      measureErrorDb(row, sampleRateHz),
    );

    expect(Math.max(...errorsDb)).toBeLessThanOrEqual(toleranceDb);
  });
});
