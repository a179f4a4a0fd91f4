import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { spacing } from './tokens';
import { useIsNarrow } from './use-is-stacked';

/** The hero's number, sized to be read at arm's length. */
export function HeroReading({ value, unit }: { value: string; unit: string }) {
  const isNarrow = useIsNarrow();

  return (
    <View accessible aria-label={`${value} ${unit}`} style={styles.reading}>
      <AppText variant={isNarrow ? 'readingCompact' : 'reading'} isTabular>
        {value}
      </AppText>
      <AppText variant="heading" color="secondary" maxFontSizeMultiplier={1.1}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
