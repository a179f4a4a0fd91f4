import { G, Line } from 'react-native-svg';

import { colors } from '../tokens';
import { ChartLabel } from './chart-label';
import type { LevelTick } from './level-axis';
import type { Rect } from './scale';

export function LevelGrid({ plot, ticks }: { plot: Rect; ticks: readonly LevelTick[] }) {
  return ticks.map(({ levelDb, y }) => (
    <G key={levelDb}>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={colors.hairline}
        strokeOpacity={0.7}
      />
      <ChartLabel x={0} y={y} text={levelDb} />
    </G>
  ));
}
