// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof RESOURCES.en;
  }
}

/** Accepts `namespace:key` for every namespace, and keys of `common` without a prefix. */
export type Translate = TFunction<['common', ...(keyof typeof RESOURCES.en)[]]>;

/** Returns an instance that is ready at once and falls back to English key by key. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    resources: RESOURCES,
    ns: Object.keys(RESOURCES.en),
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, and the report escapes them when it builds HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
