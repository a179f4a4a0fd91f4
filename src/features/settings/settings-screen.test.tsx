import { screen } from '@testing-library/react-native';

import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { fill, press, runAction } from '@test/support/interactions';
import { renderApp, type RenderedApp } from '@test/support/render-app';

function loadStoredSettings(app: RenderedApp) {
  return app.application.storage.settings.loadSettings();
}

function listSessions(app: RenderedApp) {
  return app.application.library.listSessions({});
}

async function selectOption(rowLabel: RegExp, optionLabel: string | RegExp): Promise<void> {
  await press(rowLabel);
  await press(screen.getByRole('radio', { name: optionLabel }));
}

describe('choices', () => {
  test.each([
    [/^Business mode/, 'HVAC', { businessMode: 'hvac' }],
    [/^Default standard/, /^NIOSH/, { defaultStandardId: 'niosh' }],
    [/^Sustained noise level/, 'Above the limit', { sustainedAboveDb: 'limit' }],
    [/^Sustained noise minimum duration/, '30 s', { sustainedMinSec: 30 }],
    [/^Dose threshold/, /^Action level/, { doseThreshold: 'actionLevel' }],
    [/^Chart resolution/, /^High/, { chartResolution: 'high' }],
  ])('stores and shows the choice for %s', async (rowLabel, optionLabel, expected) => {
    const app = await renderApp({ url: '/settings' });

    await selectOption(rowLabel, optionLabel);

    expect(await loadStoredSettings(app)).toMatchObject(expected);
    expect(screen.getByText(optionLabel)).toBeOnTheScreen();
  });

  test('applies a dose threshold to the next inspection, not to the one in progress', async () => {
    const app = await renderApp({ url: '/settings' });
    await app.startSession({ standardId: 'niosh' });

    await selectOption(/^Dose threshold/, /^Action level/);
    await app.feed(84, 2);
    const firstSession = await runAction(app.application.recorder.stop);
    await app.startSession({ standardId: 'niosh' });
    await app.feed(84, 2);
    const secondSession = await runAction(app.application.recorder.stop);

    expect(firstSession?.dosePct).toBeGreaterThan(0);
    expect(secondSession?.dosePct).toBe(0);
  });

  test('applies a language at once', async () => {
    await renderApp({ url: '/settings', settings: { lastBackupAt: '2027-03-08T12:00:00.000Z' } });

    await selectOption(/^Language/, 'Deutsch');

    expect(screen.getByText(/8\. März 2027/)).toBeOnTheScreen();
  });

  test('keeps recording through a change of language', async () => {
    const app = await renderApp({ url: '/settings' });
    await app.startSession();
    await app.feed(84, 2);

    await selectOption(/^Language/, 'Deutsch');
    await app.feed(84, 2);

    expect(await runAction(app.application.recorder.stop)).toMatchObject({ durationSec: 4 });
  });

  test('reports a failed write and keeps the previous value', async () => {
    const app = await renderApp({ url: '/settings' });
    app.services.sqlDriver.setWritesFailing(true);

    await selectOption(/^Business mode/, 'HVAC');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await press('Cancel');

    expect(screen.getByLabelText('Business mode, General')).toBeOnTheScreen();
  });
});

describe('names for reports', () => {
  test.each([
    [
      /^Inspector/,
      '  Safety officer ',
      { inspectorName: 'Safety officer', companyName: 'Plant services' },
    ],
    [/^Company/, '  ', { companyName: null }],
  ])('stores the trimmed text of %s, or null if it is blank', async (rowLabel, text, expected) => {
    const app = await renderApp({ url: '/settings', settings: { companyName: 'Plant services' } });

    await press(rowLabel);
    await fill('Name', text);
    await press('Save');

    expect(await loadStoredSettings(app)).toMatchObject(expected);
  });

  test('rejects more than 200 characters', async () => {
    const app = await renderApp({ url: '/settings' });

    await press(/^Inspector/);
    await fill('Name', 'a'.repeat(201));
    await press('Save');

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(await loadStoredSettings(app)).toMatchObject({ inspectorName: null });
  });

  test('keeps the typed text after a failed write', async () => {
    const app = await renderApp({ url: '/settings' });
    app.services.sqlDriver.setWritesFailing(true);

    await press(/^Inspector/);
    await fill('Name', 'Safety officer');
    await press('Save');
    await press('Cancel');

    expect(screen.getByDisplayValue('Safety officer')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('shows a new calibration at once', async () => {
    const app = await renderApp({ url: '/settings' });
    expect(screen.getByLabelText('Calibration, Not calibrated')).toBeOnTheScreen();

    const input = { offsetDb: 2.5, referenceDb: null, referenceMeter: null };
    await runAction(() => app.application.calibration.saveCalibration(input));

    expect(screen.getByLabelText(/^Calibration, Offset \+2\.5 dB/)).toBeOnTheScreen();
  });

  test.each([
    [/^Calibration/, '/calibration'],
    ['Backup, No backup yet', '/backup'],
  ])('leads from %s to %s', async (label, expectedPathname) => {
    const app = await renderApp({ url: '/settings' });
    await press(label);
    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('shows the version, disclaimer, privacy statement and credits under About', async () => {
    const app = await renderApp({ url: '/settings' });

    await press('About');

    expect(screen.getByText(`Version ${app.services.device.info.appVersion}`)).toBeOnTheScreen();
    for (const text of [/indicative only/, /collects no data/, /model-translated/, /Wanted Sans/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('Delete all data', () => {
  function renderAppWithSession() {
    return renderApp({
      url: '/settings',
      settings: { businessMode: 'hvac' },
      seed: (application) =>
        addScriptedSession(application, { startedAt: '2027-01-01T08:00:00.000Z' }),
    });
  }

  test('deletes nothing on Cancel', async () => {
    const app = await renderAppWithSession();

    await press('Delete all data');
    expect(screen.queryByText(/will be stopped/)).toBeNull();
    await press('Cancel');

    expect(await listSessions(app)).toHaveLength(1);
  });

  test('returns to first launch, also after a restart', async () => {
    const app = await renderAppWithSession();

    await press('Delete all data');
    await press('Delete');
    expect(app.getPathname()).toBe('/onboarding');

    const restartedApp = await app.restartApp();
    expect(restartedApp.getPathname()).toBe('/onboarding');
    expect(await listSessions(restartedApp)).toEqual([]);
    expect(await loadStoredSettings(restartedApp)).toMatchObject({ businessMode: 'general' });
  });

  test('warns about a recording in progress and deletes it too', async () => {
    const app = await renderApp({ url: '/settings' });
    await app.startSession();
    await app.feed(88, 3);

    await press('Delete all data');
    expect(screen.getByText(/in progress will be stopped and deleted/)).toBeOnTheScreen();
    await press('Delete');

    expect(app.application.recorder.isActive()).toBe(false);
    expect(await listSessions(app)).toEqual([]);
  });

  test('reports a failed deletion and keeps the data', async () => {
    const app = await renderAppWithSession();
    app.services.sqlDriver.setWritesFailing(true);

    await press('Delete all data');
    await press('Delete');

    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
    expect(await listSessions(app)).toHaveLength(1);
  });
});
