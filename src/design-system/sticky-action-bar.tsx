import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from './tokens';
import { useBottomInset, useIsInsideTabs } from './use-bottom-inset';

/** A screen's `footer`: one `Button` or a `ButtonRow`, and optionally a note. */
export function StickyActionBar({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  const isInsideTabs = useIsInsideTabs();

  return (
    <View
      style={[
        styles.bar,
        !isInsideTabs && styles.surface,
        { paddingBottom: bottomInset + spacing.md },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairline,
  },
  surface: { backgroundColor: colors.surface },
});
