import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { colors, sizes, spacing } from './tokens';

export type SectionHeaderProps = {
  title: string;
  /** `label` groups rows, such as a day; `heading` starts a part of a screen. */
  variant?: 'label' | 'heading';
  trailingText?: string;
  action?: ButtonAction;
};

export function SectionHeader({
  title,
  variant = 'label',
  trailingText,
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'secondary' : 'default'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailingText ? (
        <AppText variant="caption" color="tertiary">
          {trailingText}
        </AppText>
      ) : null}
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget - spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  action: { justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
