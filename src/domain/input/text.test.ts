import { expect, test } from 'vitest';

import { normalizeForSearch, truncateText } from './text';

test('truncation keeps a joined emoji whole', () => {
  expect(truncateText('ab👷🏽‍♀️cd', 3)).toBe('ab👷🏽‍♀️');
});

test.each([
  ['São Paulo', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['Straße', 'STRASSE'],
  ['ΟΔΌΣ', 'οδος'],
  ['Ёлка', 'елка'],
  ['İzmir', 'izmir'],
  ['Ｂ２', 'b2'],
  ['l’usine', "L'usine"],
])('search treats %s and %s alike', (text, query) => {
  expect(normalizeForSearch(query)).toBe(normalizeForSearch(text));
});
