import { expect, test } from 'vitest';

import { calculateLeqDb, roundDb } from './decibels';

test('a level halfway between two steps rounds up under every offset', () => {
  const offsetsDb = Array.from({ length: 401 }, (_, index) => (index - 200) / 10);
  const levelsDb = offsetsDb.map((offsetDb) =>
    roundDb(calculateLeqDb([84.95 - offsetDb]) + offsetDb),
  );
  expect(new Set(levelsDb)).toEqual(new Set([85]));
});
