import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { Dialog } from '@/design-system/dialog';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { useResumeRecording } from './use-resume-recording';

/**
 * Asks "Resume?" above any screen after a pause that the user did not request: on the return to
 * the app, and when the signal is lost while the Meter, which shows that itself, is hidden.
 */
export function ResumePrompt() {
  const { recorder, services } = useApplication();
  const { t } = useFormatter();
  const resumeRecording = useResumeRecording();
  const pathname = usePathname();
  const sessionName = useStore(recorder.store, ({ session }) => session?.name);
  const [isVisible, setIsVisible] = useState(false);
  const isMeterShowing = useEffectEvent(() => pathname === '/meter');

  useEffect(
    () =>
      recorder.store.subscribe(({ pauseReason }) =>
        setIsVisible(pauseReason === 'noSignal' && !isMeterShowing()),
      ),
    [recorder],
  );

  // A call can silence the microphone before the app leaves the foreground.
  useEffect(
    () =>
      services.device.subscribeToVisibility((visibility) => {
        const { pauseReason } = recorder.store.getState();
        const wasInterrupted = pauseReason === 'background' || pauseReason === 'noSignal';
        if (visibility === 'foreground' && wasInterrupted) setIsVisible(true);
      }),
    [recorder, services],
  );

  return (
    <Dialog
      isVisible={isVisible}
      title={t('meter:resume.title')}
      message={t('meter:resume.message', { name: sessionName })}
      confirmLabel={t('meter:controls.resume')}
      cancelLabel={t('meter:resume.cancel')}
      onCancel={() => setIsVisible(false)}
      onConfirm={() => {
        setIsVisible(false);
        return resumeRecording();
      }}
    />
  );
}
