import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { colors, radii, sizes, spacing, tones } from './tokens';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

export type TabBarItem = {
  key: string;
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
};

/** Looks as if it floats, but takes part in layout, so that content never hides under it. */
export function TabBar({ items }: { items: readonly TabBarItem[] }) {
  const insets = useSafeAreaInsets();
  if (useIsKeyboardVisible()) return null;

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.bar}>
        {items.map(({ key, label, icon, isActive, onPress }) => (
          <AppPressable
            key={key}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isActive}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            isRepeatable
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]} />
            <Icon name={icon} color={isActive ? 'default' : 'tertiary'} />
            <AppText
              variant="smallStrong"
              color={isActive ? 'default' : 'tertiary'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.dialog,
    borderWidth: sizes.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  // A long translation takes width from its shorter neighbours.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
  },
  indicator: { width: 24, height: sizes.rail },
  activeIndicator: { backgroundColor: tones.primary.foreground },
});
