import type { Clock } from '@/application/ports/device';

export function createSystemClock(): Clock {
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    // getTimezoneOffset counts minutes west of UTC. Subtracting from 0 avoids -0.
    getUtcOffsetMin: () => 0 - new Date().getTimezoneOffset(),
  };
}
