import { screen } from '@testing-library/react-native';

import { createFormatter } from '@/application/localization/formatter';
import { StorageError } from '@/application/ports/storage-error';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { navigate, press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

const { t } = createFormatter('en');

test('opens on Home and switches tabs', async () => {
  const app = await renderApp();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();

  await press(screen.getByRole('tab', { name: 'Settings' }));

  expect(app.getPathname()).toBe('/settings');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('opens a link to a tab', async () => {
  await renderApp({ url: '/knowledge' });
  expect(screen.getByRole('tab', { name: 'Knowledge' })).toBeSelected();
});

test('keeps every other route closed until the disclaimer is accepted', async () => {
  const app = await renderApp({ url: '/meter', settings: { disclaimerAccepted: false } });
  expect(app.getPathname()).toBe('/onboarding');

  await navigate('/settings');
  expect(app.getPathname()).toBe('/onboarding');

  await runAction(() => app.application.settings.updateSettings({ disclaimerAccepted: true }));
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('returns to onboarding when all data is deleted', async () => {
  const app = await renderApp({ url: '/settings' });
  await runAction(app.application.deleteAllData);
  expect(app.getPathname()).toBe('/onboarding');
});

test('leads from an unknown link to Home', async () => {
  const app = await renderApp({ url: '/unknown' });
  await press('Go to Home');
  expect(app.getPathname()).toBe('/');
});

test('opens the database on retry after a failure', async () => {
  await renderApp({
    beforeLaunch: ({ storageProvider }) =>
      jest
        .spyOn(storageProvider, 'openStorage')
        .mockRejectedValueOnce(new StorageError('unavailable', 'database is locked')),
  });
  expect(screen.queryByRole('tab')).toBeNull();

  await press(t('retry'));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('recovers a recording that a crash interrupted', async () => {
  const app = await renderApp({
    seed: (application) =>
      addScriptedSession(application, { startedAt: '2027-01-01T08:00:00.000Z' }),
  });
  await app.startSession({ standardId: 'niosh' });
  await app.feed(88, 60);

  const { application } = await app.restartApp();

  expect(await application.library.listSessions({})).toMatchObject([
    { durationSec: 60, leqDb: 88, wasRecovered: true },
    { durationSec: 60, leqDb: 70, wasRecovered: false },
  ]);
});
