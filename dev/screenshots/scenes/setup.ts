import type { AppDriver } from '@dev/browser/app-driver';
import type { Scenes } from '@dev/screenshots/scene';

async function openHvacForm(app: AppDriver): Promise<void> {
  await app.updateSettings({ businessMode: 'hvac' });
  await app.loadSampleData();
  await app.navigate('/new-session');
}

export const scenes: Scenes = {
  first: { prepare: (app) => app.navigate('/new-session') },
  form: { isFullHeight: true, prepare: openHvacForm },
  target: {
    async prepare(app) {
      await app.loadSampleData();
      await app.navigate('/new-session?from=office');
      await app.press(new RegExp(`^${app.t('setup:roomTarget')}`));
    },
  },
  invalid: {
    async prepare(app) {
      await openHvacForm(app);
      await app.fill(app.t('exposure:field.shiftHours'), '20');
      await app.fill(app.t('exposure:field.site'), 'Plant B');
      await app.press(app.t('setup:start'));
    },
  },
  'permission-denied': {
    async prepare(app) {
      await app.setFault('permissionDenied');
      await app.navigate('/new-session');
      await app.press(app.t('setup:start'));
    },
  },
  'already-recording': {
    async prepare(app) {
      await app.startSession();
      await app.navigate('/new-session');
    },
  },
};
