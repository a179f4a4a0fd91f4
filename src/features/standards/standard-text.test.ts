import { describe, expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { getStandard, type StandardId } from '@/domain/exposure/standard';

import { listDutyTiers, listExposureTimeRows } from './standard-text';

const formatter = createFormatter('en');

function listColumn(standardId: StandardId, columnIndex: number) {
  return listExposureTimeRows(getStandard(standardId), formatter).map(({ cells }) => {
    const cell = cells[columnIndex];
    return typeof cell === 'string' ? cell : cell?.text;
  });
}

describe('listExposureTimeRows', () => {
  test('runs from 80 to 115 dB in steps of 5', () => {
    const expected = [80, 85, 90, 95, 100, 105, 110, 115].map((levelDb) => `${levelDb} dB(A)`);
    expect(listColumn('eu', 0)).toEqual(expected);
  });

  test('matches 29 CFR 1910.95 Table G-16a', () => {
    expect(listColumn('osha', 2).join(', ')).toBe('32 h, 16 h, 8 h, 4 h, 2 h, 1 h, 30 min, 15 min');
  });

  test('matches NIOSH 98-126 Table 1-1 from 85 dB', () => {
    expect(listColumn('niosh', 2).slice(1).join(', ')).toBe(
      '8 h, 2 h 31 min, 47 min 37 s, 15 min, 4 min 43 s, 1 min 29 s, 28 s',
    );
  });

  test('gives the status of 8 h at each level', () => {
    expect(listColumn('osha', 1).slice(0, 4)).toEqual(['OK', 'Action', 'Action', 'Over limit']);
  });
});

describe('listDutyTiers', () => {
  test.each([
    ['osha', ['TWA from 85 dB(A)', 'TWA above 90 dB(A)']],
    ['eu', ['TWA from 80 dB(A)', 'TWA from 85 dB(A)', 'TWA above 87 dB(A)']],
  ] as const)('lists the tiers of %s', (standardId, expectedTitles) => {
    const tiers = listDutyTiers(getStandard(standardId), formatter.t);
    expect(tiers.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
