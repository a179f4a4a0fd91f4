import { router } from 'expo-router';

import { useConfirm } from '@/design-system/use-confirm';
import { isTooShortForTwa, MIN_TWA_DURATION_SEC } from '@/domain/exposure/shift-exposure';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

/** Returns a function that asks, stops the recording and opens its result. */
export function useStopRecording(): () => Promise<void> {
  const { recorder } = useApplication();
  const confirm = useConfirm();
  const { t } = useFormatter();

  return async function stopRecording() {
    const durationSec = recorder.liveStore.getState().summary?.durationSec ?? 0;
    const isConfirmed = await confirm({
      title: t('meter:stop.title'),
      message: isTooShortForTwa(durationSec)
        ? t('meter:stop.tooShort', { minDurationSec: MIN_TWA_DURATION_SEC })
        : t('meter:stop.message'),
      confirmLabel: t('meter:stop.confirm'),
    });
    if (!isConfirmed) return;

    // Without a sample there is no result; the idle Meter shows the recorder's notice instead.
    const session = await recorder.stop();
    if (session) router.push(`/session/${session.id}`);
  };
}
