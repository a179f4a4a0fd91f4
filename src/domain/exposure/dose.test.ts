import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { requireValue } from '@test/support/require-value';

import {
  calculateAllowedTimeSec,
  calculateDosePct,
  calculatePelDosePct,
  calculateTwaDb,
} from './dose';
import { getStandard, STANDARD_IDS } from './standard';

const osha = getStandard('osha');
const niosh = getStandard('niosh');

describe('allowed time', () => {
  // prettier-ignore
  test.each([
    [80, '32'], [82, '24.3'], [85, '16'], [88, '10.6'], [90, '8'], [92, '6.1'], [95, '4'],
    [97, '3.0'], [100, '2'], [103, '1.3'], [105, '1'], [107, '0.76'], [110, '0.5'], [115, '0.25'],
    [120, '0.125'], [130, '0.031'],
  ])('29 CFR 1910.95 Table G-16a: %d dB allows %s h', (levelDb, printedHours) => {
    const fractionDigitCount = printedHours.split('.')[1]?.length ?? 0;
    expect(calculateAllowedTimeSec(levelDb, osha) / 3600).toBeCloseTo(Number(printedHours), fractionDigitCount);
  });

  // prettier-ignore
  test.each([
    [80, 25, 24], [82, 16, 0], [85, 8, 0], [86, 6, 21], [88, 4, 0], [90, 2, 31], [94, 1, 0],
  ])('NIOSH 98-126 Table 1-1: %d dB allows %d h %d min', (levelDb, hours, minutes) => {
    expect(Math.round(calculateAllowedTimeSec(levelDb, niosh) / 60)).toBe(hours * 60 + minutes);
  });

  // prettier-ignore
  test.each([
    [95, 47, 37], [100, 15, 0], [105, 4, 43], [110, 1, 29], [115, 0, 28],
  ])('NIOSH 98-126 Table 1-1: %d dB allows %d min %d s', (levelDb, minutes, seconds) => {
    expect(Math.round(calculateAllowedTimeSec(levelDb, niosh))).toBe(minutes * 60 + seconds);
  });

  // prettier-ignore
  test.each([
    [85, 480], [90, 240], [95, 120], [100, 60], [105, 30], [110, 15], [115, 7],
  ])('NR-15 Annex 1: %d dB allows %d min', (levelDb, minutes) => {
    expect(Math.floor(calculateAllowedTimeSec(levelDb, getStandard('nr15')) / 60)).toBe(minutes);
  });
});

describe('TWA', () => {
  // prettier-ignore
  test.each([
    [10, 73.4], [25, 80], [50, 85], [75, 87.9], [91, 89.3], [100, 90], [130, 91.9], [200, 95],
    [300, 97.9], [500, 101.6], [999, 106.6],
  ])('29 CFR 1910.95 Table A-1: a %d% dose is %d dB', (dosePct, expectedTwaDb) => {
    expect(calculateTwaDb(dosePct, osha)).toBe(expectedTwaDb);
  });

  // NIOSH prints the table with 10 in place of 3 / log10(2), which differs by up to 0.1 dB.
  // prettier-ignore
  test.each([
    [20, 78], [50, 82], [100, 85], [150, 86.8], [200, 88], [500, 92], [1000, 95], [10000, 105],
  ])('NIOSH 98-126 Table 1-2: a %d% dose is %d dB', (dosePct, expectedTwaDb) => {
    expect(Math.abs(requireValue(calculateTwaDb(dosePct, niosh)) - expectedTwaDb)).toBeLessThan(0.11);
  });

  test('equals the level of a constant 8 h exposure under every standard', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...STANDARD_IDS),
        fc.integer({ min: 300, max: 1300 }),
        (standardId, levelTenths) => {
          const standard = getStandard(standardId);
          const levelDb = levelTenths / 10;
          const dosePct = calculateDosePct([{ levelDb, durationSec: 28_800 }], standard, null);
          expect(calculateTwaDb(dosePct, standard)).toBe(levelDb);
        },
      ),
    );
  });
});

describe('dose', () => {
  test('counts a level that equals the threshold', () => {
    expect(calculateDosePct([{ levelDb: 80, durationSec: 28_800 }], osha, 80)).toBe(25);
  });

  test('ignores a level under the threshold', () => {
    expect(calculateDosePct([{ levelDb: 79.9, durationSec: 28_800 }], osha, 80)).toBe(0);
  });

  test('for the OSHA PEL counts only levels from 90 dB', () => {
    const periods = [
      { levelDb: 89.9, durationSec: 21_600 },
      { levelDb: 95, durationSec: 7200 },
    ];
    expect(calculatePelDosePct(periods)).toBe(50);
  });
});
