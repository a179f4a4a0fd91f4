import type { AppDriver } from '@dev/browser/app-driver';
import type { Scenes } from '@dev/screenshots/scene';

async function openRow(app: AppDriver, title: string): Promise<void> {
  await app.navigate('/settings');
  await app.page.getByRole('button', { name: title }).first().click();
}

export const scenes: Scenes = {
  defaults: { isFullHeight: true, prepare: (app) => app.navigate('/settings') },
  filled: {
    isFullHeight: true,
    async prepare(app) {
      await app.updateSettings({
        inspectorName: 'Site safety officer',
        companyName: 'Industrial Ventilation, Acoustics and Commissioning Services International',
        lastBackupAt: '2027-01-08T09:15:00.000Z',
      });
      await app.page.evaluate(() =>
        window.decimark
          .getApplication()
          .calibration.saveCalibration({ offsetDb: 2.5, referenceDb: null, referenceMeter: null }),
      );
      await app.navigate('/settings');
    },
  },
  'dose-threshold': { prepare: (app) => openRow(app, app.t('exposure:parameter.threshold')) },
  'sustained-duration': { prepare: (app) => openRow(app, app.t('settings:sustainedDuration')) },
  language: { prepare: (app) => openRow(app, app.t('settings:language.title')) },
  'inspector-too-long': {
    async prepare(app) {
      await openRow(app, app.t('exposure:field.inspectorName'));
      await app.fill(app.t('exposure:field.name'), 'Safety officer '.repeat(20));
      await app.press(app.t('save'));
    },
  },
  'delete-while-recording': {
    async prepare(app) {
      await app.startSession();
      await openRow(app, app.t('settings:deleteAll.title'));
    },
  },
  about: { isFullHeight: true, prepare: (app) => app.navigate('/about') },
};
