import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

/** Speaks breaches, overloads and pauses on any screen. It subscribes without rendering. */
export function useRecordingAnnouncements(): void {
  const { store, liveStore } = useApplication().recorder;
  const { t } = useFormatter();

  useEffect(
    () =>
      store.subscribe(({ session, pauseReason }, previous) => {
        if (session === null || pauseReason === previous.pauseReason) return;
        const pauseKind = pauseReason === 'noSignal' ? 'noSignal' : 'paused';
        AccessibilityInfo.announceForAccessibility(
          t(`meter:announcement.${pauseReason === null ? 'resumed' : pauseKind}`),
        );
      }),
    [store, t],
  );

  useEffect(
    () =>
      liveStore.subscribe(({ level, summary }, previous) => {
        const breachCount = summary?.breachCount ?? 0;
        if (breachCount > (previous.summary?.breachCount ?? 0)) {
          AccessibilityInfo.announceForAccessibility(
            t('meter:announcement.breach', { breachNumber: breachCount }),
          );
        }
        if (level?.isOverloaded && !previous.level?.isOverloaded) {
          AccessibilityInfo.announceForAccessibility(t('meter:levelStatus.overload'));
        }
      }),
    [liveStore, t],
  );
}
