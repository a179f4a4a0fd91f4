import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';

import { getFigure, type SessionResult } from './figures';

const formatter = createFormatter('en');
const RESULT: SessionResult = {
  standardId: 'niosh',
  doseThreshold: 'published',
  shiftHours: 8,
  durationSec: 60,
  dosePct: 0.4167,
  twaDb: 88,
  leqDb: 88,
  lceqDb: 88,
  maxDb: 88,
  minDb: 88,
  peakDb: 88,
  lcPeakDb: 88,
  breachCount: 1,
  overloadSec: 0,
  verdict: 'overLimit',
  isInconclusive: false,
  octaveBandLevelsDb: null,
};

test.each([
  ['twa', {}, '88.0'],
  ['twa', { durationSec: 9, twaDb: null }, '—'],
  ['twa', { twaDb: null }, 'Below 80'],
  ['twa', { twaDb: 79.9 }, 'Below 80'],
  ['twa', { twaDb: null, doseThreshold: 'actionLevel' }, 'Below 85'],
  ['twa', { twaDb: 71.2, standardId: 'eu' }, '71.2'],
  ['twa', { twaDb: 77.8, overloadSec: 1 }, '77.8'],
  ['twa', { twaDb: null, overloadSec: 1 }, '—'],
  ['dose', {}, '0.42'],
  ['shiftDose', {}, '200'],
  ['allowedTime', {}, '4 h'],
] as const)('%s with %o reads %s', (id, overrides, expected) => {
  expect(getFigure(id, { ...RESULT, ...overrides }, formatter).value).toBe(expected);
});

test.each([
  ['leq', 'Leq, at least'],
  ['allowedTime', 'Allowed time, at most'],
] as const)('after an overload, %s is labelled %s', (id, expected) => {
  expect(getFigure(id, { ...RESULT, overloadSec: 1 }, formatter).label).toBe(expected);
});
