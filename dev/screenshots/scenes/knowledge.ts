import type { Scene, Scenes } from '@dev/screenshots/scene';

function createSearchScene(query: string): Scene {
  return {
    async prepare(app) {
      await app.navigate('/knowledge');
      await app.fill(app.t('knowledge:search'), query);
    },
  };
}

function createArticleScene(articleId: string): Scene {
  return { isFullHeight: true, prepare: (app) => app.navigate(`/article/${articleId}`) };
}

export const scenes: Scenes = {
  list: { prepare: (app) => app.navigate('/knowledge') },
  topic: {
    async prepare(app) {
      await app.navigate('/knowledge');
      await app.press(app.t('knowledge:tag.hvac'));
    },
  },
  search: createSearchScene('NRR'),
  'no-results': createSearchScene('xyzzy'),
  'article-lists': createArticleScene('noise-terms'),
  'article-table': createArticleScene('fan-duct-diffuser'),
  'field-tip': {
    async prepare(app) {
      await app.updateSettings({ businessMode: 'hvac' });
      await app.navigate('/meter');
    },
  },
  term: {
    async prepare(app) {
      await app.startSession();
      await app.navigate('/meter');
      await app.press(new RegExp(`^${app.t('exposure:figure.projectedTwa')}`));
    },
  },
  'article-not-found': { prepare: (app) => app.navigate('/article/unknown') },
};
