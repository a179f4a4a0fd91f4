import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/design-system/banner';
import { useToast } from '@/design-system/use-toast';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { ShowRecoveryOptionsContext } from './recovery-context';

/** Shown for as long as measured data exists only in memory. It cannot be dismissed. */
export function SaveErrorBanner() {
  const { writer, recorder } = useApplication();
  const { t } = useFormatter();
  const showToast = useToast();
  const showRecoveryOptions = use(ShowRecoveryOptionsContext);
  const failure = useStore(writer.store, (state) => state.failure);
  const isRecording = useStore(recorder.store, (state) => state.session?.status === 'recording');
  // Several mounted screens show this banner.
  const isFocused = useIsFocused();
  if (failure === null) return null;

  async function retryWrites(): Promise<void> {
    if (await writer.flush()) showToast(t('storage:unsaved.saved'));
  }

  const action =
    failure === 'corrupt'
      ? { label: t('storage:recoveryOptions'), onPress: showRecoveryOptions }
      : { label: t('retry'), onPress: retryWrites };

  return (
    <Banner
      tone="overLimit"
      title={t(failure === 'storageFull' ? 'storage:unsaved.storageFull' : 'storage:unsaved.other')}
      message={t(isRecording ? 'storage:unsaved.recording' : 'storage:unsaved.stopped')}
      // A running recording retries with every sample.
      action={isRecording ? undefined : action}
      shouldAnnounce={isFocused}
    />
  );
}
