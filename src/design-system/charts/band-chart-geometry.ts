import { CHART_LINE_HEIGHT, layoutLevelAxis, type LevelTick } from './level-axis';
import { createPolylinePath, type Rect } from './scale';

const BAR_GROUP_FRACTION = 0.68;
const BAR_GAP = 2;

export type ChartBand = {
  /** The axis label, such as "1k". */
  label: string;
  /** Null draws no bar. */
  levelDb: number | null;
  /** A second bar, for a comparison. */
  secondLevelDb?: number;
  targetDb?: number;
  isLessCertain?: boolean;
};

export type Bar = { x: number; y: number; width: number; height: number; isAboveTarget: boolean };

export type BandChartGeometry = {
  plot: Rect;
  levelTicks: LevelTick[];
  bands: {
    label: string;
    centreX: number;
    isLessCertain: boolean;
    bar: Bar | null;
    secondBar: Bar | null;
  }[];
  targetPoints: { x: number; y: number }[];
  /** Empty without a target. */
  targetPath: string;
};

/** Everything needed to draw octave band bars at this size, on screen or as an SVG string. */
export function layoutBandChart(
  bands: readonly ChartBand[],
  size: { width: number; height: number },
): BandChartGeometry {
  const levelsDb = bands
    .flatMap(({ levelDb, secondLevelDb, targetDb }) => [levelDb, secondLevelDb, targetDb])
    .filter((levelDb) => typeof levelDb === 'number');
  // The axis starts 5 dB below the lowest level, so that its bar remains visible.
  const { plot, ticks, getY } = layoutLevelAxis(
    size,
    CHART_LINE_HEIGHT,
    levelsDb.flatMap((levelDb) => [levelDb, levelDb - 5]),
  );
  const slotWidth = (plot.right - plot.left) / bands.length;
  const groupWidth = slotWidth * BAR_GROUP_FRACTION;
  const hasSecondSeries = bands.some(({ secondLevelDb }) => secondLevelDb !== undefined);
  const barWidth = hasSecondSeries ? (groupWidth - BAR_GAP) / 2 : groupWidth;
  const getCentreX = (index: number) => plot.left + slotWidth * (index + 0.5);

  function layoutBar(
    x: number,
    levelDb: number | null | undefined,
    targetDb = Infinity,
  ): Bar | null {
    if (typeof levelDb !== 'number' || !Number.isFinite(levelDb)) return null;
    const y = getY(levelDb);
    return { x, y, width: barWidth, height: plot.bottom - y, isAboveTarget: levelDb > targetDb };
  }

  const targetPoints = bands.flatMap(({ targetDb }, index) =>
    targetDb === undefined ? [] : { x: getCentreX(index), y: getY(targetDb) },
  );

  return {
    plot,
    levelTicks: ticks,
    bands: bands.map(
      ({ label, levelDb, secondLevelDb, targetDb, isLessCertain = false }, index) => {
        const centreX = getCentreX(index);
        const left = centreX - groupWidth / 2;
        return {
          label,
          centreX,
          isLessCertain,
          bar: layoutBar(left, levelDb, targetDb),
          secondBar: layoutBar(left + barWidth + BAR_GAP, secondLevelDb, targetDb),
        };
      },
    ),
    targetPoints,
    targetPath: createPolylinePath(targetPoints),
  };
}
