import { createScale, type Range, type Rect } from './scale';

/** Font size of every label inside a chart; layouts reserve space by it. */
export const CHART_FONT_SIZE = 12;
export const CHART_LINE_HEIGHT = 15;

const AXIS_WIDTH = 28;
const AXIS_HEIGHT = 22;
const MIN_SPAN_DB = 30;
const MIN_TICK_SPACING = 22;
const TICK_STEPS_DB = [10, 20, 50];
const DEFAULT_LEVEL_DB = 70;

export type LevelTick = { levelDb: number; y: number };

export type LevelAxis = {
  plot: Rect;
  rangeDb: Range;
  ticks: LevelTick[];
  getY: (levelDb: number) => number;
};

/** Whole decades around all finite `levelsDb`, with at least 1 dB to spare and a span of 30 dB. */
function getLevelRange(levelsDb: readonly number[]): Range {
  const finiteLevelsDb = levelsDb.filter(Number.isFinite);
  const firstDb = finiteLevelsDb[0] ?? DEFAULT_LEVEL_DB;
  // A 12 h series has too many values to spread into Math.max.
  const lowestDb = finiteLevelsDb.reduce((lowest, levelDb) => Math.min(lowest, levelDb), firstDb);
  const highestDb = finiteLevelsDb.reduce(
    (highest, levelDb) => Math.max(highest, levelDb),
    firstDb,
  );
  const max = Math.ceil((highestDb + 1) / 10) * 10;
  return { min: Math.min(Math.floor((lowestDb - 1) / 10) * 10, max - MIN_SPAN_DB), max };
}

/** The plot area of a chart of this size, and a vertical axis that covers `levelsDb`. */
export function layoutLevelAxis(
  size: { width: number; height: number },
  topInset: number,
  levelsDb: readonly number[],
): LevelAxis {
  const plot = {
    left: AXIS_WIDTH,
    top: topInset,
    right: size.width,
    bottom: size.height - AXIS_HEIGHT,
  };
  const rangeDb = getLevelRange(levelsDb);
  const getY = createScale(rangeDb, plot.bottom, plot.top);
  const heightPerDb = (plot.bottom - plot.top) / (rangeDb.max - rangeDb.min);
  const stepDb = TICK_STEPS_DB.find((step) => step * heightPerDb >= MIN_TICK_SPACING) ?? 100;

  const ticks: LevelTick[] = [];
  for (let levelDb = rangeDb.max; levelDb >= rangeDb.min; levelDb -= stepDb) {
    ticks.push({ levelDb, y: getY(levelDb) });
  }
  return { plot, rangeDb, ticks, getY };
}
