import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';
import { useIsStacked } from './use-is-stacked';

type ButtonRowProps = {
  /** `Button` elements, not wrapped in a fragment. */
  children: ReactNode;
  /** False keeps one row at any size; pair it with `iconPosition="top"`. */
  canStack?: boolean;
};

/** Buttons of equal width and height, which become a column where a row would not fit. */
export function ButtonRow({ children, canStack = true }: ButtonRowProps) {
  const isStacked = useIsStacked() && canStack;

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (child) =>
        isValidElement<ViewProps>(child) ? (
          <View style={!isStacked && styles.cell}>
            {cloneElement(child, { style: [styles.button, child.props.style] })}
          </View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
  button: { flexGrow: 1 },
});
