import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculateCurveLevelsDb } from './rating-curves';
import { calculateRoomRating, compareWithTarget } from './room-rating';
import { ROOM_RATING_SCALES, ROOM_TARGET_VALUES } from './room-target';

/** ANSI/ASA S12.2-2019, 63 Hz to 8 kHz. */
const PUBLISHED_NC_CURVES: [number, number[]][] = [
  [15, [47, 36, 28, 22, 18, 14, 12, 11]],
  [20, [50, 40, 33, 26, 22, 20, 17, 16]],
  [25, [54, 44, 37, 31, 27, 24, 22, 22]],
  [30, [57, 48, 41, 35, 32, 29, 28, 27]],
  [35, [60, 52, 45, 40, 36, 34, 33, 32]],
  [40, [64, 56, 50, 44, 41, 39, 38, 37]],
  [45, [67, 60, 54, 49, 46, 44, 43, 42]],
  [50, [71, 64, 58, 54, 51, 49, 48, 47]],
  [55, [74, 67, 62, 58, 56, 54, 53, 52]],
  [60, [77, 71, 66, 63, 60, 59, 58, 57]],
  [65, [80, 75, 71, 68, 65, 64, 63, 62]],
  [70, [84, 79, 75, 72, 71, 70, 68, 68]],
];
const EXAMPLE_LEVELS_DB = [61, 56, 54, 50, 44, 43, 39, 34];

describe('calculateCurveLevelsDb', () => {
  test.each(PUBLISHED_NC_CURVES)('returns the published NC %i curve', (value, levelsDb) => {
    expect(calculateCurveLevelsDb({ scale: 'NC', value })).toEqual(levelsDb);
  });

  test('returns a + b × N for NR 40', () => {
    expect(calculateCurveLevelsDb({ scale: 'NR', value: 40 })).toEqual(
      [67.1, 56.8, 49.2, 43.76, 40, 37.1, 34.9, 33.2].map((levelDb) => expect.closeTo(levelDb, 6)),
    );
  });
});

describe('calculateRoomRating', () => {
  test('rates the published example NC 46, governed by 500 Hz', () => {
    expect(calculateRoomRating('NC', EXAMPLE_LEVELS_DB)).toEqual({
      scale: 'NC',
      value: 46,
      governingBandHz: 500,
      range: 'within',
    });
  });

  test('rounds NR 46.4 up to 47', () => {
    expect(calculateRoomRating('NR', EXAMPLE_LEVELS_DB)).toMatchObject({
      value: 47,
      governingBandHz: 500,
    });
  });

  test.each(PUBLISHED_NC_CURVES)(
    'rates levels on the NC %i curve as that curve',
    (value, levelsDb) => {
      expect(calculateRoomRating('NC', levelsDb)).toMatchObject({ value, range: 'within' });
    },
  );

  test('does not round up a level that lies exactly on an NR curve', () => {
    expect(calculateRoomRating('NR', [67.1, 56.8, 49.2, 0, 40, 37.1, 34.9, 33.2]).value).toBe(40);
  });

  test.each([
    ['NC', [46, 35, 27, 21.9, 17, 13, 11, 10], 15, 'below'],
    ['NC', [84, 79, 75, 72.1, 71, 70, 68, 68], 70, 'above'],
    ['NR', [0, 0, 0, 4.7, -9, -9, -9, -9], 0, 'below'],
    ['NR', [90, 90, 90, 132, 90, 90, 90, 90], 130, 'above'],
  ] as const)('reports %s of %j as out of range', (scale, levelsDb, value, range) => {
    expect(calculateRoomRating(scale, levelsDb)).toEqual({
      scale,
      value,
      governingBandHz: 500,
      range,
    });
  });

  test('rejects an incomplete spectrum', () => {
    expect(() => calculateRoomRating('NC', [61, 56])).toThrow('must hold 8 levels, received 2');
  });
});

describe('compareWithTarget', () => {
  test('names the band with the largest excess', () => {
    expect(compareWithTarget({ scale: 'NC', value: 35 }, [61, 56, 45, 42, 30, 30, 30, 30])).toEqual(
      {
        status: 'exceeds',
        excessDb: 4,
        bandHz: 125,
      },
    );
  });

  test('reports an excess under 0.1 dB as 0.1 dB', () => {
    expect(
      compareWithTarget({ scale: 'NR', value: 40 }, [0, 0, 0, 43.8, 0, 0, 0, 0]),
    ).toMatchObject({
      excessDb: 0.1,
    });
  });

  test('meets the target exactly when the rating is at most the target', () => {
    const offsetsDb = fc.array(
      fc.integer({ min: -300, max: 20 }).map((count) => count / 100),
      {
        minLength: 8,
        maxLength: 8,
      },
    );
    const targets = fc.record({
      scale: fc.constantFrom(...ROOM_RATING_SCALES),
      value: fc.constantFrom(...ROOM_TARGET_VALUES),
    });
    fc.assert(
      fc.property(targets, offsetsDb, (target, offsets) => {
        const levelsDb = calculateCurveLevelsDb(target).map(
          (levelDb, index) => levelDb + (offsets[index] ?? 0),
        );
        const { range, value } = calculateRoomRating(target.scale, levelsDb);
        const isWithinTarget = range !== 'above' && value <= target.value;
        expect(compareWithTarget(target, levelsDb).status).toBe(
          isWithinTarget ? 'meets' : 'exceeds',
        );
      }),
      { numRuns: 2000 },
    );
  });
});
