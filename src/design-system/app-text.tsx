import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { bindUnits } from './bind-units';
import { colors, type TextVariant, type Tone, tones } from './tokens';
import { useTextStyle } from './use-text-style';

const foregroundColors = {
  default: colors.text,
  secondary: colors.textSecondary,
  tertiary: colors.textTertiary,
  disabled: colors.textDisabled,
  onPrimary: colors.textOnPrimary,
  ok: tones.ok.foreground,
  action: tones.action.foreground,
  overLimit: tones.overLimit.foreground,
  primary: tones.primary.foreground,
  neutral: tones.neutral.foreground,
} satisfies Record<string, string> & Record<Tone, string>;

/** A text emphasis or a tone. */
export type ForegroundColor = keyof typeof foregroundColors;

export function getForegroundColor(color: ForegroundColor): string {
  return foregroundColors[color];
}

/** Large type scales less, as in iOS Dynamic Type, so that one word or number still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  reading: 1,
  readingCompact: 1,
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  metric: 1.7,
};

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for numbers that change or line up in columns. */
  isTabular?: boolean;
};

function bindTextUnits(child: ReactNode): ReactNode {
  return typeof child === 'string' ? bindUnits(child) : child;
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  isTabular = variant === 'metric',
  style,
  children,
  ...textProps
}: AppTextProps) {
  const textStyle = useTextStyle(variant);

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        textStyle,
        { color: foregroundColors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {Array.isArray(children) ? children.map(bindTextUnits) : bindTextUnits(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
