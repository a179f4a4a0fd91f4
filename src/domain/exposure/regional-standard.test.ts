import { expect, test } from 'vitest';

import { getRegionalStandardId } from './regional-standard';

test.each([
  ['US', 'osha'],
  ['BR', 'nr15'],
  ['KR', 'kosha'],
  ['PT', 'eu'],
  ['GB', 'eu'],
  ['AU', 'niosh'],
  [null, 'osha'],
])('defaults region %s to %s', (regionCode, expectedStandardId) => {
  expect(getRegionalStandardId(regionCode)).toBe(expectedStandardId);
});
