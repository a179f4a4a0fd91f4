import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/language';

import { createFormatter } from './formatter';

const english = createFormatter('en');
const german = createFormatter('de');

describe('numbers', () => {
  test('formats levels with one decimal and the decimal separator of the language', () => {
    expect([english.formatDb(90), german.formatDb(87.44)]).toEqual(['90.0', '87,4']);
  });

  test.each([
    [2.5, '+2.5'],
    [-2.5, '−2.5'],
    [0.04, '0.0'],
    [-0.04, '0.0'],
  ])('formats a difference of %d dB as %s', (differenceDb, expected) => {
    expect(english.formatSignedDb(differenceDb)).toBe(expected);
  });

  test('omits trailing zeros from plain numbers', () => {
    expect([8, 7.5, -0.001].map((value) => german.formatNumber(value))).toEqual(['8', '7,5', '0']);
  });

  test.each([
    [0, '0%'],
    [0.004, '<0.01%'],
    [0.41667, '0.42%'],
    [0.999, '1.0%'],
    [1.62, '1.6%'],
    [9.99, '10%'],
    [143.4, '143%'],
    [3200, '3,200%'],
  ])('formats %d percent as %s', (valuePct, expected) => {
    expect(english.formatPct(valuePct)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    [0, '0 s'],
    [7, '7 s'],
    [274, '4 min 34 s'],
    [1080, '18 min'],
    [44_939, '12 h 28 min'],
    [32 * 3600, '32 h'],
  ])('formats %d s as %s', (durationSec, expected) => {
    expect(english.formatDuration(durationSec)).toBe(expected);
  });

  test('omits seconds from a short duration of one minute or more', () => {
    expect([59, 1139].map(english.formatShortDuration)).toEqual(['59 s', '18 min']);
  });

  test.each([
    [14_399.999999999998, '4 h'],
    [14_399.9, '3 h 59 min'],
    [28.9, '28 s'],
    [0.9, 'Under 1 s'],
    [86_400, '24 h'],
    [86_401, 'Over 24 h'],
    [Infinity, 'Over 24 h'],
  ])('formats an allowed time of %d s as %s', (allowedSec, expected) => {
    expect(english.formatAllowedTime(allowedSec)).toBe(expected);
  });

  test('formats a stopwatch', () => {
    expect([7, 728, 3723].map(english.formatStopwatch)).toEqual(['0:07', '12:08', '1:02:03']);
  });
});

describe('dates', () => {
  const epochMs = Date.UTC(2027, 0, 8, 1, 15, 52);
  const createClock = (nowIso: string, utcOffsetMin: number) => ({
    getEpochMs: () => Date.parse(nowIso),
    getUtcOffsetMin: () => utcOffsetMin,
  });

  test('shifts the date and time by the UTC offset of the site', () => {
    expect(english.formatDateTime(epochMs, -180)).toBe('7 January 2027 22:15');
  });

  test('reads a small UTC offset as minutes', () => {
    expect(english.formatTimeWithSeconds(epochMs, 15)).toBe('01:30:52');
  });

  test.each([
    ['de', '8. Januar 2027'],
    ['pl', '8 stycznia 2027'],
    ['pt-BR', '8 de janeiro de 2027'],
    ['ko', '2027년 1월 8일'],
    ['zh-Hans', '2027年1月8日'],
  ] as const)('formats a date in %s as %s', (language, expected) => {
    expect(createFormatter(language).formatDate(epochMs, 0)).toBe(expected);
  });

  test.each([
    ['2027-01-08T14:59Z', 'Today'],
    ['2027-01-08T15:00Z', 'Yesterday'],
    ['2027-01-09T15:00Z', 'Friday 8 January'],
    ['2028-01-08T00:00Z', '8 January 2027'],
  ])('at %s the day heading in UTC+9 is %s', (nowIso, expected) => {
    expect(english.formatDayHeading(epochMs, 540, createClock(nowIso, 540))).toBe(expected);
  });

  test('has a distinct day heading in every language', () => {
    const clock = createClock('2027-06-01T00:00Z', 0);
    const headings = LANGUAGES.map((language) =>
      createFormatter(language).formatDayHeading(epochMs, 0, clock),
    );
    expect(new Set(headings).size).toBe(LANGUAGES.length);
  });

  test('labels UTC offsets', () => {
    expect([0, 330, -180].map(english.formatUtcOffset)).toEqual(['UTC', 'UTC+05:30', 'UTC−03:00']);
  });
});

test('interpolates user text literally', () => {
  const duration = '<b>$t(back) {{hours}} $&';
  expect(english.t('common:duration.over', { duration })).toBe(`Over ${duration}`);
});
