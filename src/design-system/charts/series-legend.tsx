import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '../app-text';
import { seriesStyles, spacing } from '../tokens';

const SWATCH = { width: 28, height: 12 };

type SeriesLegendProps = {
  /** In the order of the chart's series. */
  labels: readonly string[];
  /** `bar` matches `BandChart`, `line` matches `LevelChart`. */
  shape?: 'line' | 'bar';
};

export function SeriesLegend({ labels, shape = 'line' }: SeriesLegendProps) {
  return (
    <View style={styles.legend}>
      {seriesStyles.slice(0, labels.length).map(({ color, dashArray }, index) => (
        <View key={color} style={styles.entry}>
          <View aria-hidden>
            <Svg {...SWATCH}>
              {shape === 'line' ? (
                <Line
                  x1={0}
                  x2={SWATCH.width}
                  y1={6}
                  y2={6}
                  stroke={color}
                  strokeWidth={2}
                  strokeDasharray={dashArray}
                />
              ) : (
                <Rect
                  x={1}
                  y={1}
                  width={SWATCH.width - 2}
                  height={SWATCH.height - 2}
                  stroke={color}
                  fill={index === 0 ? color : 'none'}
                />
              )}
            </Svg>
          </View>
          <AppText variant="caption" color="secondary" style={styles.label}>
            {labels[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  label: { flexShrink: 1 },
});
