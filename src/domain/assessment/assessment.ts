import * as z from 'zod';

import { type ExposurePeriod, SECONDS_PER_HOUR, sumDurationsSec } from '@/domain/exposure/dose';
import { STANDARD_IDS } from '@/domain/exposure/standard';
import { type Session, sessionSchema } from '@/domain/session/session';

export const MAX_DAILY_DURATION_SEC = 16 * SECONDS_PER_HOUR;

/** A steady A-weighted level from another source, such as a data sheet. */
const typedSourceSchema = z.object({ type: z.literal('typed'), levelDb: z.number() });

/** A snapshot of a session: editing or deleting the session never changes an assessment. */
const recordedSourceSchema = sessionSchema
  .pick({
    startedAt: true,
    utcOffsetMin: true,
    calibratedAt: true,
    calibrationOffsetDb: true,
    durationSec: true,
    leqDb: true,
    lceqDb: true,
    maxDb: true,
    peakDb: true,
    lcPeakDb: true,
    overloadSec: true,
  })
  .extend({
    type: z.literal('recorded'),
    sessionId: z.string(),
    sessionName: z.string(),
    /** Measured time at each LAeq, from which the dose rate under any standard follows. */
    histogram: z.array(z.object({ levelDb: z.number(), durationSec: z.number().positive() })),
  });

const taskSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Time spent on the task each day. */
  durationSec: z.int().positive(),
  source: z.discriminatedUnion('type', [typedSourceSchema, recordedSourceSchema]),
});

/** The working day of one job or person. */
export const assessmentSchema = z.object({
  id: z.string(),
  name: z.string(),
  standardId: z.enum(STANDARD_IDS),
  createdAt: z.iso.datetime(),
  utcOffsetMin: z.int(),
  tasks: z.array(taskSchema),
});

export type Assessment = z.infer<typeof assessmentSchema>;
export type Task = z.infer<typeof taskSchema>;
export type TaskSource = Task['source'];
export type RecordedSource = z.infer<typeof recordedSourceSchema>;

export function createRecordedSource(
  session: Session,
  histogram: readonly ExposurePeriod[],
): RecordedSource {
  const identity = { type: 'recorded', sessionId: session.id, sessionName: session.name };
  return recordedSourceSchema.parse({ ...session, ...identity, histogram });
}

/** The part of the longest working day that the tasks other than `taskId` leave. */
export function getAvailableDurationSec(tasks: readonly Task[], taskId?: string): number {
  return MAX_DAILY_DURATION_SEC - sumDurationsSec(tasks.filter((task) => task.id !== taskId));
}

/** Replaces the task that has `task.id`, or appends `task`. */
export function upsertTask(tasks: readonly Task[], task: Task): Task[] {
  const availableSec = getAvailableDurationSec(tasks, task.id);
  if (task.durationSec <= 0 || task.durationSec > availableSec) {
    throw new RangeError(
      `durationSec must be within [1, ${availableSec}], received ${task.durationSec}`,
    );
  }
  const isNew = tasks.every(({ id }) => id !== task.id);
  return isNew ? [...tasks, task] : tasks.map((item) => (item.id === task.id ? task : item));
}
