import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from './tokens';
import { useIsLargeText } from './use-is-stacked';

type MetricGridProps = {
  children: ReactNode;
  /** Aligns cells across lines or list rows. Without it, the cells share one line while they fit. */
  columnCount?: number;
};

/** A cell that needs more width, for a long label or large text, moves the next to a new line. */
export function MetricGrid({ children, columnCount }: MetricGridProps) {
  const gap = useIsLargeText() ? spacing.xl : spacing.sm;
  const cellStyle = columnCount
    ? ({ minWidth: `${Math.floor(100 / columnCount)}%` } as const)
    : styles.flexibleCell;

  return (
    <View style={[styles.grid, { marginRight: -gap }]}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, cellStyle, { paddingRight: gap }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { maxWidth: '100%' },
  flexibleCell: { flexGrow: 1 },
});
