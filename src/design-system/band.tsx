import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, sizes, spacing } from './tokens';

/** A full-bleed surface between hairlines, for content other than rows. */
export function Band({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.band, style]} />;
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.hairline,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
