import { useConfirm } from '@/design-system/use-confirm';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

/** Returns a function that resumes the recording, or says why it stays paused and what to do. */
export function useResumeRecording(): () => Promise<void> {
  const { recorder, services } = useApplication();
  const confirm = useConfirm();
  const { t } = useFormatter();

  return async function resumeRecording(): Promise<void> {
    const failure = await recorder.resume();
    if (failure === null) return;

    const isDenied = failure === 'permissionDenied';
    const isConfirmed = await confirm({
      title: t(`setup:microphone.${failure}.title`),
      message: t(`setup:microphone.${failure}.message`),
      confirmLabel: t(isDenied ? 'setup:openSettings' : 'retry'),
      cancelLabel: t('meter:resume.cancel'),
    });
    if (!isConfirmed) return;
    if (isDenied) services.device.openSystemSettings();
    else await resumeRecording();
  };
}
