import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Gutter } from '@/design-system/gutter';
import { Icon } from '@/design-system/icon';
import { Note } from '@/design-system/note';
import { Panel } from '@/design-system/panel';
import { spacing } from '@/design-system/tokens';
import { useIsLargeText } from '@/design-system/use-is-stacked';
import { useFormatter } from '@/features/common/use-formatter';

import { LevelIllustration } from './level-illustration';

export function DisclaimerStep() {
  const { t } = useFormatter();
  // With large text, the disclaimer takes the illustration's space so that it is in view.
  const isLargeText = useIsLargeText();

  return (
    <>
      <Gutter style={styles.introduction}>
        <AppText role="heading" variant="display">
          {t('onboarding:headline')}
        </AppText>
        {!isLargeText && <LevelIllustration />}
      </Gutter>
      <Panel style={styles.disclaimer}>
        <View style={styles.titleLine}>
          <Icon name="alert" color="action" />
          <AppText role="heading" variant="bodyStrong" color="action" style={styles.title}>
            {t('onboarding:disclaimerTitle')}
          </AppText>
        </View>
        <AppText color="secondary">{t('exposure:disclaimer.full')}</AppText>
      </Panel>
      <Gutter>
        <Note icon="privacy" text={t('onboarding:privacy')} />
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingBottom: spacing.sm },
  disclaimer: { gap: spacing.sm, paddingVertical: spacing.lg },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
