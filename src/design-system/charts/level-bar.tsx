import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { colors, durationsMs, type Tone, tones } from '../tokens';
import { ChartLabel } from './chart-label';
import { layoutLevelBar, LEVEL_BAR_RANGE_DB } from './level-bar-geometry';
import { createScale } from './scale';

const HEIGHT = 34;
const TICK_HEIGHT = 16;
const TRACK_HEIGHT = 8;
const LABEL_Y = 26;

const getPercent = createScale(LEVEL_BAR_RANGE_DB, 0, 100);

type LevelBarProps = {
  /** Null leaves the bar empty. */
  levelDb: number | null;
  thresholdsDb: readonly number[];
  tone: Tone;
};

/** Hidden from screen readers: it repeats the hero's reading and caption. */
export function LevelBar({ levelDb, thresholdsDb, tone }: LevelBarProps) {
  const [width, setWidth] = useState(0);
  const { tickXs, labels } = layoutLevelBar(thresholdsDb, width);
  const scaleX = levelDb === null ? 0 : getPercent(levelDb) / 100;
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(scaleX, { duration: durationsMs.standard }) }],
  }));

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.bar}
    >
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, { backgroundColor: tones[tone].foreground }, fillScale]}
        />
      </View>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          {tickXs.map((x) => (
            <Rect key={x} x={x - 1} y={0} width={2} height={TICK_HEIGHT} fill={colors.text} />
          ))}
          <ChartLabel x={0} y={LABEL_Y} text={LEVEL_BAR_RANGE_DB.min} color="secondary" />
          {labels.map((label) => (
            <ChartLabel
              key={label.levelDb}
              x={label.x}
              y={LABEL_Y}
              text={label.levelDb}
              anchor="middle"
              color="secondary"
            />
          ))}
          <ChartLabel
            x={width}
            y={LABEL_Y}
            text={LEVEL_BAR_RANGE_DB.max}
            anchor="end"
            color="secondary"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT },
  track: {
    height: TRACK_HEIGHT,
    marginTop: (TICK_HEIGHT - TRACK_HEIGHT) / 2,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: colors.trackOnTone,
  },
  fill: { flex: 1, transformOrigin: 'left' },
});
