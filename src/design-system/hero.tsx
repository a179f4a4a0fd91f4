import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { colors, radii, sizes, spacing, type Tone, tones } from './tokens';

type HeroProps = {
  tone: Tone;
  /** Says in words what the tone means. */
  caption: string;
  /** Shown opposite the caption, such as the elapsed time. */
  trailingText?: string;
  title?: string;
  message?: string;
  children?: ReactNode;
  /** Below a hairline; usually a `MetricGrid`. */
  footer?: ReactNode;
};

export function Hero({ tone, caption, trailingText, title, message, children, footer }: HeroProps) {
  const { foreground, heroFill } = tones[tone];

  return (
    <View style={[styles.hero, { backgroundColor: heroFill }]}>
      <View style={[styles.rail, { backgroundColor: foreground }]} />
      <View style={styles.topLine}>
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: foreground }]} />
          <AppText variant="captionStrong" color={tone} style={styles.caption}>
            {caption}
          </AppText>
        </View>
        {trailingText ? (
          <AppText variant="caption" color="secondary" isTabular>
            {trailingText}
          </AppText>
        ) : null}
      </View>
      {title ? (
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      ) : null}
      {message ? <AppText>{message}</AppText> : null}
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radii.panel },
  rail: { position: 'absolute', left: 0, top: 28, bottom: 28, width: sizes.rail },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  caption: { flexShrink: 1 },
  footer: {
    marginTop: 6,
    paddingTop: 10,
    borderTopWidth: sizes.hairline,
    borderColor: colors.hairlineOnTone,
  },
});
