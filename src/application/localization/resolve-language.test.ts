import { expect, test } from 'vitest';

import { resolveLanguage } from './resolve-language';

test.each([
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['sv-SE', 'de-AT', 'en-US'], 'de'],
  [['en-GB', 'de-DE'], 'en'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('resolves the preference list %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(null, languageTags)).toBe(expected);
});

test('prefers the override to the preference list', () => {
  expect(resolveLanguage('ko', ['de-DE'])).toBe('ko');
});
