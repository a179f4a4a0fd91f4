import { describe, expect, test } from 'vitest';

import { LANGUAGES } from '@/domain/language';
import { TERMS_ARTICLE_ID, TIP_ARTICLE_IDS } from '@/features/common/help/article-ids';

import {
  applyTranslations,
  type Article,
  ARTICLE_TAGS,
  readArticles,
  searchArticles,
} from './articles';

function createArticle(id: string, overrides: Partial<Article> = {}): Article {
  return { id, tag: 'basics', lang: 'en', title: '', summary: '', body: '', ...overrides };
}

function listIds(articles: Article[]): string[] {
  return articles.map(({ id }) => id);
}

/** Markdown markers and table rules are not words. */
function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

describe('bundled articles', () => {
  const englishArticles = readArticles('en');

  test('has at least 12 in English', () => {
    expect(englishArticles.length).toBeGreaterThanOrEqual(12);
  });

  test('has distinct ids', () => {
    expect(new Set(listIds(englishArticles)).size).toBe(englishArticles.length);
  });

  test.each(ARTICLE_TAGS)('has at least three under %s', (tag) => {
    const taggedArticles = englishArticles.filter((article) => article.tag === tag);
    expect(taggedArticles.length).toBeGreaterThanOrEqual(3);
  });

  test.each(englishArticles)('has 200 to 400 words in $id', ({ body }) => {
    expect(countWords(body)).toBeGreaterThanOrEqual(200);
    expect(countWords(body)).toBeLessThanOrEqual(400);
  });

  test('has every article that a field tip or a term opens', () => {
    expect(listIds(englishArticles)).toEqual(
      expect.arrayContaining([TERMS_ARTICLE_ID, ...Object.values(TIP_ARTICLE_IDS)]),
    );
  });

  test.each(LANGUAGES)('has every article in %s', (language) => {
    expect(readArticles(language)).toMatchObject(
      englishArticles.map(({ id, tag }) => ({ id, tag, lang: language })),
    );
  });
});

describe('applyTranslations', () => {
  test('falls back to English article by article and keeps the English order', () => {
    const englishArticles = ['first', 'second', 'third'].map((id) => createArticle(id));
    const translations = ['third', 'first'].map((id) => createArticle(id, { lang: 'de' }));

    expect(applyTranslations(englishArticles, translations)).toMatchObject([
      { id: 'first', lang: 'de' },
      { id: 'second', lang: 'en' },
      { id: 'third', lang: 'de' },
    ]);
  });
});

describe('searchArticles', () => {
  const articles = [
    createArticle('body', { title: 'Dose', body: 'O nível de **ação** é 80.' }),
    createArticle('summary', { summary: 'Quando começa a ação.' }),
    createArticle('title', { title: 'Nível de ação', body: 'Uma dose de 50%.' }),
    createArticle('korean', { title: '소음노출량' }),
  ];

  test('ranks the title above the summary and the summary above the body', () => {
    expect(listIds(searchArticles(articles, 'ação'))).toEqual(['title', 'summary', 'body']);
  });

  test.each([
    ['  NIVEL   acao ', ['title', 'body']],
    ['acao 80', ['body']],
    ['노출', ['korean']],
    ['%', ['title']],
    ['.*', []],
  ])('finds every term of "%s" as text, ignoring case and accents', (query, expectedIds) => {
    expect(listIds(searchArticles(articles, query))).toEqual(expectedIds);
  });
});
