import type { Language } from '@/domain/language';

import { createI18n, type Translate } from './create-i18n';
import { createDateFormatter } from './date-formatter';
import { createDurationFormatter } from './duration-formatter';
import { createNumberFormatter } from './number-formatter';

/** Strings, numbers, durations and dates in one language, which need not be the app's. */
export function createFormatter(language: Language) {
  const i18n = createI18n(language);
  const t: Translate = i18n.t;
  return {
    language,
    i18n,
    t,
    ...createNumberFormatter(language, t),
    ...createDurationFormatter(t),
    ...createDateFormatter(language, t),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
