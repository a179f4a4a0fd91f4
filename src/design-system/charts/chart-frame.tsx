import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../use-is-stacked';

export type ChartSize = { width: number; height: number };

export type ChartFrameProps = {
  /** What the chart shows, in words, for screen readers. */
  summary: string;
  /** `fill` takes the free height of the parent. */
  height?: number | 'fill';
};

/** Measures the available space, then draws the chart at that size. */
export function ChartFrame({
  summary,
  height = 168,
  children,
}: ChartFrameProps & { children: (size: ChartSize) => ReactNode }) {
  const [size, setSize] = useState<ChartSize | null>(null);
  // With large text the screen scrolls anyway, so its chart need not shrink to fit.
  const minHeight = useIsLargeText() ? 150 : 100;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen in a hidden tab can measure 0 × 0.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={height === 'fill' ? { flexGrow: 1, minHeight } : { height }}
    >
      {/* Out of flow, so that the drawing cannot change the size it is measured by. */}
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
