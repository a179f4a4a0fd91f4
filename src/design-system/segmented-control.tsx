import { StyleSheet, View } from 'react-native';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import type { Choice } from './choice';
import { colors, sizes, spacing, tones } from './tokens';
import { useIsLargeText } from './use-is-stacked';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.control, isLargeText && styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            feedback="highlight"
            isRepeatable
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'default' : 'tertiary'} align="center">
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs + sizes.rail,
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.rail,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: colors.surfaceSelected },
});
