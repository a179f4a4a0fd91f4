import { readFile } from 'node:fs/promises';

import type { RestoreState } from '@/application/backup/restore';
import type { StorageFailure } from '@/application/ports/storage-error';
import type { AppDriver } from '@dev/browser/app-driver';
import type { Scenes } from '@dev/screenshots/scene';

const getRowLabel = (title: string) => new RegExp(`^${title}, `);

async function createBackup(app: AppDriver) {
  await app.loadSampleData();
  await app.navigate('/backup');
  const downloadEvent = app.page.waitForEvent('download');
  await app.press(getRowLabel(app.t('storage:backup.create')));
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function pickFile(app: AppDriver, file: { name: string; buffer: Buffer }): Promise<void> {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.press(getRowLabel(app.t('storage:restore.title')));
  await (await chooserEvent).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

async function showRestoreState(app: AppDriver, state: RestoreState): Promise<void> {
  await app.navigate('/backup');
  await app.page.evaluate(
    (state) => window.decimark.getApplication().restore.store.setState(state, true),
    state,
  );
}

function showOpenFailure(app: AppDriver, failure: StorageFailure): Promise<void> {
  return app.page.evaluate(
    (failure) => window.decimark.launcher.store.setState({ status: 'failed', failure }, true),
    failure,
  );
}

function showRecoveryOptions(app: AppDriver): Promise<void> {
  return app.page.evaluate(() => window.decimark.launcher.showRecoveryOptions());
}

export const scenes: Scenes = {
  backup: { prepare: (app) => app.navigate('/backup') },
  'backup-made': { prepare: createBackup },
  'backup-unsaved': {
    async prepare(app) {
      await app.startSession();
      await app.setFault('failingWrites');
      await app.feed('grinder', 20);
      await app.stopSession();
      await app.navigate('/backup');
    },
  },
  'restore-preview': {
    async prepare(app) {
      await pickFile(app, await createBackup(app));
      await app.getControl(app.t('storage:restore.confirm')).waitFor();
    },
  },
  'restore-progress': {
    prepare: (app) => showRestoreState(app, { status: 'restoring', fraction: 0.4 }),
  },
  'restore-done': {
    async prepare(app) {
      const backup = await createBackup(app);
      await app.page.evaluate(() => window.decimark.getApplication().storage.deleteAllData());
      await pickFile(app, backup);
      await app.press(app.t('storage:restore.confirm'));
      await app.getControl(app.t('done')).waitFor();
    },
  },
  'restore-refused': {
    async prepare(app) {
      await app.navigate('/backup');
      await pickFile(app, { name: 'notes.txt', buffer: Buffer.alloc(2000, 'notes') });
      await app.getControl(app.t('storage:restore.chooseFile')).waitFor();
    },
  },
  'open-failure': { prepare: (app) => showOpenFailure(app, 'newerVersion') },
  'meter-unsaved': {
    async prepare(app) {
      await app.startSession();
      await app.setFault('failingWrites');
      await app.feed('grinder', 20);
      await app.navigate('/meter');
    },
  },
  'recovery-options': { prepare: showRecoveryOptions },
  'recovery-start-fresh': {
    async prepare(app) {
      await showRecoveryOptions(app);
      await app.press(getRowLabel(app.t('storage:startFresh.title')));
    },
  },
  'recovery-restored': {
    async prepare(app) {
      const backup = await createBackup(app);
      await app.navigate('/');
      await showRecoveryOptions(app);
      await pickFile(app, backup);
      await app.press(app.t('storage:restore.confirm'));
      await app.page.getByRole('tablist').first().waitFor();
    },
  },
};
