export const LANGUAGES = [
  'en',
  'es',
  'pt-BR',
  'ko',
  'de',
  'fr',
  'it',
  'nl',
  'pl',
  'ja',
  'zh-Hans',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language in its own name, so that a reader of any other can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  ko: '한국어',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  ja: '日本語',
  'zh-Hans': '简体中文',
};
