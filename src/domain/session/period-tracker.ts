export type EventPeriod = {
  startT: number;
  /** The second after the last matching one. */
  endT: number;
  /** Highest level of the matching seconds. */
  levelDb: number;
};

/** Groups matching seconds into periods that end after `gapSec` consecutive other seconds. */
export function createPeriodTracker(gapSec: number) {
  let openPeriod: EventPeriod | null = null;
  let periodCount = 0;

  function closePeriod(): EventPeriod | null {
    const period = openPeriod;
    openPeriod = null;
    return period;
  }

  /** Returns the period that second `t` ended, if any. */
  function addSecond(t: number, levelDb: number, isMatch: boolean): EventPeriod | null {
    if (!isMatch) {
      return openPeriod !== null && t + 1 - openPeriod.endT >= gapSec ? closePeriod() : null;
    }
    if (openPeriod === null) periodCount += 1;
    openPeriod = {
      startT: openPeriod?.startT ?? t,
      endT: t + 1,
      levelDb: Math.max(openPeriod?.levelDb ?? levelDb, levelDb),
    };
    return null;
  }

  return { addSecond, closePeriod, getPeriodCount: () => periodCount };
}
