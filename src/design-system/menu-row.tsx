import { StyleSheet, View } from 'react-native';

import { AppPressable, type PressHandler } from './app-pressable';
import { AppText, type ForegroundColor } from './app-text';
import { Icon, type IconName } from './icon';
import { type SelectionControl, SelectionIndicator } from './selection-indicator';
import { colors, sizes, spacing, type Tone } from './tokens';
import { useIsLargeText } from './use-is-stacked';

type MenuRowProps = {
  title: string;
  /** The current value, or a one-line explanation. */
  caption?: string;
  /** A number at the end of the row. */
  value?: string;
  icon?: IconName;
  iconTone?: Tone;
  accessory?: 'chevron' | 'none' | SelectionControl;
  /** The state of a switch, radio or checkbox. */
  isChecked?: boolean;
  isHighlighted?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: PressHandler;
};

export function MenuRow({
  title,
  caption,
  value,
  icon,
  iconTone,
  accessory = 'chevron',
  isChecked = false,
  isHighlighted = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: MenuRowProps) {
  const isLargeText = useIsLargeText();
  const control = accessory === 'chevron' || accessory === 'none' ? undefined : accessory;
  const enabledColor = isDestructive ? 'overLimit' : undefined;
  const stateColor: ForegroundColor | undefined = isDisabled ? 'disabled' : enabledColor;

  return (
    <AppPressable
      role={control ?? 'button'}
      accessibilityLabel={[title, caption, value].filter(Boolean).join(', ')}
      aria-checked={control && isChecked}
      aria-selected={isHighlighted || undefined}
      feedback="highlight"
      isDisabled={isDisabled}
      isRepeatable={control !== undefined}
      onPress={onPress}
      style={[styles.row, !caption && styles.singleLine, isHighlighted && styles.highlighted]}
    >
      {icon && <Icon name={icon} color={stateColor ?? iconTone ?? 'tertiary'} />}
      <View style={[styles.content, !isLargeText && styles.inlineContent]}>
        <View style={!isLargeText && styles.inlineTexts}>
          <AppText variant="label" color={stateColor}>
            {title}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="tertiary">
              {caption}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="label" color={stateColor} isTabular>
            {value}
          </AppText>
        ) : null}
      </View>
      {control && <SelectionIndicator control={control} isChecked={isChecked} />}
      {accessory === 'chevron' && !isDisabled && (
        <Icon name="chevronRight" color="tertiary" size={sizes.iconSmall} />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  singleLine: { minHeight: sizes.button },
  highlighted: { backgroundColor: colors.surfaceSelected },
  content: { flex: 1, columnGap: spacing.md },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  inlineTexts: { flex: 1 },
});
