import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { fill, press, runAction } from '@test/support/interactions';
import {
  listSavedEvents,
  listSavedSessions,
  renderRecording,
  stopRecording,
} from '@test/support/meter-actions';

describe('readings', () => {
  test('shows no level before the first reading', async () => {
    await renderRecording();
    expect(screen.getByText('Starting…')).toBeOnTheScreen();
    expect(screen.getByLabelText('— dB(A)')).toBeOnTheScreen();
  });

  test.each([
    '87.0 dB(A)',
    'Leq 91.2',
    'Max 93.0',
    'Peak 93.0',
    'Projected TWA 90.9 dB(A)',
    /levels ranged from 87.0 to 93.0/,
  ])('shows %s after 10 s at 93 dB and 8 s at 87 dB', async (label) => {
    const app = await renderRecording();
    await app.feed(93, 10);
    await app.feed(87, 8);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('an overload never reads as below the action level', async () => {
    const app = await renderRecording();
    await app.feed({ levelDb: 70, isOverloaded: true }, 2);
    expect(screen.getByText('Overload: louder than shown')).toBeOnTheScreen();
    expect(screen.getByLabelText('Leq, at least 70.0')).toBeOnTheScreen();
  });

  test('announces a breach once', async () => {
    const app = await renderRecording();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await app.feed(95, 5);
    expect(announce.mock.calls).toEqual([['Above the limit. Breach 1.']]);
  });

  test('explains the dose without pausing', async () => {
    const app = await renderRecording();
    await press(/^Dose/);
    expect(screen.getByRole('heading', { name: /Dose/ })).toBeOnTheScreen();
    expect(app.services.levelSource.isStarted()).toBe(true);
  });

  test('keeps measuring behind a banner while writes fail', async () => {
    const app = await renderRecording();
    app.services.sqlDriver.setWritesFailing(true);
    await app.feed(80, 3);
    expect(screen.getByText(/storage is full/i)).toBeOnTheScreen();
    expect(screen.getByText('Recording 0:03')).toBeOnTheScreen();
  });

  test('links to the standard of the recording', async () => {
    const app = await renderRecording({ standardId: 'nr15' });
    await press('View the standard');
    expect(app.getPathname()).toBe('/standards/nr15');
  });
});

describe('octave bands', () => {
  test('offers no switch without octave bands', async () => {
    await renderRecording();
    expect(screen.queryByLabelText('Octave bands')).toBeNull();
  });

  test('compares the running rating with the target', async () => {
    const app = await renderRecording({
      hasOctaveBands: true,
      roomTarget: { scale: 'NC', value: 35 },
    });
    // The NC 35 curve, 4 dB higher at 125 Hz.
    await app.feed({ levelDb: 45, bandLevelsDb: [60, 56, 45, 40, 36, 34, 33, 32] }, 3);
    await press('Octave bands');
    expect(screen.getByText('So far: Exceeds target by 4 dB at 125 Hz')).toBeOnTheScreen();
    expect(screen.getByText('NC 40')).toBeOnTheScreen();
  });
});

describe('Mark', () => {
  test('takes the time of the tap, not of the finished note', async () => {
    const app = await renderRecording();
    await app.feed(80, 4);
    await press('Mark');
    await app.feed(90, 7);
    await fill('Note', ' Guard opened ');
    await press('Save note');
    await stopRecording();
    expect(await listSavedEvents(app, ['mark'])).toMatchObject([
      { startT: 4, levelDb: 80, note: 'Guard opened' },
    ]);
  });

  test('is kept without a note', async () => {
    const app = await renderRecording();
    await app.feed(80, 2);
    await press('Mark');
    await press('No note');
    await stopRecording();
    expect(await listSavedEvents(app, ['mark'])).toMatchObject([{ startT: 2, note: null }]);
  });

  test('keeps a note that is too long, with its error', async () => {
    await renderRecording();
    await press('Mark');
    await fill('Note', 'x'.repeat(201));
    await press('Save note');
    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
  });

  test('saves a note that is finished after the recording has stopped', async () => {
    const app = await renderRecording();
    await app.feed(80, 2);
    await press('Mark');
    await fill('Note', 'Fan off');
    await runAction(app.application.recorder.stop);
    await press('Save note');
    expect(await listSavedEvents(app, ['mark'])).toMatchObject([{ note: 'Fan off' }]);
  });

  test('is unavailable while paused', async () => {
    await renderRecording();
    await press('Pause');
    expect(screen.getByLabelText('Mark')).toBeDisabled();
  });
});

describe('Stop', () => {
  test('keeps recording when it is cancelled', async () => {
    const app = await renderRecording();
    await press('Stop');
    await press('Cancel');
    await app.feed(80, 2);
    expect(screen.getByText('Recording 0:02')).toBeOnTheScreen();
  });

  test('warns under 10 s, and still saves', async () => {
    const app = await renderRecording();
    await app.feed(80, 9);
    await press('Stop');
    expect(screen.getByText(/too short for a TWA/)).toBeOnTheScreen();
    await press('Stop and save');
    expect(screen.getByText(/^Too short for TWA/)).toBeOnTheScreen();
    expect(await listSavedSessions(app)).toMatchObject([{ durationSec: 9, twaDb: null }]);
  });

  test('says that a recording without a sample was not kept', async () => {
    const app = await renderRecording();
    await stopRecording();
    expect(screen.getByText('Nothing was measured')).toBeOnTheScreen();
    expect(await listSavedSessions(app)).toEqual([]);
  });
});
