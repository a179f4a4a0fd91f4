import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { STANDARD_IDS, type StandardId } from '@/domain/exposure/standard';
import { getResultStatus } from '@/domain/exposure/verdict';
import { createRecordedTask, createTypedTask } from '@test/support/create-task';

import type { Task } from './assessment';
import { assessDailyExposure, getDoseShare } from './daily-exposure';
import { findPriorityTask } from './priority-task';

const QUIET_MINUTE = [{ levelDb: 70, durationSec: 60 }];

function assessTasks(standardId: StandardId, ...tasks: Task[]) {
  const exposure = assessDailyExposure({ standardId, tasks });
  if (exposure === null) throw new Error('tasks must not be empty');
  return exposure;
}

describe('published examples', () => {
  test('gives 145 points and 86.6 dB for the day in HSE L108', () => {
    const tasks = [createTypedTask(80, 300), createTypedTask(86, 120), createTypedTask(95, 45)];
    const exposure = assessTasks('eu', ...tasks);
    expect(Math.round(exposure.exposurePoints)).toBe(145);
    expect(exposure).toMatchObject({ twaDb: 86.6, verdict: 'action' });
  });

  test('gives 84.3 dB for the welder in ISO 9612:2009 Annex D', () => {
    const tasks = [createTypedTask(70, 90), createTypedTask(80.8, 300), createTypedTask(90.1, 90)];
    expect(assessTasks('eu', ...tasks).twaDb).toBe(84.3);
  });

  test('gives a 93.8% dose for the day in 29 CFR 1926.52', () => {
    const tasks = [createTypedTask(110, 15), createTypedTask(100, 30), createTypedTask(90, 90)];
    expect(assessTasks('osha', ...tasks).dosePct).toBeCloseTo(93.75);
  });
});

describe('daily exposure', () => {
  test('has no result without tasks', () => {
    expect(assessDailyExposure({ standardId: 'osha', tasks: [] })).toBeNull();
  });

  test('uses the dose rate of a recording, not its Leq', () => {
    const histogram = [
      { levelDb: 100, durationSec: 30 },
      { levelDb: 70, durationSec: 30 },
    ];
    // The Leq of 97 dB would give 132%.
    expect(assessTasks('osha', createRecordedTask(histogram, 240)).dosePct).toBeCloseTo(100);
  });

  test('counts a long task just under the action level', () => {
    const exposure = assessTasks('niosh', createTypedTask(84, 420), createTypedTask(91, 60));
    expect(Math.round(exposure.dosePct)).toBe(119);
    expect(exposure.verdict).toBe('overLimit');
  });

  test.each([
    ['a peak', createRecordedTask(QUIET_MINUTE, 1, { lcPeakDb: 141 })],
    ['a one-second level', createRecordedTask(QUIET_MINUTE, 1, { maxDb: 115.1 })],
    ['a typed level', createTypedTask(116, 1)],
  ])('is over the limit at a low dose when %s exceeds its ceiling', (_, task) => {
    const exposure = assessTasks('osha', createTypedTask(60, 400), task);
    expect(exposure.dosePct).toBeLessThan(10);
    expect(exposure.verdict).toBe('overLimit');
  });

  test.each([
    ['overloaded', createRecordedTask(QUIET_MINUTE, 60, { overloadSec: 1 })],
    ['shorter than 10 s', createRecordedTask([{ levelDb: 70, durationSec: 9 }], 60)],
  ])('is inconclusive, not OK, when a recording is %s', (_, task) => {
    expect(getResultStatus(assessTasks('eu', createTypedTask(60, 400), task))).toBe('inconclusive');
  });

  test('keeps an exceeded limit when a recording is overloaded', () => {
    const task = createRecordedTask([{ levelDb: 100, durationSec: 60 }], 480, { overloadSec: 5 });
    expect(getResultStatus(assessTasks('osha', task))).toBe('overLimit');
  });

  test.each([
    [90, 95, [1 / 3, 2 / 3]],
    [60, 70, [0, 0]],
  ])('divides the dose between an hour at %d dB and one at %d dB', (firstDb, secondDb, shares) => {
    const day = assessTasks('osha', createTypedTask(firstDb, 60), createTypedTask(secondDb, 60));
    expect(day.tasks.map((task) => getDoseShare(task, day))).toEqual(shares);
  });
});

describe('priority task', () => {
  const findPriority = (...tasks: Task[]) => findPriorityTask(assessTasks('osha', ...tasks));

  test('is the task with the highest dose, not the loudest', () => {
    expect(findPriority(createTypedTask(105, 15), createTypedTask(95, 240))).toMatchObject({
      exposure: { task: { name: '95 dB' } },
      limit: { type: 'maxDuration', durationSec: 3 * 3600 },
    });
  });

  test('is a task over a ceiling, with no permitted duration, whatever its dose', () => {
    expect(findPriority(createTypedTask(100, 240), createTypedTask(116, 1))).toMatchObject({
      exposure: { task: { name: '116 dB' } },
      limit: { type: 'overCeiling' },
    });
  });

  test('permits no duration when the other tasks reach the limit', () => {
    expect(findPriority(createTypedTask(100, 240), createTypedTask(95, 240))?.limit).toEqual({
      type: 'otherTasksAtLimit',
    });
  });

  test('is unrestricted when it could fill a 16 h day', () => {
    expect(findPriority(createTypedTask(82, 60))?.limit).toEqual({ type: 'unrestricted' });
  });

  test('does not exist for an inconclusive result', () => {
    expect(findPriority(createRecordedTask([{ levelDb: 90, durationSec: 5 }], 60))).toBeNull();
  });

  test('has a duration that brings the verdict to OK', () => {
    const task = createTypedTask(95, 240);
    const durationSec = Math.floor(findPriority(task)?.noActionDurationSec ?? NaN);
    expect(assessTasks('osha', { ...task, durationSec })).toMatchObject({
      twaDb: 84.9,
      verdict: 'ok',
    });
  });

  test('has no such duration when a peak reaches the action value', () => {
    const task = createRecordedTask([{ levelDb: 83, durationSec: 60 }], 480, { lcPeakDb: 135 });
    expect(findPriorityTask(assessTasks('eu', task))?.noActionDurationSec).toBeNull();
  });

  test('does not exist when no task adds dose', () => {
    expect(findPriority(createTypedTask(79.9, 480))).toBeNull();
  });

  test('has a longest duration that is within the limit, and one second more is not', () => {
    const taskArbitrary = fc
      .tuple(fc.integer({ min: 750, max: 1100 }), fc.integer({ min: 1, max: 240 }))
      .map(([levelTenthsDb, durationMin]) => createTypedTask(levelTenthsDb / 10, durationMin));
    const tasksArbitrary = fc.array(taskArbitrary, { minLength: 1, maxLength: 4 });

    fc.assert(
      fc.property(fc.constantFrom(...STANDARD_IDS), tasksArbitrary, (standardId, tasks) => {
        const priority = findPriorityTask(assessTasks(standardId, ...tasks));
        if (priority?.limit.type !== 'maxDuration') return fc.pre(false);
        const { task } = priority.exposure;
        const otherTasks = tasks.filter((item) => item !== task);
        const getDosePct = (durationSec: number) =>
          assessTasks(standardId, ...otherTasks, { ...task, durationSec }).dosePct;
        expect(getDosePct(priority.limit.durationSec)).toBeLessThan(100 + 1e-9);
        expect(getDosePct(priority.limit.durationSec + 1)).toBeGreaterThan(100);
      }),
    );
  });
});
