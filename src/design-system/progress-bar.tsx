import { StyleSheet, View } from 'react-native';

import { clamp } from './charts/scale';
import { colors, type Tone, tones } from './tokens';

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  accessibilityLabel: string;
  tone?: Tone;
  /** For a share of a total; the default suits steps. */
  isThick?: boolean;
};

export function ProgressBar({
  fraction,
  accessibilityLabel,
  tone = 'primary',
  isThick = false,
}: ProgressBarProps) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isThick && styles.thick]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: tones[tone].foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, flexDirection: 'row', overflow: 'hidden', backgroundColor: colors.hairline },
  thick: { height: 8, borderRadius: 2 },
});
