import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../app-text';
import { spacing, tones } from '../tokens';
import { type Threshold, THRESHOLD_DASH_ARRAYS } from './threshold-layout';

const SWATCH = { width: 16, height: 2 };

/** Names the threshold lines outside the plot, where no trace or other line crosses the text. */
export const ThresholdLegend = memo(function ThresholdLegend({
  thresholds,
}: {
  thresholds: readonly Threshold[];
}) {
  return (
    <View style={styles.legend}>
      {thresholds.map(({ label, tone }) => (
        <View key={label} style={styles.entry}>
          <View aria-hidden>
            <Svg {...SWATCH}>
              <Line
                x2={SWATCH.width}
                y1={1}
                y2={1}
                stroke={tones[tone].foreground}
                strokeWidth={SWATCH.height}
                strokeDasharray={THRESHOLD_DASH_ARRAYS[tone]}
              />
            </Svg>
          </View>
          <AppText variant="smallStrong" color={tone} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
