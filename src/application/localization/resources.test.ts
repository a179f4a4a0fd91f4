import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/language';
import { requireValue } from '@test/support/require-value';

import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Maps each `namespace.path.key` to its string. */
function flattenStrings(node: object | string, path: string[] = []): Record<string, string> {
  if (typeof node === 'string') return { [path.join('.')]: node };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => flattenStrings(child, [...path, key])),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishStrings = flattenStrings(RESOURCES.en);

describe.each(LANGUAGES)('%s', (language) => {
  const strings = flattenStrings(RESOURCES[language]);

  test('has every English key, with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(new Set(Object.keys(strings))).toEqual(new Set(expectedKeys));
  });

  test('keeps the placeholders of every English string', () => {
    for (const [key, text] of Object.entries(strings)) {
      const englishText =
        englishStrings[key] ?? englishStrings[key.replace(PLURAL_SUFFIX, '_other')];
      expect(listPlaceholders(text), key).toEqual(listPlaceholders(requireValue(englishText)));
    }
  });

  test('has no blank string', () => {
    expect(Object.keys(strings).filter((key) => strings[key]?.trim() === '')).toEqual([]);
  });
});
