import type { SessionHeader } from './session';
import type { EventType, SessionEvent } from './session-event';

/** These occur at the end of second `startT - 1`, so a pause at `startT` has not delayed them. */
const TYPES_BEFORE_PAUSE: readonly EventType[] = ['mark', 'pause', 'breachEnd'];

type SessionClock = {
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
  const pauses = events.filter(({ type }) => type === 'pause').sort((a, b) => a.startT - b.startT);
  const cumulativePausedSec: number[] = [];
  for (const { pauseSec } of pauses) {
    cumulativePausedSec.push((cumulativePausedSec.at(-1) ?? 0) + (pauseSec ?? 0));
  }

  /** A binary search, because an export maps every sample of a session. */
  function countPausesUpTo(t: number): number {
    let low = 0;
    let high = pauses.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((pauses[middle]?.startT ?? Infinity) <= t) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  function getEpochMs(t: number, lastPauseT: number): number {
    const pausedSec = cumulativePausedSec[countPausesUpTo(lastPauseT) - 1] ?? 0;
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
