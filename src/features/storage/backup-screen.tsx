import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { createBackup } from '@/application/backup/create-backup';
import { AppText } from '@/design-system/app-text';
import { Banner } from '@/design-system/banner';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { KeyValueRow } from '@/design-system/key-value-row';
import { MenuRow } from '@/design-system/menu-row';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { spacing } from '@/design-system/tokens';
import { useApplication, useSettings } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { SaveErrorBanner } from '@/features/common/recovery/save-error-banner';
import { useFormatter } from '@/features/common/use-formatter';
import { useExport } from '@/features/export/use-export';

import { RestoreScreen } from './restore-screen';

/** A backup would miss data that is only in memory, and a restore would delay its writes. */
function useBlockingReason(): 'recording' | 'unsaved' | null {
  const { recorder, writer } = useApplication();
  const hasRecording = useStore(recorder.store, (state) => state.session !== null);
  const hasUnsavedData = useStore(writer.store, (state) => state.failure !== null);
  if (hasRecording) return 'recording';
  return hasUnsavedData ? 'unsaved' : null;
}

export function BackupScreen() {
  const application = useApplication();
  const { restore, services } = application;
  const { lastBackupAt } = useSettings();
  const { t, formatDateTime } = useFormatter();
  const runExport = useExport();
  const blockingReason = useBlockingReason();
  const isRestoreOpen = useStore(restore.store, (state) => state.status !== 'idle');

  // The iOS back gesture can leave the screen at any step.
  useEffect(() => () => void restore.dismiss(), [restore]);

  if (isRestoreOpen) return <RestoreScreen restore={restore} mode="merge" />;
  return (
    <Screen
      header={<Header title={t('storage:title')} onBack={goBack} />}
      contentStyle={styles.content}
    >
      <SaveErrorBanner />
      {blockingReason && <Banner tone="action" message={t(`storage:blocked.${blockingReason}`)} />}
      <Gutter>
        <AppText color="secondary">{t('storage:backup.intro')}</AppText>
      </Gutter>
      <Section footnote={t('storage:backup.privacyNote')}>
        <KeyValueRow
          label={t('storage:backup.last')}
          value={
            lastBackupAt === null
              ? t('storage:backup.never')
              : formatDateTime(Date.parse(lastBackupAt), services.clock.getUtcOffsetMin())
          }
        />
        <MenuRow
          icon="backup"
          iconTone="primary"
          title={t('storage:backup.create')}
          caption={t('storage:backup.caption')}
          isDisabled={blockingReason !== null}
          onPress={() => runExport(() => createBackup(application))}
        />
      </Section>
      <Section footnote={t('storage:restore.mergeNote')}>
        <MenuRow
          icon="restore"
          iconTone="primary"
          title={t('storage:restore.title')}
          caption={t('storage:restore.caption')}
          isDisabled={blockingReason !== null}
          onPress={restore.pickBackup}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
