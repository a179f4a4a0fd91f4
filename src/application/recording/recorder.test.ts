import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createSessionClock } from '@/domain/session/clock-time';
import { type Session } from '@/domain/session/session';
import { type EventType } from '@/domain/session/session-event';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { openTestApplication, type TestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

let app: TestApplication;

beforeEach(async () => {
  vi.useFakeTimers();
  app = await openTestApplication();
});
afterEach(() => vi.useRealTimers());

const listEvents = (session: Session, type: EventType) =>
  app.library.listEvents(session.id, [type]);
const startLevelMonitor = () =>
  app.levelMonitor.start({
    ...DEFAULT_SETTINGS,
    standardId: 'osha',
    shiftHours: 8,
    calibrationOffsetDb: 0,
  });
const getPauseReason = () => app.recorder.store.getState().pauseReason;
const getNoticeTypes = () => app.notices.store.getState().notices.map((notice) => notice.type);

describe('start', () => {
  test('stores nothing when permission is denied', async () => {
    app.levelSource.setStartFailure('permissionDenied');

    expect(await app.startRecording()).toBe('permissionDenied');
    await app.writer.flush();
    expect(await app.storage.sessions.listOpenSessions()).toEqual([]);
  });

  test('refuses a second session while the first is still starting', async () => {
    expect(await Promise.all([app.startRecording(), app.startRecording()])).toEqual([
      null,
      'alreadyRecording',
    ]);
  });

  test('is paused when the app left the foreground while the microphone was opening', async () => {
    const start = app.startRecording();
    app.device.setVisibility('background');
    await start;

    expect([getPauseReason(), app.levelSource.isStarted()]).toEqual(['background', false]);
  });

  test('keeps the microphone when the level monitor stops afterwards', async () => {
    await startLevelMonitor();
    await app.startRecording();
    app.levelMonitor.stop();

    expect(app.levelSource.isStarted()).toBe(true);
  });

  test('keeps the screen awake for the level monitor too', async () => {
    await startLevelMonitor();
    expect(app.device.state.isKeptAwake).toBe(true);
    app.levelMonitor.stop();
    expect(app.device.state.isKeptAwake).toBe(false);
  });

  test('copies the calibration, so that a later change does not alter the session', async () => {
    await app.calibration.saveCalibration({
      offsetDb: 2.5,
      referenceDb: null,
      referenceMeter: null,
    });
    const { id } = await app.recordSession([{ levelDb: 80, durationSec: 10 }]);
    await app.calibration.resetCalibration();

    expect(await app.library.findSession(id)).toMatchObject({
      leqDb: 82.5,
      calibrationOffsetDb: 2.5,
    });
  });
});

describe('while recording', () => {
  beforeEach(() => app.startRecording());

  test('a sample holds the energy mean and the highest of its ten readings', async () => {
    app.feedLevel(100, 0.1);
    app.feedLevel(60, 0.9);

    const session = await app.stopRecording();
    expect(await app.library.listSamples(session.id)).toMatchObject([
      { t: 0, laeq1s: 90, peak: 100 },
    ]);
  });

  test('each second is written without waiting for the stop', async () => {
    app.feedLevel(80, 3);
    await vi.advanceTimersByTimeAsync(0);

    expect(
      await app.library.listSamples(requireValue(app.recorder.store.getState().session).id),
    ).toHaveLength(3);
  });

  test('a non-finite reading is ignored', async () => {
    app.feedLevel(NaN, 1);
    app.feedLevel(80, 1);

    expect(await app.recorder.stop()).toMatchObject({ durationSec: 1, leqDb: 80 });
  });

  test('a mark keeps the time of the tap when its note comes later', async () => {
    app.feedLevel(80, 5);
    const mark = requireValue(app.recorder.addMark());
    app.feedLevel(95, 20);
    await app.recorder.saveMarkNote(mark, 'Guard opened');

    const session = await app.stopRecording();
    expect(await listEvents(session, 'mark')).toMatchObject([
      { startT: 5, levelDb: 80, note: 'Guard opened' },
    ]);
  });

  test('a breach gives one haptic', () => {
    app.feedLevel(95, 5);

    expect(app.device.state.haptics).toEqual(['breach']);
  });

  test('the screen stays awake until the stop', async () => {
    expect(app.device.state.isKeptAwake).toBe(true);
    await app.recorder.stop();
    expect(app.device.state.isKeptAwake).toBe(false);
  });

  test('a change of clock and time zone alters no duration, dose or end time', async () => {
    app.feedLevel(90, 36);
    app.clock.setEpochMs(0);
    app.clock.setUtcOffsetMin(540);
    app.feedLevel(90, 36);

    expect(await app.recorder.stop()).toMatchObject({
      durationSec: 72,
      dosePct: expect.closeTo(0.25),
      utcOffsetMin: 0,
      endedAt: '2027-01-11T09:31:12.000Z',
    });
  });
});

describe('pause', () => {
  beforeEach(async () => {
    await app.startRecording();
    app.feedLevel(80, 10.5);
  });

  test('backgrounding pauses and releases the microphone', () => {
    app.device.setVisibility('background');

    expect([getPauseReason(), app.levelSource.isStarted()]).toEqual(['background', false]);
  });

  test('more than 2 s without a reading pauses with no signal', () => {
    vi.advanceTimersByTime(2000);
    expect(getPauseReason()).toBeNull();
    vi.advanceTimersByTime(500);
    expect(getPauseReason()).toBe('noSignal');
  });

  test('readings carry over a pause, and paused time is not measured', async () => {
    app.recorder.pause('user');
    app.feedLevel(110, 30);
    await app.recorder.resume();
    app.feedLevel(80, 0.5);

    expect(await app.recorder.stop()).toMatchObject({ durationSec: 11, maxDb: 80 });
  });

  test.each([
    ['an unchanged clock', () => app.clock.advanceBy(90_000)],
    ['a suspended device', () => app.clock.setEpochMs(app.clock.getEpochMs() + 90_000)],
    ['a clock that was set back', () => [app.clock.advanceBy(90_000), app.clock.setEpochMs(0)]],
  ])('a pause is stored with its length under %s', async (_title, advanceClock) => {
    app.recorder.pause('user');
    advanceClock();
    await app.recorder.resume();

    const session = await app.stopRecording();
    expect(await listEvents(session, 'pause')).toMatchObject([{ startT: 10, pauseSec: 90 }]);
  });

  test('a pause without signal includes the time that its detection took', async () => {
    vi.advanceTimersByTime(2500);
    app.clock.advanceBy(60_000);
    await app.recorder.resume();

    const session = await app.stopRecording();
    expect(await listEvents(session, 'pause')).toMatchObject([{ pauseSec: 62 }]);
  });

  test('a mark straight after a resume has a clock time after the pause', async () => {
    app.recorder.pause('user');
    app.clock.advanceBy(600_000);
    await app.recorder.resume();
    const mark = requireValue(app.recorder.addMark());
    app.feedLevel(80, 5);

    const session = await app.stopRecording();
    const clock = createSessionClock(session, await listEvents(session, 'pause'));
    expect(clock.getEventEpochMs(mark) - Date.parse(session.startedAt)).toBe(611_000);
  });

  test('backgrounding during a resume leaves the session paused', async () => {
    app.recorder.pause('user');
    const resume = app.recorder.resume();
    app.device.setVisibility('background');

    expect([await resume, getPauseReason(), app.levelSource.isStarted()]).toEqual([
      null,
      'user',
      false,
    ]);
  });

  test('a failed resume leaves the session paused', async () => {
    app.recorder.pause('user');
    app.levelSource.setStartFailure('busy');

    expect([await app.recorder.resume(), getPauseReason()]).toEqual(['busy', 'user']);
  });

  test('a stop during a resume leaves the microphone released', async () => {
    app.recorder.pause('user');
    await Promise.all([app.recorder.resume(), app.recorder.stop()]);

    expect([app.levelSource.isStarted(), app.recorder.store.getState().session]).toEqual([
      false,
      null,
    ]);
  });
});

describe('stop', () => {
  beforeEach(() => app.startRecording());

  test('a session without a whole second is not kept, and a notice says so', async () => {
    app.feedLevel(80, 0.9);

    expect(await app.recorder.stop()).toBeNull();
    expect(await app.storage.sessions.listOpenSessions()).toEqual([]);
    expect(getNoticeTypes()).toEqual(['discarded']);
  });

  test('happens by itself at 12 h', async () => {
    app.feedLevel(80, 43_300);
    await vi.waitFor(() => expect(getNoticeTypes()).toEqual(['maxDuration']), { timeout: 60_000 });

    expect(await app.library.listSessions({})).toMatchObject([{ durationSec: 43_200 }]);
  });
});
