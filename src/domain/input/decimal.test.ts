import { expect, test } from 'vitest';

import { parseDecimal } from './decimal';

test.each([
  ['82,5', 82.5],
  ['82.5', 82.5],
  [' +2.5 ', 2.5],
  ['−2.5', -2.5],
  ['- 2,5', -2.5],
  [',5', 0.5],
  ['8.', 8],
  ['８２．５', 82.5],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', 'abc', '1e3', '0x10', '1,2,3', '1.234,5', '8 2', 'Infinity'])(
  'rejects %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
