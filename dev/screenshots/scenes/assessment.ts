import type { AppDriver } from '@dev/browser/app-driver';
import type { Scenes } from '@dev/screenshots/scene';

async function openSample(app: AppDriver, url: string): Promise<void> {
  await app.loadSampleData();
  await app.navigate(url);
}

export const scenes: Scenes = {
  'list-empty': { prepare: (app) => app.navigate('/assessments') },
  list: { prepare: (app) => openSample(app, '/assessments') },
  new: { prepare: (app) => app.navigate('/assessment/new') },
  'no-tasks': {
    async prepare(app) {
      await app.navigate('/assessment/new');
      await app.fill(
        app.t('assessment:nameLabel'),
        'Maintenance fitter, night shift, bottling lines 3 and 4 and the boiler house',
      );
      await app.press(app.t('assessment:new.action'));
    },
  },
  result: { isFullHeight: true, prepare: (app) => openSample(app, '/assessment/welder') },
  eu: { prepare: (app) => openSample(app, '/assessment/technician') },
  inconclusive: { prepare: (app) => openSample(app, '/assessment/carpenter') },
  rename: {
    async prepare(app) {
      await openSample(app, '/assessment/welder');
      await app.press(app.t('moreActions'));
      await app.press(app.t('assessment:rename'));
    },
  },
  'task-recorded': { prepare: (app) => openSample(app, '/assessment/welder/task?taskId=welder-0') },
  'task-picker': {
    async prepare(app) {
      await openSample(app, '/assessment/welder/task');
      await app.press(app.t('assessment:task.chooseSession'));
    },
  },
  'task-errors': {
    async prepare(app) {
      await openSample(app, '/assessment/welder/task');
      await app.press(app.t('assessment:task.typed'));
      await app.fill(app.t('assessment:task.level'), '950');
      await app.fill(app.t('assessment:task.hours'), '90');
      await app.press(app.t('save'));
    },
  },
  report: { prepare: (app) => openSample(app, '/assessment/welder/report') },
};
