import { StyleSheet, View } from 'react-native';

import { colors, sizes } from './tokens';

/** A hairline, also usable as a list's `ItemSeparatorComponent`. */
export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.hairline, backgroundColor: colors.hairline },
});
