import type { Tone } from '../tokens';
import { spreadPositions } from './label-layout';
import { CHART_LINE_HEIGHT, type LevelAxis } from './level-axis';

export type Threshold = {
  levelDb: number;
  label: string;
  tone: Extract<Tone, 'action' | 'overLimit'>;
};

export type ThresholdLine = Threshold & {
  y: number;
  /** Left edge and vertical centre of the label. */
  labelX: number;
  labelY: number;
};

const LABEL_OFFSET = CHART_LINE_HEIGHT / 2 + 2;

/**
 * Lines from the highest down, the limit first among equals. The first label sits above its line
 * and the others below theirs, moved apart where lines are close or coincide.
 */
export function layoutThresholds(
  thresholds: readonly Threshold[],
  { plot, getY }: LevelAxis,
): ThresholdLine[] {
  const sorted = [...thresholds].sort(
    (a, b) =>
      b.levelDb - a.levelDb || Number(b.tone === 'overLimit') - Number(a.tone === 'overLimit'),
  );
  const labelYs = spreadPositions(
    sorted.map(
      ({ levelDb }, index) => getY(levelDb) + (index === 0 ? -LABEL_OFFSET : LABEL_OFFSET),
    ),
    CHART_LINE_HEIGHT,
    { min: CHART_LINE_HEIGHT / 2, max: plot.bottom - CHART_LINE_HEIGHT / 2 },
  );

  return sorted.map((threshold, index) => ({
    ...threshold,
    y: getY(threshold.levelDb),
    labelX: plot.left + 4,
    labelY: labelYs[index] ?? 0,
  }));
}
