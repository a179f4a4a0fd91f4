import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './app-text';
import { Icon } from './icon';
import { durationsMs, radii, sizes, spacing, tones } from './tokens';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 2000;
const fadeIn = FadeIn.duration(durationsMs.standard);

export function Toast({ message, onTimeout }: { message: string; onTimeout: () => void }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(onTimeout, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [onTimeout]);

  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Animated.View entering={fadeIn} style={styles.toast}>
        <Icon name="success" color="ok" />
        <AppText variant="label" maxFontSizeMultiplier={1.5} style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: sizes.hairline,
    borderColor: tones.ok.foreground,
    backgroundColor: tones.ok.tint,
  },
  message: { flex: 1 },
});
