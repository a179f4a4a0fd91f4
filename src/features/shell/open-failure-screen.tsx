import { useStore } from 'zustand';

import type { StorageFailure } from '@/application/ports/storage-error';
import { Header } from '@/design-system/header';
import { MenuRow } from '@/design-system/menu-row';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StateView } from '@/design-system/state-view';
import { useConfirm } from '@/design-system/use-confirm';
import { useHardwareBack } from '@/design-system/use-hardware-back';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';
import { RestoreScreen } from '@/features/storage/restore-screen';

import type { Launcher } from './launcher';

type OpenFailureScreenProps = {
  launcher: Launcher;
  failure: StorageFailure;
  /** The failure showed after the launch, so the user can go back to the app. */
  isApplicationOpen: boolean;
  isRecording: boolean;
};

/** Offers every way on from a database that cannot be used. None of them overwrites it. */
export function OpenFailureScreen({
  launcher,
  failure,
  isApplicationOpen,
  isRecording,
}: OpenFailureScreenProps) {
  const { t } = useFormatter();
  const confirm = useConfirm();
  const save = useSave();
  const isRestoreOpen = useStore(launcher.restore.store, (state) => state.status !== 'idle');
  useHardwareBack(launcher.retry, isApplicationOpen && !isRestoreOpen);

  async function startFresh(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('storage:startFresh.question'),
      message: t('storage:startFresh.message'),
      confirmLabel: t('storage:startFresh.title'),
      isDestructive: true,
    });
    if (isConfirmed) await save(launcher.startFresh);
  }

  if (isRestoreOpen) return <RestoreScreen restore={launcher.restore} mode="replace" />;
  return (
    <Screen
      header={
        isApplicationOpen && <Header title={t('storage:recoveryOptions')} onBack={launcher.retry} />
      }
    >
      <StateView
        kind="error"
        title={t('storage:openFailure.title')}
        message={t(`storage:openFailure.${failure}`)}
        action={{ label: t('retry'), onPress: launcher.retry }}
      />
      <Section footnote={isRecording ? t('storage:blocked.recording') : undefined}>
        <MenuRow
          icon="restore"
          title={t('storage:restore.title')}
          caption={t('storage:restore.caption')}
          isDisabled={isRecording}
          onPress={launcher.restore.pickBackup}
        />
        <MenuRow
          icon="reset"
          title={t('storage:startFresh.title')}
          caption={t('storage:startFresh.caption')}
          isDisabled={isRecording}
          onPress={startFresh}
        />
      </Section>
    </Screen>
  );
}
