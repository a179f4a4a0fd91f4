import type { AppDriver } from '@dev/browser/app-driver';
import type { Scene, Scenes } from '@dev/screenshots/scene';

const LONG_NAME = 'Maintenance – Northern distribution centre, loading dock 14 – 2027-01-08 09:15';

function createScene(url: string, prepareData?: (app: AppDriver) => Promise<void>): Scene {
  return {
    isFullHeight: true,
    async prepare(app) {
      await app.loadSampleData();
      await prepareData?.(app);
      await app.navigate(url);
    },
  };
}

function renameShortSession(app: AppDriver): Promise<void> {
  return app.page.evaluate(async (name) => {
    const { library } = window.decimark.getApplication();
    const session = await library.findSession('short');
    if (session) await library.updateMetadata(session, { ...session, name, shiftHours: 10 });
  }, LONG_NAME);
}

export const scenes: Scenes = {
  pair: createScene('/compare?ids=compressor-enclosed,compressor'),
  bands: createScene('/compare?ids=office,office-plant-off'),
  unsound: createScene('/compare?ids=overload,grinder,deleted'),
  four: createScene('/compare?ids=grinder,compressor,overload,short', renameShortSession),
  'not-found': createScene('/compare?ids=grinder,deleted'),
  report: createScene('/compare/report?ids=compressor-enclosed,compressor'),
  standards: createScene('/session/compressor/standards'),
  'standards-overload': createScene('/session/overload/standards'),
};
