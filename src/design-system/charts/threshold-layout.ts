import type { Tone } from '../tokens';
import type { LevelAxis } from './level-axis';

export type Threshold = {
  levelDb: number;
  label: string;
  tone: Extract<Tone, 'action' | 'overLimit'>;
};

export type ThresholdLine = Threshold & { y: number };

/** The patterns tell the lines apart without colour. */
export const THRESHOLD_DASH_ARRAYS = { action: '3 3', overLimit: '7 2' };

/** Lines from the lowest up, so that the limit is drawn over an action level that equals it. */
export function layoutThresholds(
  thresholds: readonly Threshold[],
  { getY }: LevelAxis,
): ThresholdLine[] {
  return [...thresholds]
    .sort(
      (a, b) =>
        a.levelDb - b.levelDb || Number(a.tone === 'overLimit') - Number(b.tone === 'overLimit'),
    )
    .map((threshold) => ({ ...threshold, y: getY(threshold.levelDb) }));
}
