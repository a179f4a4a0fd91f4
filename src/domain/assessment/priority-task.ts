import { calculateDosePct, CRITERION_DURATION_SEC } from '@/domain/exposure/dose';
import { decideVerdict } from '@/domain/exposure/verdict';

import { MAX_DAILY_DURATION_SEC } from './assessment';
import type { DailyExposure } from './daily-exposure';
import type { TaskExposure } from './task-exposure';

/** A TWA equal to the action level reaches it, so the highest one under it is one step lower. */
const TWA_RESOLUTION_DB = 0.1;

export type DurationLimit =
  /** The task is over a ceiling at any duration. */
  | { type: 'overCeiling' }
  /** The other tasks reach the limit without it. */
  | { type: 'otherTasksAtLimit' }
  /** The task could fill the rest of the longest working day. */
  | { type: 'unrestricted' }
  | { type: 'maxDuration'; durationSec: number };

/** Its durations are not rounded. Round them down for display. */
type PriorityTask = {
  exposure: TaskExposure;
  limit: DurationLimit;
  /** Null when the verdict is `ok` already, or when no duration makes it `ok`. */
  noActionDurationSec: number | null;
};

/** The duration of `exposure` that gives a TWA of `twaDb`; null if the other tasks reach it. */
function calculateDurationAtTwaSec(
  twaDb: number,
  exposure: TaskExposure,
  daily: DailyExposure,
): number | null {
  const steadyDay = { levelDb: twaDb, durationSec: CRITERION_DURATION_SEC };
  const otherDosePct = daily.dosePct - exposure.dosePct;
  const remainingDosePct = calculateDosePct([steadyDay], daily.standard, null) - otherDosePct;
  if (remainingDosePct <= 0) return null;
  return (exposure.task.durationSec * remainingDosePct) / exposure.dosePct;
}

function findDurationLimit(exposure: TaskExposure, daily: DailyExposure): DurationLimit {
  if (exposure.isOverCeiling) return { type: 'overCeiling' };
  const durationSec = calculateDurationAtTwaSec(daily.standard.limitDb, exposure, daily);
  if (durationSec === null) return { type: 'otherTasksAtLimit' };

  const otherDurationSec = daily.durationSec - exposure.task.durationSec;
  if (durationSec + otherDurationSec >= MAX_DAILY_DURATION_SEC) return { type: 'unrestricted' };
  return { type: 'maxDuration', durationSec };
}

function findNoActionDurationSec(exposure: TaskExposure, daily: DailyExposure): number | null {
  const { standard, verdict } = daily;
  const verdictWithoutDose = decideVerdict({ ...daily, twaDb: null }, standard);
  if (verdict === 'ok' || verdictWithoutDose !== 'ok') return null;
  return calculateDurationAtTwaSec(standard.actionDb - TWA_RESOLUTION_DB, exposure, daily);
}

/**
 * The task to fix first: one over a ceiling, otherwise the one with the highest dose. Null when
 * the result is inconclusive, or when no task adds dose or is over a ceiling.
 */
export function findPriorityTask(daily: DailyExposure): PriorityTask | null {
  const [exposure] = daily.tasks
    .filter((task) => task.isOverCeiling || task.dosePct > 0)
    .sort((a, b) => Number(b.isOverCeiling) - Number(a.isOverCeiling) || b.dosePct - a.dosePct);
  if (exposure === undefined || daily.isInconclusive) return null;
  return {
    exposure,
    limit: findDurationLimit(exposure, daily),
    noActionDurationSec: findNoActionDurationSec(exposure, daily),
  };
}
