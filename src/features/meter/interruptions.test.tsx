import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MAX_SESSION_DURATION_SEC } from '@/domain/session/session';
import { advanceTimers, navigate, press, runAction } from '@test/support/interactions';
import {
  backgroundAndForegroundApp,
  listSavedEvents,
  listSavedSessions,
  renderRecording,
  stopRecording,
} from '@test/support/meter-actions';
import { renderApp } from '@test/support/render-app';

const SILENCE_MS = 3000;

describe('background', () => {
  test('releases the microphone', async () => {
    const { services } = await renderRecording();
    await runAction(() => services.device.setVisibility('background'));
    expect(services.levelSource.isStarted()).toBe(false);
  });

  test.each(['/meter', '/settings', '/calibration'])(
    'asks "Resume?" on return to %s',
    async (url) => {
      const app = await renderRecording();
      await navigate(url);
      await backgroundAndForegroundApp(app);
      expect(screen.getByText('Resume?')).toBeOnTheScreen();

      await press('Resume');
      expect(app.services.levelSource.isStarted()).toBe(true);
      expect(screen.queryByText('Resume?')).toBeNull();
    },
  );

  test('asks when a call first showed as no signal', async () => {
    const app = await renderRecording();
    await advanceTimers(SILENCE_MS);
    await backgroundAndForegroundApp(app);
    expect(screen.getByText('Resume?')).toBeOnTheScreen();
  });

  test('does not ask after a pause by the user', async () => {
    const app = await renderRecording();
    await press('Pause');
    await backgroundAndForegroundApp(app);
    expect(screen.queryByText('Resume?')).toBeNull();
  });

  test("Android's permission dialog, which reports as background, does not pause", async () => {
    const app = await renderApp({ url: '/meter' });
    const { device, levelSource } = app.services;
    const startLevelSource = levelSource.start;
    jest.spyOn(levelSource, 'start').mockImplementation((options) => {
      device.setVisibility('background');
      device.setVisibility('foreground');
      return startLevelSource(options);
    });
    await app.startSession();
    await app.feed(80, 2);
    expect(screen.getByText('Recording 0:02')).toBeOnTheScreen();
  });

  test('stays paused when the question is declined', async () => {
    const app = await renderRecording();
    await backgroundAndForegroundApp(app);
    await press('Stay paused');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(app.services.levelSource.isStarted()).toBe(false);
  });
});

describe('no signal', () => {
  test('pauses, and can be resumed', async () => {
    const app = await renderRecording();
    await app.feed(80, 2);
    await advanceTimers(SILENCE_MS);
    expect(screen.getByText('No signal')).toBeOnTheScreen();

    await press('Resume');
    await app.feed(80, 1);
    expect(screen.getByText('Recording 0:03')).toBeOnTheScreen();
  });

  test('is announced', async () => {
    await renderRecording();
    await advanceTimers(SILENCE_MS);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'No signal. Recording paused',
    );
  });

  test('asks "Resume?" while the Meter is hidden', async () => {
    await renderRecording();
    await navigate('/settings');
    await advanceTimers(SILENCE_MS);
    expect(screen.getByText('Resume?')).toBeOnTheScreen();
  });
});

describe('failed resume', () => {
  test('names a busy microphone and can be retried', async () => {
    const app = await renderRecording();
    await backgroundAndForegroundApp(app);
    app.services.levelSource.setStartFailure('busy');
    await press('Resume');
    expect(screen.getByText('The microphone is in use')).toBeOnTheScreen();

    app.services.levelSource.setStartFailure(null);
    await press('Try again');
    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  test('leads to the system settings without permission', async () => {
    const { services } = await renderRecording();
    await press('Pause');
    services.levelSource.setStartFailure('permissionDenied');
    await press('Resume');
    await press('Open Settings');
    expect(services.device.state.systemSettingsOpenCount).toBe(1);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

test('paused time is excluded from every figure', async () => {
  const app = await renderRecording();
  await app.feed(90, 6);
  await press('Pause');
  await app.feed(110, 60);
  await press('Resume');
  await app.feed(90, 6);
  await stopRecording();
  expect(await listSavedSessions(app)).toMatchObject([
    { durationSec: 12, leqDb: 90, peakDb: 90, twaDb: 90, breachCount: 0 },
  ]);
});

test('stops and saves at 12 h, and says so', async () => {
  const app = await renderRecording();
  await navigate('/settings');
  await runAction(() =>
    app.services.levelSource.emitSegment({
      levelDb: 70,
      durationSec: MAX_SESSION_DURATION_SEC + 5,
    }),
  );
  await navigate('/meter');
  expect(screen.getByText('Stopped after 12 hours')).toBeOnTheScreen();
  expect(await listSavedSessions(app)).toMatchObject([{ durationSec: MAX_SESSION_DURATION_SEC }]);
});

test.each(['recording', 'paused'])('recovers a session left %s by a crash', async (status) => {
  const crashedApp = await renderRecording();
  await crashedApp.feed(95, 12);
  if (status === 'paused') await press('Pause');
  const app = await crashedApp.restartApp({ url: '/meter' });

  expect(screen.getByText('Inspection recovered')).toBeOnTheScreen();
  expect(await listSavedSessions(app)).toMatchObject([{ durationSec: 12, twaDb: 95 }]);
  expect(await listSavedEvents(app, ['breachEnd'])).toMatchObject([{ startT: 12 }]);
});
