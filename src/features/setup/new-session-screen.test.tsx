import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { fill, navigate, press, runAction } from '@test/support/interactions';
import { renderApp, type RenderedApp } from '@test/support/render-app';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ settings: { businessMode: 'hvac' }, ...options });
  app.services.clock.setEpochMs(Date.parse('2027-01-08T09:15:00Z'));
  await navigate('/new-session');
  return app;
}

const getOpenSession = (app: RenderedApp) => app.application.recorder.store.getState().session;

describe('name', () => {
  test('follows the fields until it is edited', async () => {
    await openForm();
    await fill('Site', 'Plant B');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('HVAC – Plant B – 2027-01-08 09:15');

    await fill('Name', 'Roof fan');
    await fill('Site', 'Plant C');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof fan');
  });

  test('takes the time of the start, not of opening the form', async () => {
    const app = await openForm();
    app.services.clock.advanceBy(5 * 60_000);
    await press('Start');
    expect(getOpenSession(app)?.name).toBe('HVAC – Inspection – 2027-01-08 09:20');
  });
});

describe('start', () => {
  test('records with the typed fields and the choices', async () => {
    const app = await openForm();
    await fill('Machine', ' Fan 3 ');
    await fill('Shift length', '7,5');
    await press(/^Standard/);
    await press(/^NIOSH/);
    await press(/^Room target/);
    await press('NR');
    await press('NR 40');
    await press('Start');

    expect(getOpenSession(app)).toMatchObject({
      machine: 'Fan 3',
      site: null,
      shiftHours: 7.5,
      standardId: 'niosh',
      hasOctaveBands: true,
      roomTarget: { scale: 'NR', value: 40 },
    });
  });

  test('drops the room target when octave bands are switched off', async () => {
    const app = await openForm();
    await press(/^Room target/);
    await press('NC 35');
    await press(/^Octave bands/);
    await press('Start');
    expect(getOpenSession(app)).toMatchObject({ hasOctaveBands: false, roomTarget: null });
  });

  test('opens the Meter and leaves no form on the stack', async () => {
    const app = await openForm();
    await fill('Site', 'Plant B');
    await press('Start');

    expect(app.getPathname()).toBe('/meter');
    expect(screen.queryByLabelText('Site', { includeHiddenElements: true })).toBeNull();
    expect(router.canDismiss()).toBe(false);
  });

  test('opens the microphone once for a double tap', async () => {
    const app = await openForm();
    const startSpy = jest.spyOn(app.services.levelSource, 'start');
    const startButton = screen.getByLabelText('Start');
    await runAction(() => [1, 2].forEach(() => fireEvent.press(startButton)));
    expect(startSpy).toHaveBeenCalledTimes(1);
  });

  test('names an invalid field beside the Start button and does not record', async () => {
    const app = await openForm();
    await fill('Shift length', '17');
    await press('Start');

    expect(screen.getByText('Shift length: Enter a value between 0.5 and 16.')).toBeOnTheScreen();
    expect(getOpenSession(app)).toBeNull();
  });

  test('leads to the Meter while a recording is in progress', async () => {
    const app = await renderApp();
    await app.startSession();
    await navigate('/new-session');
    await press('Open Meter');
    expect(app.getPathname()).toBe('/meter');
  });
});

describe('microphone failure', () => {
  test('returns to the filled form once permission is granted in the system settings', async () => {
    const { device, levelSource } = (await openForm()).services;
    levelSource.setStartFailure('permissionDenied');
    await fill('Site', 'Plant B');
    await press('Start');
    await press('Open Settings');
    expect(device.state.systemSettingsOpenCount).toBe(1);

    await runAction(() => device.setVisibility('foreground'));
    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();

    levelSource.setStartFailure(null);
    await runAction(() => device.setVisibility('foreground'));
    expect(screen.getByLabelText('Site')).toHaveDisplayValue('Plant B');
  });

  test.each([
    ['busy', 'The microphone is in use'],
    ['unavailable', 'The microphone did not start'],
  ] as const)('explains a %s microphone and starts on retry', async (failure, expectedTitle) => {
    const app = await openForm();
    app.services.levelSource.setStartFailure(failure);
    await press('Start');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    app.services.levelSource.setStartFailure(null);
    await press('Try again');
    expect(app.getPathname()).toBe('/meter');
  });
});

test('fills the site from a recent one', async () => {
  await openForm({ seed: (application) => addScriptedSession(application, { site: 'Plant B' }) });
  await press('Plant B');
  expect(screen.getByLabelText('Site')).toHaveDisplayValue('Plant B');
});

test('asks before it discards typed text', async () => {
  const app = await openForm();
  await fill('Notes', 'Guard open');
  await press('Close');
  expect(app.getPathname()).toBe('/new-session');

  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

test('reports a missing session to copy', async () => {
  await renderApp({ url: '/new-session?from=missing' });
  expect(screen.getByText('Inspection not found')).toBeOnTheScreen();
});

test('the limits link opens the standard chosen in the form, not the default', async () => {
  await openForm();
  await press(/^Standard,/);
  await press(/^NR-15/);

  await press('Limits and allowed times');

  expect(screen.getByRole('heading', { name: 'NR-15 Anexo 1' })).toBeOnTheScreen();
});
