import { StyleSheet, View } from 'react-native';

import type { TimelinePoint } from '@/domain/session/sample';

import { spacing } from '../tokens';
import { ChartFrame, type ChartFrameProps } from './chart-frame';
import { layoutLevelChart, type LevelChartData } from './level-chart-geometry';
import { LevelCursor } from './level-cursor';
import { LevelPlot } from './level-plot';
import { ThresholdLegend } from './threshold-legend';

type LevelChartProps = LevelChartData &
  ChartFrameProps & {
    /** Labels the time axis; `t` is in measured seconds. */
    formatTime: (t: number) => string;
    /** Enables the drag cursor on the first series. */
    formatReadout?: (point: TimelinePoint) => string;
  };

export function LevelChart({
  summary,
  height,
  formatTime,
  formatReadout,
  ...data
}: LevelChartProps) {
  return (
    <View style={[styles.chart, height === 'fill' && styles.fill]}>
      {data.thresholds.length > 0 && <ThresholdLegend thresholds={data.thresholds} />}
      <ChartFrame summary={summary} height={height}>
        {(size) => {
          const geometry = layoutLevelChart(data, size);
          return (
            <>
              <LevelPlot geometry={geometry} size={size} formatTime={formatTime} />
              {formatReadout && (
                <LevelCursor
                  points={data.series[0] ?? []}
                  geometry={geometry}
                  formatReadout={formatReadout}
                />
              )}
            </>
          );
        }}
      </ChartFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs / 2 },
  fill: { flexGrow: 1 },
});
