import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { TimelinePoint } from '@/domain/session/sample';

import { findNearestPoint, layoutLevelChart, type LevelChartData } from './level-chart-geometry';
import type { Threshold } from './threshold-layout';

const SIZE = { width: 358, height: 168 };
const ACTION: Threshold = { levelDb: 85, label: 'Action', tone: 'action' };
const LIMIT: Threshold = { levelDb: 90, label: 'Limit', tone: 'overLimit' };

function createPoints(levelsDb: number[]): TimelinePoint[] {
  return levelsDb.map((maxDb, t) => ({ startT: t, endT: t + 1, maxDb }));
}

function layoutLevels(levelsDb: number[], data: Partial<LevelChartData> = {}, size = SIZE) {
  return layoutLevelChart(
    { series: [createPoints(levelsDb)], thresholds: [ACTION, LIMIT], ...data },
    size,
  );
}

const levelsArbitrary = fc.array(fc.double({ min: 20, max: 140, noNaN: true }), { minLength: 1 });

describe('level axis', () => {
  test.each([
    { levelsDb: [35], expected: [100, 30] },
    { levelsDb: [74, 97], expected: [100, 70] },
    { levelsDb: [119], expected: [120, 80] },
  ])('spans $expected for levels $levelsDb and both thresholds', ({ levelsDb, expected }) => {
    const { levelTicks } = layoutLevels(levelsDb, {}, { width: 358, height: 300 });
    expect([levelTicks[0]?.levelDb, levelTicks.at(-1)?.levelDb]).toEqual(expected);
  });

  test('keeps every level and threshold strictly inside the plot', () => {
    fc.assert(
      fc.property(levelsArbitrary, (levelsDb) => {
        const { plot, getY } = layoutLevels(levelsDb);
        return [...levelsDb, 85, 90].map(getY).every((y) => y > plot.top && y < plot.bottom);
      }),
    );
  });

  test('ignores points outside the time span', () => {
    const { levelTicks } = layoutLevels([130, 80, 80], { timeSpan: { startT: 1, endT: 3 } });
    expect(levelTicks[0]?.levelDb).toBe(100);
  });
});

describe('trace', () => {
  test('passes through a one-second spike in 12 hours', () => {
    const levelsDb = Array.from({ length: 43_200 }, (_, t) => (t === 20_000 ? 118 : 60));
    const { traces, getX, getY } = layoutLevels(levelsDb);
    expect(traces[0]?.linePath).toContain(`L${getX(20_000.5)} ${getY(118)}L`);
  });

  test('draws a single point across the plot', () => {
    const { traces, plot, getY } = layoutLevels([80]);
    const y = getY(80);
    expect(traces[0]?.linePath).toBe(`M${plot.left} ${y}L193 ${y}L${plot.right} ${y}`);
  });

  test('is empty for an empty series', () => {
    expect(layoutLevels([]).traces).toEqual([{ linePath: '', areaPath: '' }]);
  });

  test('ends a shorter series early on the shared time axis', () => {
    const { traces, getY } = layoutLevels([], {
      series: [createPoints([80, 80]), createPoints([75])],
    });
    expect(traces[1]?.linePath.endsWith(`L193 ${getY(75)}`)).toBe(true);
  });
});

describe('thresholds', () => {
  test('draws the limit over an action level that equals it', () => {
    const { thresholds } = layoutLevels([80], { thresholds: [{ ...LIMIT, levelDb: 85 }, ACTION] });
    expect(thresholds.map(({ label }) => label)).toEqual(['Action', 'Limit']);
  });

  test('starts the over-limit colour at the limit', () => {
    const { limitY, getY } = layoutLevels([80, 95]);
    expect(limitY).toBe(getY(90));
  });
});

describe('time axis', () => {
  const minuteLevelsDb = Array<number>(60).fill(80);

  test('spaces ticks over a rolling window that starts before the recording', () => {
    const { timeTicks } = layoutLevels([80], {
      timeSpan: { startT: -59, endT: 1 },
      timeTickCount: 3,
    });
    expect(timeTicks.map(({ t }) => t)).toEqual([-59, -29, 1]);
  });

  test('repeats no tick for a short series', () => {
    expect(layoutLevels([80, 80]).timeTicks.map(({ t }) => t)).toEqual([0, 1, 2]);
  });

  test('omits the badge of a mark that would cover the previous one', () => {
    const marks = [10, 11, 30].map((t) => ({ t, label: String(t) }));
    expect(
      layoutLevels(minuteLevelsDb, { marks }).marks.map(({ badge }) => badge !== null),
    ).toEqual([true, false, true]);
  });

  test('keeps the highlight of an instant at the end visible', () => {
    const { highlight } = layoutLevels(minuteLevelsDb, { highlight: { startT: 60, endT: 60 } });
    expect(highlight).toEqual({ x: 354, width: 4 });
  });

  test.each([
    { x: -50, expectedDb: 70 },
    { x: 193, expectedDb: 80 },
    { x: 900, expectedDb: 90 },
  ])('finds the $expectedDb dB point at x = $x', ({ x, expectedDb }) => {
    const levelsDb = [70, 80, 90];
    expect(findNearestPoint(createPoints(levelsDb), x, layoutLevels(levelsDb))?.maxDb).toBe(
      expectedDb,
    );
  });
});
