import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { spacing, tones } from './tokens';

/** `label` names a long wait, such as an export. Without it only the spinner shows. */
export function LoadingView({ label }: { label?: string }) {
  const { t } = useTranslation('common');

  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={label ?? t('loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={tones.primary.foreground} />
      {label ? (
        <AppText color="tertiary" align="center">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
