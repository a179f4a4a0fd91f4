import { useEffect, useEffectEvent } from 'react';

import type { MicrophoneFailure } from '@/application/ports/level-source';
import { StateView } from '@/design-system/state-view';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

type MicrophoneFailureViewProps = {
  failure: MicrophoneFailure;
  onRetry: () => unknown;
  /** Called when the user returns from the system settings with permission. Defaults to `onRetry`. */
  onPermissionGranted?: () => unknown;
};

/** Explains why the microphone did not open, and what to do about it. */
export function MicrophoneFailureView({
  failure,
  onRetry,
  onPermissionGranted = onRetry,
}: MicrophoneFailureViewProps) {
  const { t } = useFormatter();
  const { device, levelSource } = useApplication().services;
  const isDenied = failure === 'permissionDenied';
  const handlePermissionGranted = useEffectEvent(onPermissionGranted);

  useEffect(() => {
    if (!isDenied) return;
    return device.subscribeToVisibility(async (visibility) => {
      const isGranted = visibility === 'foreground' && (await levelSource.hasPermission());
      if (isGranted) handlePermissionGranted();
    });
  }, [isDenied, device, levelSource]);

  const retry = { label: t('retry'), onPress: onRetry };
  const openSettings = { label: t('setup:openSettings'), onPress: device.openSystemSettings };

  return (
    <StateView
      kind="error"
      icon="microphoneOff"
      title={t(`setup:microphone.${failure}.title`)}
      message={t(`setup:microphone.${failure}.message`)}
      action={isDenied ? openSettings : retry}
      secondaryAction={isDenied ? retry : undefined}
    />
  );
}
