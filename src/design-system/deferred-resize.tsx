import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const RESIZE_DELAY_MS = 1200;

type DeferredResizeProps = {
  children: ReactNode;
  /** Each change of this value restarts the delay. */
  restartKey: number;
};

/** Follows its content's height after a delay, so that a control below stays under the finger. */
export function DeferredResize({ children, restartKey }: DeferredResizeProps) {
  const [contentHeight, setContentHeight] = useState<number>();
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (contentHeight === height) return;
    const timeout = setTimeout(() => setHeight(contentHeight), RESIZE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [contentHeight, height, restartKey]);

  return (
    <View style={[styles.frame, { height }]}>
      <View
        // A covered screen can measure 0 × 0.
        onLayout={({ nativeEvent: { layout } }) => setContentHeight(layout.height || undefined)}
        style={height !== undefined && styles.outOfFlow}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  outOfFlow: { position: 'absolute', top: 0, left: 0, right: 0 },
});
