import { type Language, LANGUAGES } from '@/domain/language';

const TRADITIONAL_CHINESE_TAG = /^zh-(hant|tw|hk|mo)\b/i;

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/-.*/, '');
}

/**
 * Returns the override, else the first supported entry of the device's BCP 47 preference list
 * (pt-PT resolves to pt-BR), else English. As on both platforms, a preference for Traditional
 * Chinese does not select Simplified Chinese.
 */
export function resolveLanguage(
  override: Language | null,
  languageTags: readonly string[],
): Language {
  const preferredLanguages = languageTags
    .filter((tag) => !TRADITIONAL_CHINESE_TAG.test(tag))
    .flatMap((tag) =>
      LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
    );
  return override ?? preferredLanguages[0] ?? 'en';
}
