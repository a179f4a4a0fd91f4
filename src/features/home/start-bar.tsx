import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { IconButton } from '@/design-system/icon-button';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { sizes, spacing } from '@/design-system/tokens';
import { useIsLargeText, useIsStacked } from '@/design-system/use-is-stacked';
import type { Session } from '@/domain/session/session';
import { useFormatter } from '@/features/common/use-formatter';

/** Starts a new inspection, or one with the setup of `latestSession`. */
export function StartBar({ latestSession }: { latestSession: Session }) {
  const { t } = useFormatter();
  const isStacked = useIsStacked();
  const isLargeText = useIsLargeText();
  const repeatProps = {
    icon: 'reset',
    accessibilityLabel: `${t('home:repeatLast')}, ${latestSession.name}`,
    onPress: () => router.push(`/new-session?from=${latestSession.id}`),
  } as const;

  return (
    <StickyActionBar>
      <View style={styles.buttons}>
        {isStacked ? (
          <IconButton isOutlined {...repeatProps} />
        ) : (
          <Button
            variant="secondary"
            label={t('home:repeatLast')}
            style={styles.repeat}
            {...repeatProps}
          />
        )}
        <Button
          icon={isLargeText ? undefined : 'add'}
          label={t('setup:title')}
          style={styles.start}
          onPress={() => router.push('/new-session')}
        />
      </View>
    </StickyActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  repeat: { maxWidth: '45%' },
  start: { flex: 1, minHeight: sizes.field },
});
