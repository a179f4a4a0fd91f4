import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { radii, sizes, spacing, type Tone, tones } from './tokens';
import { useAnnouncement } from './use-announcement';

type StateKind = 'empty' | 'error' | 'notFound';

const APPEARANCES: Record<StateKind, { icon: IconName; tone: Tone }> = {
  empty: { icon: 'home', tone: 'primary' },
  error: { icon: 'error', tone: 'overLimit' },
  notFound: { icon: 'searchEmpty', tone: 'neutral' },
};

type StateViewProps = {
  kind?: StateKind;
  /** Replaces the kind's icon. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

/** Fills the free space with what happened and what to do next. */
export function StateView({
  kind = 'empty',
  icon,
  title,
  message,
  action,
  secondaryAction,
}: StateViewProps) {
  const appearance = APPEARANCES[kind];
  useAnnouncement(kind === 'error' ? title : undefined);

  return (
    <View style={styles.container}>
      <View style={[styles.iconTile, { backgroundColor: tones[appearance.tone].tint }]}>
        <Icon name={icon ?? appearance.icon} color={appearance.tone} size={sizes.iconLarge} />
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.block}>
        {title}
      </AppText>
      {message ? (
        <AppText color="tertiary" align="center" style={styles.block}>
          {message}
        </AppText>
      ) : null}
      <View style={[styles.block, styles.actions]}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconTile: { marginBottom: spacing.sm, padding: spacing.lg, borderRadius: radii.panel },
  block: { width: '100%', maxWidth: 340 },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
