import { spreadPositions } from './label-layout';
import { createScale } from './scale';

export const LEVEL_BAR_RANGE_DB = { min: 40, max: 120 };
export const LEVEL_BAR_LABEL_WIDTH = 20;

const INNER_SCALE_LEVELS_DB = [60, 100];

export type LevelBarGeometry = {
  tickXs: number[];
  /** The labels between the two ends; `x` is the centre. */
  labels: { levelDb: number; x: number }[];
};

export function layoutLevelBar(thresholdsDb: readonly number[], width: number): LevelBarGeometry {
  const getX = createScale(LEVEL_BAR_RANGE_DB, 0, width);
  const levelsDb = [...new Set(thresholdsDb)].sort((a, b) => a - b);
  const tickXs = levelsDb.map(getX);
  const labelXs = spreadPositions(tickXs, LEVEL_BAR_LABEL_WIDTH, {
    min: LEVEL_BAR_LABEL_WIDTH * 1.5,
    max: width - LEVEL_BAR_LABEL_WIDTH * 2,
  });
  const scaleLabels = INNER_SCALE_LEVELS_DB.map((levelDb) => ({
    levelDb,
    x: getX(levelDb),
  })).filter(({ x }) =>
    labelXs.every((labelX) => Math.abs(labelX - x) >= LEVEL_BAR_LABEL_WIDTH * 1.5),
  );

  return {
    tickXs,
    labels: [
      ...levelsDb.map((levelDb, index) => ({ levelDb, x: labelXs[index] ?? 0 })),
      ...scaleLabels,
    ],
  };
}
