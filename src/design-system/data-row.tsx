import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { AppPressable, type PressHandler } from './app-pressable';
import { AppText } from './app-text';
import { Badge } from './badge';
import { SelectionIndicator } from './selection-indicator';
import { colors, sizes, spacing, type Tone, tones } from './tokens';
import { useIsStacked } from './use-is-stacked';

type DataRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  tone: Tone;
  title: string;
  /** Says in words what the tone means. */
  badgeLabel?: string;
  caption?: string;
  children?: ReactNode;
  /** Read in place of everything in the row, `children` included. */
  accessibilityLabel: string;
  onPress?: PressHandler;
  onLongPress?: () => void;
  /** When defined, the row is a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function DataRow({
  tone,
  title,
  badgeLabel,
  caption,
  children,
  onPress,
  onLongPress,
  isChecked,
  isDisabled,
  ...accessibilityProps
}: DataRowProps) {
  const isStacked = useIsStacked();
  const isCheckbox = isChecked !== undefined;
  const content = (
    <>
      {isCheckbox && <SelectionIndicator control="checkbox" isChecked={isChecked} />}
      <View style={[styles.rail, { backgroundColor: tones[tone].foreground }]} />
      <View style={styles.content}>
        <View style={[styles.titleLine, isStacked && styles.wrappingTitleLine]}>
          <AppText
            variant="bodyStrong"
            color={isDisabled ? 'disabled' : 'default'}
            style={styles.title}
          >
            {title}
          </AppText>
          {badgeLabel ? <Badge label={badgeLabel} tone={tone} /> : null}
        </View>
        {caption ? (
          <AppText variant="caption" color="tertiary">
            {caption}
          </AppText>
        ) : null}
        {children && <View style={styles.details}>{children}</View>}
      </View>
    </>
  );

  return onPress ? (
    <AppPressable
      {...accessibilityProps}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      feedback="highlight"
      isDisabled={isDisabled}
      isRepeatable={isCheckbox}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, isChecked && styles.checked]}
    >
      {content}
    </AppPressable>
  ) : (
    <View {...accessibilityProps} accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  checked: { backgroundColor: colors.surfaceSelected },
  rail: { width: sizes.rail, height: 36, marginTop: spacing.xs },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', rowGap: 2, columnGap: spacing.sm, marginBottom: 2 },
  wrappingTitleLine: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 1 },
  details: { marginTop: spacing.xs, gap: spacing.xs },
});
