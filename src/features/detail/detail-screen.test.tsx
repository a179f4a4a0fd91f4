import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { LevelChart } from '@/design-system/charts/level-chart';
import { expandSegments } from '@dev/sample-data/add-scripted-session';
import { navigate, press, runAction } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';
import { renderSession, SESSION_ID } from '@test/support/render-session';
import { requireValue } from '@test/support/require-value';

const LOUD_LEVELS = expandSegments([{ levelDb: 95, durationSec: 30, lcPeakDb: 110 }]);

describe('result', () => {
  test('gives the verdict with its reason, figures and next steps', async () => {
    await renderSession({ levels: LOUD_LEVELS });

    expect(screen.getByRole('heading', { name: 'Limit exceeded' })).toBeOnTheScreen();
    expect(screen.getByText('Follow up with certified equipment')).toBeOnTheScreen();
    expect(screen.getByText('The TWA is above the limit of 90 dB(A).')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shift dose 200 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('LCpeak 110.0')).toBeOnTheScreen();
    expect(screen.getByText(/^Apply feasible engineering/)).toBeOnTheScreen();
  });

  test('is inconclusive, with levels as lower bounds, after an overload', async () => {
    await renderSession({
      levels: expandSegments([{ levelDb: 70, durationSec: 30, isOverloaded: true }]),
    });

    expect(screen.getByRole('heading', { name: 'Inconclusive' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Leq, at least 70.0')).toBeOnTheScreen();
  });

  test('has no TWA under 10 s', async () => {
    await renderSession({ levels: LOUD_LEVELS.slice(0, 9) });

    expect(screen.getByLabelText('TWA, 8 h —')).toBeOnTheScreen();
    expect(screen.getByText(/^Too short for TWA\./)).toBeOnTheScreen();
  });

  test('rates a room separately from the hearing verdict', async () => {
    const bandLevelsDb = [50, 56, 40, 35, 30, 28, 25, 22];
    await renderSession({
      hasOctaveBands: true,
      roomTarget: { scale: 'NC', value: 35 },
      levels: expandSegments([{ levelDb: 42, durationSec: 20, bandLevelsDb }]),
    });

    expect(screen.getByRole('heading', { name: 'No action' })).toBeOnTheScreen();
    expect(screen.getAllByText('Exceeds target by 4 dB at 125 Hz')).not.toHaveLength(0);
    expect(screen.getByLabelText('NC 40 Governed by 125 Hz')).toBeOnTheScreen();
  });

  test('says that a session was recovered', async () => {
    const firstRun = await renderApp();
    await firstRun.startSession();
    await firstRun.feed(80, 12);
    const { id } = requireValue(firstRun.application.recorder.store.getState().session);

    await firstRun.restartApp({ url: `/session/${id}` });

    expect(screen.getByText(/^Recovered after the app closed/)).toBeOnTheScreen();
  });

  test('shows an unsaved session under the save error until a retry succeeds', async () => {
    const app = await renderApp();
    await app.startSession();
    app.services.sqlDriver.setWritesFailing(true);
    await app.feed(95, 12);
    const { id } = requireValue(await runAction(app.application.recorder.stop));
    await navigate(`/session/${id}`);
    expect(screen.getByRole('heading', { name: 'Limit exceeded' })).toBeOnTheScreen();

    app.services.sqlDriver.setWritesFailing(false);
    await press('Try again');

    expect(screen.queryByLabelText('Try again')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Limit exceeded' })).toBeOnTheScreen();
  });

  test('says that an unknown session was not found', async () => {
    await renderApp({ url: '/session/unknown' });

    expect(screen.getByText('Inspection not found')).toBeOnTheScreen();
  });
});

describe('event preview', () => {
  test('highlights a tapped event on the timeline until it is tapped again', async () => {
    await renderSession({ levels: LOUD_LEVELS });
    const getHighlight = () => screen.UNSAFE_getByType(LevelChart).props.highlight;

    await press(/^Above the limit/);
    expect(getHighlight()).toEqual({ startT: 0, endT: 30 });

    await press(/^Above the limit/);
    expect(getHighlight()).toBeNull();
  });

  test('scrolls back to a timeline that is out of view', async () => {
    await renderSession({ levels: LOUD_LEVELS });
    const timeline = requireValue(screen.UNSAFE_getByType(LevelChart).parent);
    fireEvent(timeline, 'layout', { nativeEvent: { layout: { y: 300 } } });
    fireEvent.scroll(timeline, { nativeEvent: { contentOffset: { y: 480 } } });

    await press(/^Above the limit/);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 300 }),
    );
  });
});

describe('actions', () => {
  test.each([
    [/^All events/, 'events'],
    [/^Other standards/, 'standards'],
    [/^Hearing protector/, 'protector'],
    ['Export PDF', 'report'],
  ])('%s opens /%s', async (label, subpath) => {
    const app = await renderSession({
      marks: [1, 2, 3, 4].map((startT) => ({ startT, note: null })),
    });

    await press(label);

    expect(app.getPathname()).toBe(`/session/${SESSION_ID}/${subpath}`);
  });

  test('duplicates the setup into a new inspection', async () => {
    await renderSession({ machine: 'Hydraulic press' });

    await press('More actions');
    await press('Duplicate setup');

    expect(screen.getByLabelText('Machine')).toHaveDisplayValue('Hydraulic press');
  });

  test.each([
    [/^Events, /, 3],
    [/^Time history, /, 30],
  ])('exports %s with a header and %d rows', async (label, rowCount) => {
    const app = await renderSession({ levels: LOUD_LEVELS });

    await press('Export CSV');
    await press(label);

    const { content } = requireValue(app.services.exportState.sharedFiles[0]);
    expect(String(content).trim().split('\r\n')).toHaveLength(rowCount + 1);
  });
});
