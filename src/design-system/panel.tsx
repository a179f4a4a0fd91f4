import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, spacing } from './tokens';

/** A full-bleed surface between hairlines, for content other than rows. */
export function Panel({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
