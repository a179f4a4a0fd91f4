import type { AppDriver } from '@dev/browser/app-driver';
import type { ScriptedLevel } from '@dev/fakes/scripted-level-source';
import type { Scenes } from '@dev/screenshots/scene';

async function measureLevel(app: AppDriver, level: ScriptedLevel = { levelDb: 80 }) {
  await app.navigate('/calibration');
  await app.getControl(app.t('calibration:reference.label')).waitFor();
  await app.feed(level, 6);
}

const fillReference = (app: AppDriver, text: string) =>
  app.fill(app.t('calibration:reference.label'), text);

export const scenes: Scenes = {
  averaging: { prepare: (app) => app.navigate('/calibration') },
  reference: {
    async prepare(app) {
      await measureLevel(app);
      await fillReference(app, '82.5');
    },
  },
  unsteady: {
    async prepare(app) {
      await measureLevel(app);
      await app.feed({ levelDb: 74 }, 2);
      await fillReference(app, '82.5');
    },
  },
  overload: {
    async prepare(app) {
      await measureLevel(app, { levelDb: 112, isOverloaded: true });
      await fillReference(app, '114');
    },
  },
  manual: {
    async prepare(app) {
      await measureLevel(app);
      await fillReference(app, '82.5');
      await app.press(app.t('save'));
      await measureLevel(app);
      await app.press(app.t('calibration:method.manual'));
    },
  },
  'out-of-range': {
    async prepare(app) {
      await measureLevel(app);
      await app.press(app.t('calibration:method.manual'));
      await app.fill(app.t('calibration:offset.label'), '25');
      await app.press(app.t('save'));
    },
  },
  denied: {
    async prepare(app) {
      await app.setFault('permissionDenied');
      await app.navigate('/calibration');
    },
  },
  'device-reference': {
    async prepare(app) {
      await measureLevel(app);
      await app.press(new RegExp(`^${app.t('calibration:deviceReference.title')}`));
    },
  },
  recording: {
    async prepare(app) {
      await app.startSession();
      await app.navigate('/calibration');
    },
  },
};
