import type { SessionHeader } from './session';
import type { EventType, SessionEvent } from './session-event';

/** These occur at the end of second `startT - 1`, so a pause at `startT` has not delayed them. */
const TYPES_BEFORE_PAUSE: readonly EventType[] = ['mark', 'pause', 'breachEnd'];

export type SessionClock = {
  /** Epoch time at which measured second `t` began. */
  getSampleEpochMs: (t: number) => number;
  /** Epoch time at which `durationSec` measured seconds were complete. */
  getEndEpochMs: (durationSec: number) => number;
  getEventEpochMs: (event: Pick<SessionEvent, 'type' | 'startT'>) => number;
};

/** Maps measured seconds to clock time. `events` must contain the session's pauses. */
export function createSessionClock(
  session: Pick<SessionHeader, 'startedAt'>,
  events: readonly SessionEvent[],
): SessionClock {
  const startEpochMs = Date.parse(session.startedAt);
  const pauses = events.filter((event) => event.type === 'pause');

  function getEpochMs(t: number, lastPauseT: number): number {
    const pausedSec = pauses.reduce(
      (sum, pause) => (pause.startT <= lastPauseT ? sum + (pause.pauseSec ?? 0) : sum),
      0,
    );
    return startEpochMs + (t + pausedSec) * 1000;
  }

  const getSampleEpochMs = (t: number) => getEpochMs(t, t);
  const getEndEpochMs = (durationSec: number) => getEpochMs(durationSec, durationSec - 1);

  return {
    getSampleEpochMs,
    getEndEpochMs,
    getEventEpochMs: ({ type, startT }) =>
      TYPES_BEFORE_PAUSE.includes(type) ? getEndEpochMs(startT) : getSampleEpochMs(startT),
  };
}
