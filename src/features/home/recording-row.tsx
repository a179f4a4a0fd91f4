import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/design-system/app-pressable';
import { AppText } from '@/design-system/app-text';
import { Icon } from '@/design-system/icon';
import { sizes, spacing, tones } from '@/design-system/tokens';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { useFormatter } from '@/features/common/use-formatter';

/** The row does not scroll, so its text scales less and leaves room for the list. */
const MAX_FONT_SCALE = 1.3;

/** The session in progress, which leads to the Meter. */
export function RecordingRow({ session }: { session: OpenSession }) {
  const { t, formatStopwatch } = useFormatter();
  const { liveStore } = useApplication().recorder;
  const durationSec = useFocusedStore(liveStore, 'summary', (summary) => summary?.durationSec ?? 0);
  const isPaused = session.status === 'paused';
  const tone = isPaused ? 'neutral' : 'primary';
  const statusLabel = t(`home:${session.status}`);

  return (
    <AppPressable
      accessibilityLabel={`${statusLabel}, ${session.name}`}
      onPress={() => router.navigate('/meter')}
      style={[
        styles.row,
        { backgroundColor: tones[tone].heroFill, borderColor: tones[tone].foreground },
      ]}
    >
      <Icon name={isPaused ? 'pause' : 'microphone'} color={tone} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {statusLabel}
        </AppText>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {session.name}
        </AppText>
      </View>
      <AppText variant="metric" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatStopwatch(durationSec)}
      </AppText>
      <Icon name="chevronRight" color="tertiary" size={sizes.iconSmall} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingLeft: spacing.gutter - sizes.rail,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.sm,
    borderLeftWidth: sizes.rail,
  },
  texts: { flex: 1 },
});
