import { calculateTwaDb, sumDurationsSec } from '@/domain/exposure/dose';
import type { ShiftExposure } from '@/domain/exposure/shift-exposure';
import { getStandard, type Standard } from '@/domain/exposure/standard';
import { decideVerdict, type ExposureLevels } from '@/domain/exposure/verdict';

import type { Assessment } from './assessment';
import { assessTask, type TaskExposure } from './task-exposure';

export type DailyExposure = ShiftExposure &
  ExposureLevels & {
    standard: Standard;
    /** In the order of the assessment's tasks. */
    tasks: TaskExposure[];
    durationSec: number;
    dosePct: number;
    exposurePoints: number;
    isOverloaded: boolean;
    hasShortRecording: boolean;
  };

/** Null without tasks: an empty day has no verdict. */
export function assessDailyExposure(
  assessment: Pick<Assessment, 'standardId' | 'tasks'>,
): DailyExposure | null {
  if (assessment.tasks.length === 0) return null;

  const standard = getStandard(assessment.standardId);
  const tasks = assessment.tasks.map((task) => assessTask(task, standard));
  const dosePct = tasks.reduce((sum, task) => sum + task.dosePct, 0);
  const levels = {
    twaDb: calculateTwaDb(dosePct, standard),
    maxDb: Math.max(...tasks.map((task) => task.maxDb)),
    peakDb: Math.max(...tasks.map((task) => task.peakDb)),
    lcPeakDb: Math.max(...tasks.map((task) => task.lcPeakDb)),
  };
  const verdict = decideVerdict(levels, standard);
  const isOverloaded = tasks.some((task) => task.isOverloaded);
  const hasShortRecording = tasks.some((task) => task.isTooShort);

  return {
    ...levels,
    standard,
    tasks,
    verdict,
    isInconclusive: verdict === 'ok' && (isOverloaded || hasShortRecording),
    durationSec: sumDurationsSec(assessment.tasks),
    dosePct,
    exposurePoints: tasks.reduce((sum, task) => sum + task.exposurePoints, 0),
    isOverloaded,
    hasShortRecording,
  };
}

/** The fraction of the daily dose, from 0 to 1, that `task` contributes. */
export function getDoseShare(task: TaskExposure, exposure: DailyExposure): number {
  return exposure.dosePct === 0 ? 0 : task.dosePct / exposure.dosePct;
}
