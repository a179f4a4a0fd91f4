import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import type { Task } from '@/domain/assessment/assessment';
import { assessDailyExposure } from '@/domain/assessment/daily-exposure';
import type { StandardId } from '@/domain/exposure/standard';
import { createRecordedTask, createTypedTask } from '@test/support/create-task';

import { describeDailyVerdict, describePriorityTask, listDailyFigures } from './assessment-text';

const formatter = createFormatter('en');
const OVERLOADED_TASK = createRecordedTask([{ levelDb: 100, durationSec: 60 }], 240, {
  overloadSec: 3,
});

function describeDay(standardId: StandardId, task: Task) {
  const exposure = assessDailyExposure({ standardId, tasks: [task] });
  if (exposure === null) throw new Error('exposure must not be null');
  return {
    reasons: describeDailyVerdict(exposure, formatter).reasons,
    sentences: describePriorityTask(exposure, formatter)?.sentences,
    values: listDailyFigures(exposure, formatter).map((figure) => figure.value),
    labels: listDailyFigures(exposure, formatter).map((figure) => figure.label),
  };
}

test('rounds the longest duration down', () => {
  // NIOSH Table 1-1 permits 47 min 37 s at 95 dB.
  expect(describeDay('niosh', createTypedTask(95, 60)).sentences).toEqual([
    'The day stays within the limit with up to 47 min of this task.',
    'Cut it to 46 min to get under the action level.',
  ]);
});

test('qualifies the figures and the longest duration after an overload', () => {
  const { labels, sentences } = describeDay('osha', OVERLOADED_TASK);
  expect(labels).toEqual(['TWA, 8 h, at least', 'Daily dose, at least']);
  expect(sentences?.at(-1)).toMatch(/allowed time may be shorter/);
});

test('gives no upper bound for the TWA after an overload', () => {
  const { labels, values } = describeDay('osha', { ...OVERLOADED_TASK, durationSec: 900 });
  expect([labels[0], values[0]]).toEqual(['TWA, 8 h, at least', '75.0']);
});

test('says when "No action" rests on part of a day', () => {
  expect(describeDay('osha', createTypedTask(95, 10)).reasons).toEqual([
    'The tasks cover only 10 min of the day.',
  ]);
});

test('shows LEX,8h and exposure points under the EU directive', () => {
  expect(describeDay('eu', createTypedTask(85, 480)).labels).toEqual([
    'LEX,8h',
    'Daily dose',
    'Points',
  ]);
});
