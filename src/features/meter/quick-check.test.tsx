import { screen } from '@testing-library/react-native';

import type { MicrophoneFailure } from '@/application/ports/level-source';
import { advanceTimers, navigate, press, runAction } from '@test/support/interactions';
import { backgroundAndForegroundApp, listSavedSessions } from '@test/support/meter-actions';
import { renderApp } from '@test/support/render-app';

async function startQuickCheck(failure: MicrophoneFailure | null = null) {
  const app = await renderApp({
    url: '/meter',
    settings: { defaultStandardId: 'eu' },
    seed: ({ calibration }) =>
      calibration.saveCalibration({ offsetDb: 2, referenceDb: null, referenceMeter: null }),
  });
  app.services.levelSource.setStartFailure(failure);
  await press('Quick check');
  return app;
}

test('the idle Meter leaves the microphone off', async () => {
  const { services } = await renderApp({ url: '/meter' });
  expect(services.levelSource.isStarted()).toBe(false);
});

test('shows the calibrated level against the default standard', async () => {
  const app = await startQuickCheck();
  await app.feed(79, 1);
  expect(screen.getByLabelText('81.0 dB(A)')).toBeOnTheScreen();
  expect(screen.getByText('Above action level')).toBeOnTheScreen();
});

test('stores nothing', async () => {
  const app = await startQuickCheck();
  await app.feed(95, 12);
  await press('End check');
  expect(await listSavedSessions(app)).toEqual([]);
  expect(await app.application.storage.sessions.listOpenSessions()).toEqual([]);
});

test('ends when the user leaves the tab', async () => {
  const { services } = await startQuickCheck();
  await press('Home');
  expect(services.levelSource.isStarted()).toBe(false);
  await press('Meter');
  expect(services.levelSource.isStarted()).toBe(false);
});

test('releases the microphone in the background, and continues on return', async () => {
  const { services } = await startQuickCheck();
  await runAction(() => services.device.setVisibility('background'));
  expect(services.levelSource.isStarted()).toBe(false);
  await runAction(() => services.device.setVisibility('foreground'));
  expect(services.levelSource.isStarted()).toBe(true);
});

test('hands the microphone to Calibration', async () => {
  const app = await startQuickCheck();
  await navigate('/calibration');
  await app.feed(80, 5);
  expect(screen.getByLabelText('80.0 dB(A)')).toBeOnTheScreen();
});

test('notices permission granted in the system settings', async () => {
  const app = await startQuickCheck('permissionDenied');
  await press('Open Settings');
  app.services.levelSource.setStartFailure(null);
  await backgroundAndForegroundApp(app);
  await app.feed(60, 1);
  expect(screen.getByLabelText('62.0 dB(A)')).toBeOnTheScreen();
});

test('names a microphone that is in use', async () => {
  await startQuickCheck('busy');
  expect(screen.getByText('The microphone is in use')).toBeOnTheScreen();
});

test('replaces the last level with "No signal"', async () => {
  const app = await startQuickCheck();
  await app.feed(60, 1);
  await advanceTimers(3000);
  expect(screen.getByText('No signal')).toBeOnTheScreen();
  expect(screen.queryByLabelText('62.0 dB(A)')).toBeNull();
});
