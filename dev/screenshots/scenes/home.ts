import type { Scenes } from '@dev/screenshots/scene';

const LONG_SITE = 'Northern distribution centre, refrigeration plant room behind loading dock 14';

export const scenes: Scenes = {
  empty: {},
  list: { prepare: (app) => app.loadSampleData() },
  'full-list': { isFullHeight: true, prepare: (app) => app.loadSampleData() },
  'no-results': {
    async prepare(app) {
      await app.loadSampleData();
      await app.fill(app.t('home:search'), 'turbine');
    },
  },
  filtered: {
    async prepare(app) {
      await app.loadSampleData();
      await app.press(app.t('home:statusFilter'));
      await app.press(app.t('exposure:status.ok'));
    },
  },
  recording: {
    async prepare(app) {
      await app.loadSampleData();
      await app.startSession({ name: 'Press line 2' });
      await app.feed({ levelDb: 88 }, 75);
    },
  },
  selection: {
    async prepare(app) {
      await app.loadSampleData();
      await app.press(app.t('home:compare'));
      await app.press(/^Compressor with enclosure/);
      await app.press(/^Compressor room/);
    },
  },
  'row-menu': {
    async prepare(app) {
      await app.loadSampleData();
      await app.getControl(/^Grinding bay/).click({ delay: 800 });
    },
  },
  swipe: {
    async prepare(app) {
      await app.loadSampleData();
      const row = app.getControl(/^Grinding bay/);
      await row.hover({ position: { x: 280, y: 40 } });
      const bounds = await row.boundingBox();
      await app.page.mouse.down();
      await app.page.mouse.move(100, (bounds?.y ?? 0) + 40, { steps: 12 });
      await app.page.mouse.up();
      await app.page.getByText(app.t('detail:delete.title')).waitFor();
    },
  },
  recovered: {
    async prepare(app) {
      await app.startSession({ name: `HVAC – ${LONG_SITE}`.slice(0, 80), site: LONG_SITE });
      await app.feed({ levelDb: 88 }, 75);
      await app.page.evaluate(() => window.decimark.getApplication().writer.flush());
      await app.open(app.page.url());
    },
  },
  error: {
    prepare: (app) =>
      app.page.evaluate(async () => {
        const { storage, dataVersion } = window.decimark.getApplication();
        await storage.close();
        dataVersion.increment();
      }),
  },
};
