import type { TimelinePoint } from '@/domain/session/sample';

import { CHART_LINE_HEIGHT, layoutLevelAxis, type LevelTick } from './level-axis';
import { createPolylinePath, createScale, type Range, type Rect } from './scale';
import { layoutThresholds, type Threshold, type ThresholdLine } from './threshold-layout';

export const MARK_RADIUS = 8;

const MIN_TIME_TICK_SPACING = 96;
const MIN_HIGHLIGHT_WIDTH = 4;

export type TimeSpan = { startT: number; endT: number };
type ChartMark = { t: number; label: string };
type TimeTick = { t: number; x: number; anchor: 'start' | 'middle' | 'end' };

export type LevelChartData = {
  /** One to four series, each in time order. The index selects the entry of `seriesStyles`. */
  series: readonly (readonly TimelinePoint[])[];
  thresholds: readonly Threshold[];
  /** Defaults to the extent of the series. `startT` may be negative, for a rolling window. */
  timeSpan?: TimeSpan;
  /** Defaults to as many as fit. At least 2. */
  timeTickCount?: number;
  marks?: readonly ChartMark[];
  /** Measured seconds at which the recording was paused. */
  pauseTimes?: readonly number[];
  highlight?: TimeSpan | null;
};

export type LevelChartGeometry = {
  plot: Rect;
  timeRange: Range;
  levelTicks: LevelTick[];
  timeTicks: TimeTick[];
  traces: { linePath: string; areaPath: string }[];
  thresholds: ThresholdLine[];
  /** The trace above this y is over the limit. Null without an `overLimit` threshold. */
  limitY: number | null;
  /** `badge` is null where the circle would cover the previous one; the line is still drawn. */
  marks: { x: number; label: string; badge: { x: number; y: number } | null }[];
  pauseXs: number[];
  highlight: { x: number; width: number } | null;
  getX: (t: number) => number;
  getY: (levelDb: number) => number;
};

/** Everything needed to draw a level chart of this size, on screen or as an SVG string. */
export function layoutLevelChart(
  data: LevelChartData,
  size: { width: number; height: number },
): LevelChartGeometry {
  const { series, thresholds, marks = [], pauseTimes = [], highlight } = data;
  const timeRange = getTimeRange(data);
  const isInRange = (t: number) => t >= timeRange.min && t <= timeRange.max;
  const visibleSeries = series.map((points) =>
    points.filter(({ startT, endT }) => endT > timeRange.min && startT < timeRange.max),
  );
  const axis = layoutLevelAxis(
    size,
    data.marks?.length ? MARK_RADIUS * 2 + 4 : CHART_LINE_HEIGHT / 2,
    [
      ...thresholds.map(({ levelDb }) => levelDb),
      ...visibleSeries.flat().map(({ maxDb }) => maxDb),
    ],
  );
  const { plot, getY } = axis;
  const getX = createScale(timeRange, plot.left, plot.right);
  const thresholdLines = layoutThresholds(thresholds, axis);
  const fittingTickCount = Math.floor((plot.right - plot.left) / MIN_TIME_TICK_SPACING) + 1;

  return {
    plot,
    timeRange,
    levelTicks: axis.ticks,
    timeTicks: layoutTimeTicks(timeRange, data.timeTickCount ?? fittingTickCount, getX),
    traces: visibleSeries.map((points) => layoutTrace(points, plot, getX, getY)),
    thresholds: thresholdLines,
    limitY: thresholdLines.find(({ tone }) => tone === 'overLimit')?.y ?? null,
    marks: layoutMarks(
      marks.filter(({ t }) => isInRange(t)),
      plot,
      getX,
    ),
    pauseXs: pauseTimes.filter(isInRange).map(getX),
    highlight: highlight ? layoutHighlight(highlight, plot, getX) : null,
    getX,
    getY,
  };
}

/** The point whose interval is nearest to the horizontal position `x`. */
export function findNearestPoint(
  points: readonly TimelinePoint[],
  x: number,
  { plot, timeRange }: LevelChartGeometry,
): TimelinePoint | undefined {
  const t = createScale({ min: plot.left, max: plot.right }, timeRange.min, timeRange.max)(x);
  return points.find(({ endT }) => endT > t) ?? points.at(-1);
}

export function getCentreTime({ startT, endT }: TimeSpan): number {
  return (startT + endT) / 2;
}

type Scale = (value: number) => number;

function getTimeRange({ series, timeSpan }: LevelChartData): Range {
  if (timeSpan) return { min: timeSpan.startT, max: timeSpan.endT };
  const startTimes = series.flatMap((points) => points[0]?.startT ?? []);
  const endTimes = series.flatMap((points) => points.at(-1)?.endT ?? []);
  return startTimes.length === 0
    ? { min: 0, max: 1 }
    : { min: Math.min(...startTimes), max: Math.max(...endTimes) };
}

function layoutTimeTicks({ min, max }: Range, tickCount: number, getX: Scale): TimeTick[] {
  // Ticks fall on whole seconds, so a short series has fewer.
  const lastIndex = Math.max(1, Math.min(tickCount - 1, Math.floor(max - min)));
  return Array.from({ length: lastIndex + 1 }, (_, index) => {
    const t = Math.round(min + ((max - min) * index) / lastIndex);
    const innerAnchor = index === lastIndex ? 'end' : 'middle';
    return { t, x: getX(t), anchor: index === 0 ? 'start' : innerAnchor };
  });
}

/** Follows `maxDb` through each interval's centre and runs level to both ends. */
function layoutTrace(points: readonly TimelinePoint[], plot: Rect, getX: Scale, getY: Scale) {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return { linePath: '', areaPath: '' };

  const linePath = createPolylinePath([
    { x: getX(first.startT), y: getY(first.maxDb) },
    ...points.map((point) => ({ x: getX(getCentreTime(point)), y: getY(point.maxDb) })),
    { x: getX(last.endT), y: getY(last.maxDb) },
  ]);
  return { linePath, areaPath: `${linePath}V${plot.bottom}H${getX(first.startT)}Z` };
}

function layoutMarks(marks: ChartMark[], plot: Rect, getX: Scale): LevelChartGeometry['marks'] {
  let previousBadgeX = -Infinity;
  return [...marks]
    .sort((a, b) => a.t - b.t)
    .map(({ t, label }) => {
      const x = getX(t);
      const badgeX = Math.min(x, plot.right - MARK_RADIUS);
      if (badgeX - previousBadgeX < MARK_RADIUS * 2) return { x, label, badge: null };
      previousBadgeX = badgeX;
      return { x, label, badge: { x: badgeX, y: MARK_RADIUS } };
    });
}

function layoutHighlight({ startT, endT }: TimeSpan, plot: Rect, getX: Scale) {
  const width = Math.max(getX(endT) - getX(startT), MIN_HIGHLIGHT_WIDTH);
  return { x: Math.min(getX(startT), plot.right - width), width };
}
