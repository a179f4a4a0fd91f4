import { expect, test } from 'vitest';

import { getPaper } from './paper';

test.each([
  ['US', 612],
  ['MX', 612],
  ['BR', 595],
  ['KR', 595],
  [null, 595],
])('region %s uses paper that is %i pt wide', (regionCode, expectedWidthPt) => {
  expect(getPaper(regionCode).widthPt).toBe(expectedWidthPt);
});
