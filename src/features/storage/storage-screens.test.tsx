import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { createFormatter } from '@/application/localization/formatter';
import { DATABASE_FILE_NAME } from '@/infrastructure/database/database-files';
import { type NodeServices } from '@dev/fakes/node-services';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { corruptRootPage } from '@test/support/database-file';
import { advanceTimers, navigate, press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

const { t } = createFormatter('en');
const FIXTURE_PATH = 'test/fixtures/schema-v1.sqlite';
const CREATE_ROW = /^Create backup, /;
const RESTORE_ROW = /^Restore a backup, /;
const START_FRESH_ROW = /^Start fresh, /;

function writeInvalidDatabase(_services: NodeServices, directory: string) {
  writeFileSync(path.join(directory, DATABASE_FILE_NAME), 'not a database '.repeat(100));
}

describe('the backup screen', () => {
  test('shares a backup and shows its date', async () => {
    const app = await renderApp({ url: '/backup' });

    await press(CREATE_ROW);

    expect(app.services.exportState.sharedFiles).toMatchObject([
      { fileName: expect.stringMatching(/^Decimark .* - backup\.sqlite$/) },
    ]);
    expect(screen.getByLabelText('Last backup, 11 January 2027 09:30')).toBeOnTheScreen();
  });

  test('shows what a backup holds, and lists its inspections after the restore', async () => {
    const app = await renderApp();
    await navigate('/backup');
    app.services.filePicker.selectFile(FIXTURE_PATH);

    await press(RESTORE_ROW);
    expect(screen.getByLabelText('Inspections, 2')).toBeOnTheScreen();
    await press(t('storage:restore.confirm'));
    await press(t('done'));
    await press(t('back'));

    expect(screen.getByText('Grinder')).toBeOnTheScreen();
  });

  test('names the cause when it refuses a file', async () => {
    const app = await renderApp({ url: '/backup' });
    app.services.filePicker.selectFile('package.json');

    await press(RESTORE_ROW);

    expect(screen.getByText(t('storage:defect.foreign'))).toBeOnTheScreen();
  });

  test('says why backup and restore are unavailable during a recording', async () => {
    const app = await renderApp({ url: '/backup' });

    await app.startSession();

    expect(screen.getByText(t('storage:blocked.recording'))).toBeOnTheScreen();
    expect(screen.getByLabelText(CREATE_ROW)).toBeDisabled();
    expect(screen.getByLabelText(RESTORE_ROW)).toBeDisabled();
  });
});

test('shows a banner from a failed write until a retry saves the inspection', async () => {
  const app = await renderApp();
  await app.startSession();
  app.services.sqlDriver.setWritesFailing(true);
  await app.feed(88, 12);
  expect(screen.getByText(t('storage:unsaved.recording'))).toBeOnTheScreen();
  await runAction(app.application.recorder.stop);

  await press(t('retry'));
  expect(screen.getByText(t('storage:unsaved.storageFull'))).toBeOnTheScreen();
  app.services.sqlDriver.setWritesFailing(false);
  await press(t('retry'));

  expect(screen.queryByText(t('storage:unsaved.storageFull'))).toBeNull();
});

describe('a database that cannot be used', () => {
  test('is replaced by an empty one only after a confirmation', async () => {
    const app = await renderApp({ beforeLaunch: writeInvalidDatabase });
    await press(START_FRESH_ROW);
    await press(t('cancel'));
    expect(screen.getByText(t('storage:openFailure.corrupt'))).toBeOnTheScreen();

    await press(START_FRESH_ROW);
    await press(t('storage:startFresh.title'));

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('is replaced by a backup', async () => {
    const app = await renderApp({ beforeLaunch: writeInvalidDatabase });
    app.services.filePicker.selectFile(FIXTURE_PATH);

    await press(RESTORE_ROW);
    await press(t('storage:restore.confirm'));
    await advanceTimers();

    expect(screen.getByText('Grinder')).toBeOnTheScreen();
  });

  test('leads to the recovery options when only a later query finds the damage', async () => {
    await renderApp({
      seed: (application) => addScriptedSession(application, { id: 'press' }),
      beforeLaunch: (_services, directory) =>
        corruptRootPage(path.join(directory, DATABASE_FILE_NAME), 'samples'),
    });
    await navigate('/session/press');

    await press(t('storage:recoveryOptions'));

    expect(screen.getByLabelText(RESTORE_ROW)).toBeEnabled();
    expect(screen.getByLabelText(START_FRESH_ROW)).toBeEnabled();
  });
});

test('keeps recording through a rendering error, and saves from the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({ url: '/backup' });
  await app.startSession();
  await app.feed(88, 5);
  const failingClock = jest.spyOn(app.services.clock, 'getUtcOffsetMin').mockImplementation(() => {
    throw new Error('simulated rendering error');
  });
  await runAction(() =>
    app.application.settings.updateSettings({ lastBackupAt: '2027-01-01T00:00:00.000Z' }),
  );
  failingClock.mockRestore();

  await app.feed(88, 10);
  await press(t('storage:renderError.stop'));

  expect(screen.queryByText(t('storage:renderError.title'))).toBeNull();
  expect(await app.application.library.listSessions({})).toMatchObject([
    { durationSec: 15, wasRecovered: false },
  ]);
});
