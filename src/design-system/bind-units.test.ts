import { expect, test } from 'vitest';

import { bindUnits } from './bind-units';

test.each([
  ['under 80 dB(A) or', 'under 80_dB(A) or'],
  ['100 Hz to 4 kHz', '100_Hz to 4_kHz'],
  ['2 h 11 min', '2_h 11_min'],
  ['Target NC 35', 'Target NC_35'],
  ['3 sites in 2 halls', '3 sites in 2 halls'],
])('joins only numbers and their units in "%s"', (text, expected) => {
  expect(bindUnits(text).replaceAll('\u00A0', '_')).toBe(expected);
});
