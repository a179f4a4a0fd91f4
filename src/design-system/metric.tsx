import { StyleSheet, View } from 'react-native';

import { AppPressable, type PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Icon } from './icon';
import { sizes, spacing, type Tone } from './tokens';

type MetricProps = {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  /** Label and value on one line, for list rows. */
  isInline?: boolean;
  /** For a label that qualifies the value rather than names it. */
  isValueFirst?: boolean;
  /** Opens an explanation; adds an info icon to the label. */
  onPress?: PressHandler;
};

export function Metric({
  label,
  value,
  unit,
  tone,
  isInline = false,
  isValueFirst = false,
  onPress,
}: MetricProps) {
  const accessibilityLabel = (isValueFirst ? [value, unit, label] : [label, value, unit])
    .filter(Boolean)
    .join(' ');
  const style = [isInline ? styles.inline : styles.block, isValueFirst && styles.reversed];
  const content = (
    <>
      <View style={styles.labelLine}>
        <AppText variant="caption" color={isInline ? 'tertiary' : 'secondary'} style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="info" color="tertiary" size={13} />}
      </View>
      <AppText variant={isInline ? 'label' : 'metric'} color={tone} isTabular>
        {value}
        {unit ? <AppText variant="captionStrong" color="tertiary">{` ${unit}`}</AppText> : null}
      </AppText>
    </>
  );

  return onPress ? (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={style}
    >
      {content}
    </AppPressable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  // A common minimum width keeps neighbours still when a live value gains a digit.
  block: { minWidth: sizes.touchTarget + spacing.lg },
  reversed: { flexDirection: 'column-reverse' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
