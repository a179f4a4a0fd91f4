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
