import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TimelinePoint } from '@/domain/session/sample';

import { AppText } from '../app-text';
import { colors, radii, sizes, spacing } from '../tokens';
import { findNearestPoint, getCentreTime, type LevelChartGeometry } from './level-chart-geometry';

const DRAG_SLOP = 6;
const SCROLL_SLOP = 12;
const DOT_SIZE = 10;

type LevelCursorProps = {
  points: readonly TimelinePoint[];
  geometry: LevelChartGeometry;
  formatReadout: (point: TimelinePoint) => string;
};

/** A horizontal drag reads the trace, and the readout stays after it. A tap shows or hides it. */
export function LevelCursor({ points, geometry, formatReadout }: LevelCursorProps) {
  const { plot, getX, getY } = geometry;
  const [cursorX, setCursorX] = useState<number | null>(null);
  const point = cursorX === null ? undefined : findNearestPoint(points, cursorX, geometry);

  // A vertical drag fails the pan and scrolls. The touch area starts right of the level axis,
  // clear of the screen edge where the back swipe begins.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onUpdate(({ x }) => setCursorX(plot.left + x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_SLOP)
      .onStart(({ x }) => setCursorX((current) => (current === null ? plot.left + x : null))),
  );

  const plotWidth = plot.right - plot.left;
  const x = point ? getX(getCentreTime(point)) - plot.left : 0;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.touchArea, { left: plot.left, height: plot.bottom }]}
      >
        {point && (
          <>
            <View style={[styles.line, { left: x, top: plot.top }]} />
            <View
              style={[
                styles.dot,
                { left: x - DOT_SIZE / 2, top: getY(point.maxDb) - DOT_SIZE / 2 },
              ]}
            />
            {/* On the side away from the finger. */}
            <View
              style={[styles.readout, { alignSelf: x < plotWidth / 2 ? 'flex-end' : 'flex-start' }]}
            >
              <AppText variant="captionStrong" isTabular maxFontSizeMultiplier={1.4}>
                {formatReadout(point)}
              </AppText>
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', top: 0, right: 0 },
  line: { position: 'absolute', bottom: 0, width: sizes.hairline, backgroundColor: colors.text },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  readout: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surfaceSelected,
  },
});
