import { expect, test } from 'vitest';

import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { loadScriptedDetail } from '@test/support/load-scripted-detail';
import { openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

import { loadSessionDetail } from './load-session-detail';

const RISING_LEVELS = [91, 92, 93, 94, 95].map((levelDb) => ({ levelDb }));

test('resolves to null for an unknown id', async () => {
  const { library } = await openTestApplication();

  expect(await loadSessionDetail(library, 'unknown', 'medium')).toBeNull();
});

test.each([
  ['low', 120],
  ['medium', 360],
  ['high', 1000],
] as const)(
  'keeps a one-second spike within the points of %s resolution',
  async (resolution, maxCount) => {
    const { application, library } = await openTestApplication();
    const levels = expandSegments([{ levelDb: 70, durationSec: 3000 }]);
    levels[1234] = { levelDb: 104 };
    const { id } = await addScriptedSession(application, { levels });

    const { timeline } = requireValue(await loadSessionDetail(library, id, resolution));

    expect(timeline.length).toBeLessThanOrEqual(maxCount);
    expect(timeline.length).toBeGreaterThan(maxCount * 0.9);
    expect(Math.max(...timeline.map(({ maxDb }) => maxDb))).toBe(104);
  },
);

test('counts and lists a breach as one event', async () => {
  const detail = await loadScriptedDetail({
    levels: expandSegments([
      { levelDb: 92, durationSec: 10 },
      { levelDb: 70, durationSec: 10 },
    ]),
  });

  expect(detail.previewEvents.map(({ type }) => type)).toEqual(['breachStart', 'peak']);
  expect(detail.listedEventCount).toBe(2);
});

test('does not let a run of new peaks displace a mark from the preview', async () => {
  const { previewEvents } = await loadScriptedDetail({
    levels: RISING_LEVELS,
    marks: [{ startT: 4, note: null }],
  });

  expect(previewEvents.map(({ type }) => type)).toEqual(['breachStart', 'mark']);
});

test('previews at most three events', async () => {
  const marks = [1, 2, 3, 4, 5].map((startT) => ({ startT, note: null }));
  const { previewEvents } = await loadScriptedDetail({ marks });

  expect(previewEvents.map(({ startT }) => startT)).toEqual([1, 2, 3]);
});
