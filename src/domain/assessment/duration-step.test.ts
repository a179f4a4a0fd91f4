import { expect, test } from 'vitest';

import { createTypedTask } from '@test/support/create-task';

import { stepDurationSec } from './duration-step';

test.each([
  [0.5, 0.5, 1],
  [1, 1, 2],
  [10, 9, 15],
  [17, 15, 20],
  [60, 55, 75],
  [100, 90, 105],
])('steps %d min down to %d and up to %d', (durationMin, shorterMin, longerMin) => {
  const task = createTypedTask(90, durationMin);
  expect(stepDurationSec(task, [task], 'decrease')).toBe(shorterMin * 60);
  expect(stepDurationSec(task, [task], 'increase')).toBe(longerMin * 60);
});

test('stops where the tasks total 16 h', () => {
  const task = createTypedTask(90, 120);
  expect(stepDurationSec(task, [task, createTypedTask(70, 835)], 'increase')).toBe(125 * 60);
});
