import { useMemo } from 'react';

import { useFormatter } from '@/features/common/use-formatter';

import { applyTranslations, type Article, readArticles } from './articles';

/** All articles in the app's language, with English in place of a missing translation. */
export function useArticles(): Article[] {
  const { language } = useFormatter();
  return useMemo(() => applyTranslations(readArticles('en'), readArticles(language)), [language]);
}
