import { expect, test } from 'vitest';

import { getStandard } from '@/domain/exposure/standard';

import { createDisplayLevelFilter } from './display-level';

/** Each entry of `levelsDb` lasts 300 ms. */
function getDisplayLevels(levelsDb: number[]) {
  const filter = createDisplayLevelFilter(getStandard('osha'), 0);
  return levelsDb
    .flatMap((levelDb) => Array(3).fill({ aWeightedDbfs: levelDb, isOverloaded: false }))
    .flatMap((reading) => filter.addReading(reading) ?? []);
}

test('the level updates once per three readings', () => {
  expect(getDisplayLevels([70, 80]).map((level) => level.levelDb)).toEqual([70, 80]);
});

test('the class does not flicker when the level hovers at the action level', () => {
  const levels = getDisplayLevels([85.1, 84.9, 85.1, 84.9, 84.9, 85.1]);
  expect(new Set(levels.map((level) => level.levelClass))).toEqual(new Set(['action']));
});

test('the class falls 1.5 s after the level', () => {
  const levels = getDisplayLevels([95, 70, 70, 70, 70, 70]);
  expect(levels.findIndex((level) => level.levelClass === 'ok')).toBe(5);
});
