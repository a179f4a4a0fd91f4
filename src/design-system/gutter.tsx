import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';

/** Insets content from the screen's sides and spaces its children. Panels go outside it. */
export function Gutter({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.gutter, style]} />;
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter, gap: spacing.lg },
});
