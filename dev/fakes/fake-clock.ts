import type { Clock } from '@/application/ports/device';

type FakeClock = Clock & {
  advanceBy: (durationMs: number) => void;
  /** Changes the wall clock alone, as a user does in the system settings. */
  setEpochMs: (epochMs: number) => void;
  setUtcOffsetMin: (utcOffsetMin: number) => void;
};

const START_TIME = '2027-01-11T09:30:00Z';

export function createFakeClock(): FakeClock {
  let epochMs = Date.parse(START_TIME);
  let monotonicMs = 0;
  let utcOffsetMin = 0;

  return {
    getEpochMs: () => epochMs,
    getMonotonicMs: () => monotonicMs,
    getUtcOffsetMin: () => utcOffsetMin,
    advanceBy(durationMs) {
      epochMs += durationMs;
      monotonicMs += durationMs;
    },
    setEpochMs(newEpochMs) {
      epochMs = newEpochMs;
    },
    setUtcOffsetMin(newUtcOffsetMin) {
      utcOffsetMin = newUtcOffsetMin;
    },
  };
}
