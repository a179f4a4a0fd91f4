import { calculateDosePct, CRITERION_DURATION_SEC } from '@/domain/exposure/dose';

import { MAX_DAILY_DURATION_SEC } from './assessment';
import type { DailyExposure } from './daily-exposure';
import type { TaskExposure } from './task-exposure';

export type DurationLimit =
  /** The task is over a ceiling at any duration. */
  | { type: 'overCeiling' }
  /** The other tasks reach the limit without it. */
  | { type: 'otherTasksAtLimit' }
  /** The task could fill the rest of the longest working day. */
  | { type: 'unrestricted' }
  /** The unrounded duration at which the day reaches the limit. Round it down for display. */
  | { type: 'maxDuration'; durationSec: number };

export type PriorityTask = { exposure: TaskExposure; limit: DurationLimit };

function findDurationLimit(exposure: TaskExposure, daily: DailyExposure): DurationLimit {
  if (exposure.isOverCeiling) return { type: 'overCeiling' };

  const { standard } = daily;
  const dayAtLimit = { levelDb: standard.limitDb, durationSec: CRITERION_DURATION_SEC };
  const otherDosePct = daily.dosePct - exposure.dosePct;
  const remainingDosePct = calculateDosePct([dayAtLimit], standard, null) - otherDosePct;
  if (remainingDosePct <= 0) return { type: 'otherTasksAtLimit' };

  const durationSec = (exposure.task.durationSec * remainingDosePct) / exposure.dosePct;
  const otherDurationSec = daily.durationSec - exposure.task.durationSec;
  if (durationSec + otherDurationSec >= MAX_DAILY_DURATION_SEC) return { type: 'unrestricted' };
  return { type: 'maxDuration', durationSec };
}

/**
 * The task to fix first: one over a ceiling, otherwise the one with the highest dose. Null when
 * no task adds dose or is over a ceiling.
 */
export function findPriorityTask(daily: DailyExposure): PriorityTask | null {
  const [exposure] = daily.tasks
    .filter((task) => task.isOverCeiling || task.dosePct > 0)
    .sort((a, b) => Number(b.isOverCeiling) - Number(a.isOverCeiling) || b.dosePct - a.dosePct);
  return exposure ? { exposure, limit: findDurationLimit(exposure, daily) } : null;
}
