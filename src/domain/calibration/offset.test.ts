import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { roundDb } from '@/domain/acoustics/decibels';

import type { LevelAverage } from './level-average';
import { deriveOffset, stepOffset } from './offset';

const STEADY_AVERAGE: LevelAverage = { levelDb: 80, spreadDb: 0, steadiness: 'steady' };

describe('deriveOffset', () => {
  test.each([
    [82.5, 'valid', 2.5],
    [100, 'valid', 20],
    [60, 'valid', -20],
    [100.1, 'outOfRange', 20.1],
    [59.9, 'outOfRange', -20.1],
  ])('reference %s against 80 dB is %s at %s dB', (referenceDb, status, offsetDb) => {
    expect(deriveOffset(referenceDb, STEADY_AVERAGE)).toEqual({ status, offsetDb });
  });

  test('refuses an incomplete average', () => {
    expect(deriveOffset(82.5, null)).toEqual({ status: 'incomplete' });
  });

  test('refuses an overloaded average', () => {
    const average = { ...STEADY_AVERAGE, steadiness: 'overloaded' } as const;
    expect(deriveOffset(82.5, average)).toEqual({ status: 'overloaded' });
  });

  test('recovers every offset in range without floating-point residue', () => {
    const createTenths = (min: number, max: number) =>
      fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(createTenths(40, 115), createTenths(-20, 20), (levelDb, offsetDb) => {
        const offset = deriveOffset(roundDb(levelDb + offsetDb), { ...STEADY_AVERAGE, levelDb });
        expect(offset).toEqual({ status: 'valid', offsetDb });
      }),
    );
  });
});

test.each([
  [0.2, 1, 0.3],
  [0.1, -1, 0],
  [20, 1, 20],
  [-25, 1, -20],
])('stepOffset(%s, %s) is %s', (offsetDb, stepCount, expectedDb) => {
  expect(stepOffset(offsetDb, stepCount)).toBe(expectedDb);
});
