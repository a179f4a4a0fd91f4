import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { sizes, spacing, type Tone, tones } from './tokens';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, IconName> = {
  ok: 'success',
  action: 'alert',
  overLimit: 'error',
  primary: 'info',
  neutral: 'info',
};

type BannerProps = {
  tone: Tone;
  title?: string;
  /** An array gives one paragraph per item. */
  message: string | readonly string[];
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
  /** Speaks the text when it appears or changes. Set it for failures and state changes. */
  shouldAnnounce?: boolean;
};

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  shouldAnnounce = false,
}: BannerProps) {
  const { t } = useTranslation('common');
  const paragraphs = [message].flat();
  useAnnouncement(shouldAnnounce ? [title, ...paragraphs].filter(Boolean).join('\n') : undefined);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: tones[tone].tint, borderColor: tones[tone].foreground },
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={tone} size={20} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="label" color={tone}>
              {title}
            </AppText>
          ) : null}
          <View style={styles.paragraphs}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="caption" style={styles.message}>
                {paragraph}
              </AppText>
            ))}
          </View>
          {action && <Button variant="text" {...action} style={styles.action} />}
        </View>
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="secondary"
          accessibilityLabel={t('close')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', borderLeftWidth: sizes.rail },
  content: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1 },
  paragraphs: { gap: spacing.sm },
  message: { paddingVertical: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md },
});
