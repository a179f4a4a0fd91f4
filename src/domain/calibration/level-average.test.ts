import { describe, expect, test } from 'vitest';

import { calculateLevelAverage } from './level-average';

const createSamples = (levelsDb: number[]) =>
  levelsDb.map((laeq1s) => ({ laeq1s, isOverloaded: false }));

describe('calculateLevelAverage', () => {
  test('is null before 5 s', () => {
    expect(calculateLevelAverage(createSamples([80, 80, 80, 80]))).toBeNull();
  });

  test('averages energy, not decibels', () => {
    // 10·log10((4·10^7 + 10^8) / 5) = 74.47
    expect(calculateLevelAverage(createSamples([70, 70, 70, 70, 80]))?.levelDb).toBe(74.5);
  });

  test('ignores samples older than 5 s', () => {
    const samples = [{ laeq1s: 115, isOverloaded: true }, ...createSamples([80, 80, 80, 80, 80])];
    expect(calculateLevelAverage(samples)).toEqual({
      levelDb: 80,
      spreadDb: 0,
      steadiness: 'steady',
    });
  });

  test.each([
    [64.4, 'steady'],
    [64.5, 'unsteady'],
  ])('a swing from 62.4 to %s dB is %s', (highestDb, steadiness) => {
    const samples = createSamples([62.4, 63, highestDb, 63, 63]);
    expect(calculateLevelAverage(samples)?.steadiness).toBe(steadiness);
  });

  test('one overloaded second marks an otherwise steady average', () => {
    const samples = [{ laeq1s: 110, isOverloaded: true }, ...createSamples([110, 110, 110, 110])];
    expect(calculateLevelAverage(samples)?.steadiness).toBe('overloaded');
  });
});
