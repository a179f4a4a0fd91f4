import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { expandSegments, type SessionScript } from '@dev/sample-data/add-scripted-session';
import { loadScriptedDetail } from '@test/support/load-scripted-detail';
import { requireValue } from '@test/support/require-value';

import { createTimelineChart, describeResolution } from './timeline-chart';

const TEN_MINUTES = expandSegments([{ levelDb: 70, durationSec: 600 }]);

async function createChart(script: SessionScript) {
  return createTimelineChart(await loadScriptedDetail(script), createFormatter('en'));
}

test('the axis shows the clock at the site, including paused time', async () => {
  const chart = await createChart({
    levels: TEN_MINUTES,
    utcOffsetMin: -180,
    pauses: [{ startT: 300, pauseSec: 1800 }],
  });

  expect([0, 299, 300, 600].map(chart.formatTime)).toEqual(['06:30', '06:34', '07:05', '07:10']);
});

test('a pause before Stop does not delay the end of the axis', async () => {
  const chart = await createChart({ pauses: [{ startT: 60, pauseSec: 600 }] });

  expect(chart.formatTime(60)).toBe('09:31:00');
});

test('the readout of one second gives its time and level', async () => {
  const chart = await createChart({});

  expect(chart.formatReadout(requireValue(chart.series[0]?.[42]))).toBe('09:30:42 · 70.0 dB(A)');
});

test('the readout of a reduced point says that its level is a maximum', async () => {
  const chart = await createChart({ levels: TEN_MINUTES });

  expect(chart.formatReadout(requireValue(chart.series[0]?.[1]))).toBe('09:30:02 · Max 70.0 dB(A)');
});

test('draws numbered marks and pauses', async () => {
  const chart = await createChart({
    marks: [40, 10].map((startT) => ({ startT, note: null })),
    pauses: [{ startT: 20, pauseSec: 5 }],
  });

  expect(chart.marks).toEqual([
    { t: 10, label: '1' },
    { t: 40, label: '2' },
  ]);
  expect(chart.pauseTimes).toEqual([20]);
});

test.each([
  [360, null],
  [600, 'Each point is the highest level in 2 s.'],
])('a session of %d s has the resolution note %j', async (durationSec, expected) => {
  const detail = await loadScriptedDetail({ levels: TEN_MINUTES.slice(0, durationSec) });

  expect(describeResolution(detail, createFormatter('en'))).toBe(expected);
});
