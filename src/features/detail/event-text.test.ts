import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { expandSegments } from '@dev/sample-data/add-scripted-session';
import { loadScriptedDetail } from '@test/support/load-scripted-detail';
import { requireValue } from '@test/support/require-value';

import { describeEvent, describeEventCounts, listEventFilters } from './event-text';

const formatter = createFormatter('en');

const BREACH_LEVELS = expandSegments([
  { levelDb: 70, durationSec: 20 },
  { levelDb: 95, durationSec: 12 },
  { levelDb: 70, durationSec: 20 },
]);

test('a breach has its site time after a pause, its duration and its highest level', async () => {
  const detail = await loadScriptedDetail({
    levels: BREACH_LEVELS,
    utcOffsetMin: 330,
    pauses: [{ startT: 10, pauseSec: 120 }],
  });
  const breach = detail.previewEvents.find(({ type }) => type === 'breachStart');

  expect(describeEvent(requireValue(breach), detail, formatter)).toEqual({
    title: 'Above the limit',
    caption: '15:02:20 · 12 s',
    value: '95.0',
  });
});

test('marks are numbered in time order, with or without a note', async () => {
  const detail = await loadScriptedDetail({
    marks: [
      { startT: 30, note: 'Door opened' },
      { startT: 5, note: null },
    ],
  });

  expect(detail.marks.map((mark) => describeEvent(mark, detail, formatter))).toMatchObject([
    { title: 'Mark 1', caption: '09:30:05' },
    { title: 'Door opened', caption: '09:30:30 · Mark 2' },
  ]);
});

test('a pause has a length and no level', async () => {
  const detail = await loadScriptedDetail({ pauses: [{ startT: 10, pauseSec: 75 }] });

  expect(describeEvent(requireValue(detail.pauses[0]), detail, formatter)).toEqual({
    title: 'Paused',
    caption: '09:30:10 · 1 min 15 s',
    value: undefined,
  });
});

test('the summary counts breaches and marks', async () => {
  const marks = [1, 2].map((startT) => ({ startT, note: null }));
  const detail = await loadScriptedDetail({ levels: BREACH_LEVELS, marks });

  expect(describeEventCounts(detail, formatter)).toBe('1 breach · 2 marks');
});

test('the filters are the types that occur, with their counts', async () => {
  const detail = await loadScriptedDetail({ levels: BREACH_LEVELS });

  expect(listEventFilters(detail, formatter).map(({ label }) => label)).toEqual([
    'All 2',
    'Breaches 1',
    'Peaks 1',
  ]);
});
