import { ScrollView, StyleSheet, View } from 'react-native';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import type { Choice } from './choice';
import { colors, radii, sizes, spacing, tones } from './tokens';

type ChipGroupProps<Value> = {
  accessibilityLabel: string;
  options: readonly Choice<Value>[];
  /** The selected filter. Omit it for suggestions, which are plain buttons. */
  value?: Value;
  onSelect: (value: Value) => void;
  /** One full-bleed line that scrolls sideways, for use outside a `Gutter`. Otherwise chips wrap. */
  isScrollable?: boolean;
};

export function ChipGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onSelect,
  isScrollable = false,
}: ChipGroupProps<Value>) {
  const isFilter = value !== undefined;
  const chips = (
    <View
      role={isFilter ? 'radiogroup' : 'group'}
      aria-label={accessibilityLabel}
      style={[styles.group, isScrollable ? styles.singleLine : styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role={isFilter ? 'radio' : 'button'}
            accessibilityLabel={option.label}
            aria-checked={isFilter ? isSelected : undefined}
            isRepeatable
            onPress={() => onSelect(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
                isTabular
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );

  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  singleLine: { paddingHorizontal: spacing.gutter },
  wrapping: { flexWrap: 'wrap' },
  touchTarget: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: tones.primary.foreground, backgroundColor: tones.primary.tint },
});
