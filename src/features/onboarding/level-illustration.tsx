import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { sizes, spacing, tones } from '@/design-system/tokens';
import { useFormatter } from '@/features/common/use-formatter';

/** A machine that starts up and stops, as percentages of the illustration's height. */
const BAR_HEIGHTS_PCT = [
  10, 14, 12, 18, 15, 22, 19, 28, 24, 35, 31, 42, 54, 49, 63, 71, 66, 84, 100, 91, 80, 88, 69, 57,
  61, 40, 29, 21,
];

const THRESHOLDS = [
  { tone: 'overLimit', heightPct: 75, labelKey: 'exposure:parameter.limit' },
  { tone: 'action', heightPct: 46, labelKey: 'exposure:parameter.actionLevel' },
] as const;

/** Decorative: level bars that take the colour of the threshold they cross. */
export function LevelIllustration() {
  const { t } = useFormatter();

  return (
    <View aria-hidden style={styles.illustration}>
      {THRESHOLDS.map(({ tone, heightPct, labelKey }) => (
        <View
          key={tone}
          style={[
            styles.threshold,
            { bottom: `${heightPct}%`, borderColor: tones[tone].foreground },
          ]}
        >
          <AppText variant="captionStrong" color={tone}>
            {t(labelKey)}
          </AppText>
        </View>
      ))}
      {BAR_HEIGHTS_PCT.map((heightPct, index) => {
        const tone = THRESHOLDS.find((threshold) => heightPct > threshold.heightPct)?.tone;
        const backgroundColor = tones[tone ?? 'primary'].foreground;
        return (
          <View key={index} style={[styles.bar, { height: `${heightPct}%`, backgroundColor }]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flex: 1,
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  threshold: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingBottom: spacing.xs / 2,
    borderBottomWidth: sizes.hairline,
  },
  bar: { width: 7, borderRadius: 2 },
});
