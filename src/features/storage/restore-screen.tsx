import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Restore, RestoreState } from '@/application/backup/restore';
import { AppText } from '@/design-system/app-text';
import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { KeyValueRow } from '@/design-system/key-value-row';
import { Note } from '@/design-system/note';
import { ProgressBar } from '@/design-system/progress-bar';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StateView } from '@/design-system/state-view';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { spacing } from '@/design-system/tokens';
import { useHardwareBack } from '@/design-system/use-hardware-back';
import { useFormatter } from '@/features/common/use-formatter';

import { describeAddedRecords, listContentRows } from './restore-text';

type RestoreScreenProps = {
  restore: Restore;
  /** `replace` where the phone's own database cannot be used and is set aside. */
  mode: 'merge' | 'replace';
};

function RestoreStep({ restore, mode, state }: RestoreScreenProps & { state: RestoreState }) {
  const formatter = useFormatter();
  const { t } = formatter;

  switch (state.status) {
    case 'idle':
      return null;
    case 'checking':
    case 'restoring':
      return (
        <View style={styles.progress}>
          <AppText role="heading" variant="heading" align="center">
            {t(`storage:restore.${state.status}`)}
          </AppText>
          <ProgressBar
            fraction={state.fraction}
            accessibilityLabel={t(`storage:restore.${state.status}`)}
            isThick
          />
          <AppText color="tertiary" align="center">
            {t('storage:restore.keepOpen')}
          </AppText>
        </View>
      );
    case 'ready':
      return (
        <>
          <Section title={t('storage:restore.contents')}>
            {listContentRows(state, formatter).map((row) => (
              <KeyValueRow key={row.label} {...row} />
            ))}
          </Section>
          <Gutter style={styles.notes}>
            <Note icon="privacy" text={t(`storage:restore.${mode}Note`)} />
            <Note icon="calibration" text={t('storage:restore.calibrationNote')} />
          </Gutter>
        </>
      );
    case 'done':
      return (
        <StateView
          icon="success"
          {...describeAddedRecords(state.addedCounts, formatter)}
          action={{ label: t('done'), onPress: restore.dismiss }}
        />
      );
    case 'refused':
    case 'failed':
      return (
        <StateView
          kind="error"
          title={t('storage:restore.notRestored')}
          message={
            state.status === 'refused'
              ? t(`storage:defect.${state.defect}`)
              : t(
                  state.failure === 'storageFull'
                    ? 'saveError.storageFull'
                    : 'storage:restore.failed',
                )
          }
          action={{ label: t('storage:restore.chooseFile'), onPress: restore.pickBackup }}
        />
      );
  }
}

/** Every step of a restore after the file picker. */
export function RestoreScreen({ restore, mode }: RestoreScreenProps) {
  const { t } = useFormatter();
  const state = useStore(restore.store);
  const isBusy = state.status === 'checking' || state.status === 'restoring';
  useHardwareBack(restore.dismiss);

  return (
    <Screen
      header={
        !isBusy && (
          <Header title={t('storage:restore.title')} backIcon="close" onBack={restore.dismiss} />
        )
      }
      footer={
        state.status === 'ready' && (
          <StickyActionBar>
            <Button
              icon="restore"
              label={t('storage:restore.confirm')}
              onPress={restore.confirmRestore}
            />
          </StickyActionBar>
        )
      }
    >
      <RestoreStep restore={restore} mode={mode} state={state} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  notes: { marginTop: spacing.lg },
});
