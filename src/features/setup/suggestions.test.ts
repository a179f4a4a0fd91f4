import { expect, test } from 'vitest';

import { listSuggestions } from './suggestions';

test('suggests the five most recent values for a blank field', () => {
  expect(listSuggestions([...'ABCDEFG'], '')).toEqual([...'ABCDE']);
});

test('matches typed text regardless of case and accents', () => {
  expect(listSuggestions(['Plant B', 'São Paulo depot'], 'sao p')).toEqual(['São Paulo depot']);
});

test('omits the value that the field already holds', () => {
  expect(listSuggestions(['Plant B', 'Plant B2'], 'Plant B ')).toEqual(['Plant B2']);
});
