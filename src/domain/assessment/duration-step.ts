import { getAvailableDurationSec, type Task } from './assessment';

export type StepDirection = 'decrease' | 'increase';

/** Short tasks need finer steps: 1 min up to 10 min, 5 min up to 1 h, then 15 min. */
function getStepSec(durationSec: number): number {
  if (durationSec < 600) return 60;
  return durationSec < 3600 ? 300 : 900;
}

/**
 * The next multiple of the step size in `direction`, within the longest working day. Returns the
 * current duration when there is none.
 */
export function stepDurationSec(
  task: Task,
  tasks: readonly Task[],
  direction: StepDirection,
): number {
  const { durationSec } = task;
  if (direction === 'increase') {
    const stepSec = getStepSec(durationSec);
    const nextSec = durationSec - (durationSec % stepSec) + stepSec;
    return Math.min(nextSec, getAvailableDurationSec(tasks, task.id));
  }
  const shorterSec = durationSec - 1;
  const previousSec = shorterSec - (shorterSec % getStepSec(shorterSec));
  return previousSec > 0 ? previousSec : durationSec;
}
