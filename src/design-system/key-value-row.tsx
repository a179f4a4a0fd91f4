import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { sizes, spacing, type Tone } from './tokens';

type KeyValueRowProps = { label: string; value: string; tone?: Tone };

/** The value moves below the label when both do not fit on one line. */
export function KeyValueRow({ label, value, tone }: KeyValueRowProps) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="tertiary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={tone} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
