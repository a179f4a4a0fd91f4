import * as z from 'zod';

import { ARTICLE_LOADERS } from '@/content/articles';
import { matchesSearch } from '@/domain/input/text';
import { type Language, LANGUAGES } from '@/domain/language';

export const ARTICLE_TAGS = ['basics', 'hvac', 'construction', 'hearingProtection'] as const;
export type ArticleTag = (typeof ARTICLE_TAGS)[number];

const articleSchema = z.object({
  id: z.string(),
  tag: z.enum(ARTICLE_TAGS),
  lang: z.enum(LANGUAGES),
  title: z.string(),
  summary: z.string(),
  /** Markdown. */
  body: z.string(),
});

export type Article = z.infer<typeof articleSchema>;

/** The articles that are bundled in `language`, without any fallback. */
export function readArticles(language: Language): Article[] {
  return z.array(articleSchema).parse(ARTICLE_LOADERS[language]?.() ?? []);
}

/** Every English article, in its order, replaced by its translation where one exists. */
export function applyTranslations(
  englishArticles: readonly Article[],
  translations: readonly Article[],
): Article[] {
  return englishArticles.map(
    (article) => translations.find(({ id }) => id === article.id) ?? article,
  );
}

/** The articles that contain every term of `query`: matches in the title first, then the summary. */
export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const containsTerms = (...texts: string[]) => matchesSearch(texts.join(' '), query);

  return [
    ...new Set([
      ...articles.filter(({ title }) => containsTerms(title)),
      ...articles.filter(({ title, summary }) => containsTerms(title, summary)),
      ...articles.filter(({ title, summary, body }) => containsTerms(title, summary, body)),
    ]),
  ];
}
