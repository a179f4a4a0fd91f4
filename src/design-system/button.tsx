import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppPressable, type PressHandler } from './app-pressable';
import { AppText, type ForegroundColor, getForegroundColor } from './app-text';
import { Icon, type IconName } from './icon';
import { colors, radii, sizes, spacing, tones } from './tokens';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

/** A labelled action that a component renders as a button. */
export type ButtonAction = { label: string; onPress: PressHandler; icon?: IconName };

type ButtonProps = ButtonAction & {
  variant?: ButtonVariant;
  /** `top` suits three buttons in a row. */
  iconPosition?: 'start' | 'top';
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, ForegroundColor> = {
  primary: 'onPrimary',
  secondary: 'secondary',
  danger: 'overLimit',
  text: 'primary',
};

/** Keeps a pinned bar of buttons from covering the content of a small screen. */
const MAX_FONT_SCALE = 1.5;
/** A third of a 320 dp row holds one word only up to this scale. */
const MAX_COMPACT_FONT_SCALE = 1.2;

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  iconPosition = 'start',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const color = isDisabled ? 'disabled' : LABEL_COLORS[variant];
  const isText = variant === 'text';
  const textVariant = iconPosition === 'top' ? 'captionStrong' : 'label';

  return (
    <AppPressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}

      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        iconPosition === 'top' && styles.iconOnTop,
        isDisabled && !isText && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(color)} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText
        variant={isText ? textVariant : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={iconPosition === 'top' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.controlBorder,
  },
  iconOnTop: {
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  primary: { backgroundColor: tones.primary.foreground, borderColor: tones.primary.foreground },
  secondary: { backgroundColor: colors.surfaceSelected, borderColor: colors.controlBorder },
  danger: { backgroundColor: tones.overLimit.tint, borderColor: tones.overLimit.foreground },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 0,
    borderWidth: 0,
  },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.hairline },
  label: { flexShrink: 1, maxWidth: '100%' },
});
