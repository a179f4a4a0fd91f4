import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { spacing } from './tokens';

export function BulletList({ items }: { items: readonly string[] }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <AppText aria-hidden color="tertiary">
            •
          </AppText>
          <AppText color="secondary" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
