import { fireEvent, screen } from '@testing-library/react-native';

import type { Application } from '@/application/application';
import { advanceTimers, fill, navigate, press, runAction } from '@test/support/interactions';
import { listSavedSessions, renderRecording } from '@test/support/meter-actions';
import { renderApp, type RenderedApp } from '@test/support/render-app';

const url = '/calibration';

function findSavedCalibration({ application }: RenderedApp) {
  return application.storage.calibrations.findActiveCalibration();
}

function seedCalibration({ calibration }: Application) {
  return calibration.saveCalibration({ offsetDb: 3, referenceDb: null, referenceMeter: null });
}

async function renderWithLevel(levelDb: number) {
  const app = await renderApp({ url });
  await app.feed(levelDb, 5);
  return app;
}

describe('live level', () => {
  test('leaves out the saved offset', async () => {
    const app = await renderApp({ url, seed: seedCalibration });
    await app.feed(80, 5);
    expect(screen.getByLabelText('80.0 dB(A)')).toBeOnTheScreen();
    expect(screen.getByText('Steady')).toBeOnTheScreen();
  });

  test('says when it is not steady', async () => {
    const app = await renderWithLevel(80);
    await app.feed(85, 1);
    expect(screen.getByText('Not steady')).toBeOnTheScreen();
  });

  test('releases the microphone on leaving', async () => {
    const { services } = await renderWithLevel(80);
    await press('Back');
    expect(services.levelSource.isStarted()).toBe(false);
  });
});

describe('reference reading', () => {
  test('saves the offset that was shown, although the level changed since', async () => {
    const app = await renderWithLevel(80);
    await fill('Reference reading', '82,5');
    await fill('Reference meter name', ' NL-52 ');
    await app.feed(70, 5);
    expect(screen.getByLabelText('New offset +2.5 dB')).toBeOnTheScreen();
    await press('Save');

    expect(await findSavedCalibration(app)).toMatchObject({
      offsetDb: 2.5,
      referenceDb: 82.5,
      referenceMeter: 'NL-52',
      createdAt: new Date(app.services.clock.getEpochMs()).toISOString(),
    });
  });

  test('Retake uses the current level', async () => {
    const app = await renderWithLevel(80);
    await fill('Reference reading', '82.5');
    await app.feed(84, 5);
    await press('Retake');
    expect(screen.getByLabelText('New offset −1.5 dB')).toBeOnTheScreen();
  });

  test('is refused until the average is complete', async () => {
    const app = await renderApp({ url });
    await app.feed(80, 4);
    await fill('Reference reading', '82.5');
    await press('Save');
    expect(screen.getByText(/has not measured for 5 s/)).toBeOnTheScreen();

    await app.feed(80, 1);
    expect(screen.getByLabelText('New offset +2.5 dB')).toBeOnTheScreen();
  });

  test('is not compared with the last level before the signal was lost', async () => {
    const app = await renderWithLevel(80);
    await advanceTimers(3000);
    await fill('Reference reading', '82.5');
    await press('Save');
    expect(await findSavedCalibration(app)).toBeNull();
  });

  test('is refused after an overload', async () => {
    const app = await renderApp({ url });
    await app.feed({ levelDb: 110, isOverloaded: true }, 5);
    await fill('Reference reading', '114');
    await press('Save');
    expect(screen.getByText(/microphone was overloaded/)).toBeOnTheScreen();
    expect(await findSavedCalibration(app)).toBeNull();
  });

  test('is refused when its offset is out of range', async () => {
    const app = await renderWithLevel(60);
    await fill('Reference reading', '85');
    await press('Save');
    expect(screen.getByText(/offset of \+25.0 dB, beyond ±20 dB/)).toBeOnTheScreen();
    expect(await findSavedCalibration(app)).toBeNull();
  });

  test('is not discarded without a question', async () => {
    await renderWithLevel(80);
    await fill('Reference reading', '82.5');
    await press('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('survives a failed write', async () => {
    const app = await renderWithLevel(80);
    await fill('Reference reading', '82.5');
    app.services.sqlDriver.setWritesFailing(true);
    await press('Save');
    app.services.sqlDriver.setWritesFailing(false);
    await press('Try again');
    expect(await findSavedCalibration(app)).toMatchObject({ offsetDb: 2.5 });
  });
});

describe('manual offset', () => {
  test('follows the slider and the step buttons', async () => {
    await renderApp({ url });
    await press('Manual offset');
    await runAction(() =>
      fireEvent(screen.getByLabelText('Offset slider'), 'valueChange', -4.19999),
    );
    await press('Increase by 0.1 dB');
    expect(screen.getByLabelText('Offset')).toHaveDisplayValue('−4.1');
  });

  test('works without the microphone', async () => {
    const app = await renderApp({
      url,
      beforeLaunch: ({ levelSource }) => levelSource.setStartFailure('permissionDenied'),
    });
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
    await press('Manual offset');
    await fill('Offset', '−2.5');
    await press('Save');
    expect(await findSavedCalibration(app)).toMatchObject({ offsetDb: -2.5, referenceDb: null });
  });

  test('does not change a past session', async () => {
    const app = await renderRecording();
    await app.feed(80, 12);
    await runAction(app.application.recorder.stop);
    await navigate(url);
    await press('Manual offset');
    await fill('Offset', '5');
    await press('Save');
    expect(await findSavedCalibration(app)).toMatchObject({ offsetDb: 5 });
    expect(await listSavedSessions(app)).toMatchObject([{ leqDb: 80, calibrationOffsetDb: 0 }]);
  });
});

test('Reset returns to "Not calibrated"', async () => {
  const app = await renderApp({ url, seed: seedCalibration });
  await press('Reset');
  await press('Reset to 0');
  expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  expect(await findSavedCalibration(app)).toBeNull();
});

describe('device reference', () => {
  async function enterDeviceReference(text: string) {
    const app = await renderApp({ url, seed: seedCalibration });
    await press(/^Device reference/);
    await fill('Device reference', text);
    await press('Change');
    return app;
  }

  test('a change shifts the level and resets the offset', async () => {
    const app = await enterDeviceReference('100');
    await app.feed(80, 5);
    expect(screen.getByLabelText('86.0 dB(A)')).toBeOnTheScreen();
    expect(await findSavedCalibration(app)).toBeNull();
  });

  test.each(['94,0', '200'])('entering %s keeps the offset', async (text) => {
    const app = await enterDeviceReference(text);
    expect(await findSavedCalibration(app)).toMatchObject({ offsetDb: 3 });
  });
});

test('is unavailable during a recording, which goes on', async () => {
  const app = await renderRecording();
  await navigate(url);
  expect(screen.getByText('An inspection is in progress')).toBeOnTheScreen();
  await app.feed(80, 2);
  await press('Open Meter');
  expect(screen.getByText('Recording 0:02')).toBeOnTheScreen();
});
