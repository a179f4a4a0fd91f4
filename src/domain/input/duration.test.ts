import { expect, test } from 'vitest';

import { parseDurationSec } from './duration';

test.each(['90 min', '90m', '1.5 h', '1,5 h', '1:30', '1 h 30', '1h30min', ' 1,5 H ', '１：３０'])(
  'parses %j as 90 minutes in either field',
  (text) => {
    expect(parseDurationSec(text, 'hours')).toBe(5400);
    expect(parseDurationSec(text, 'minutes')).toBe(5400);
  },
);

test('applies the default unit to a bare number', () => {
  expect(parseDurationSec('1,5', 'hours')).toBe(5400);
  expect(parseDurationSec('1,5', 'minutes')).toBe(90);
});

test.each(['', 'h', '-1', '1:5', '1:75', '1:30:00', '1..5 h', '2 days', '1e2', '1 30'])(
  'rejects %j',
  (text) => expect(parseDurationSec(text, 'hours')).toBeNull(),
);
