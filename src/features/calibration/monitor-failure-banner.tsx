import type { MicrophoneFailure } from '@/application/ports/level-source';
import { Banner } from '@/design-system/banner';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

type MonitorFailureBannerProps = {
  failure: MicrophoneFailure | 'noSignal';
  onRetry: () => unknown;
};

/** Why there is no live level, while the form below stays usable for a manual offset. */
export function MonitorFailureBanner({ failure, onRetry }: MonitorFailureBannerProps) {
  const { device } = useApplication().services;
  const { t } = useFormatter();
  const key = failure === 'noSignal' ? 'meter:noSignal' : (`setup:microphone.${failure}` as const);

  return (
    <Banner
      tone="action"
      icon="microphoneOff"
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      action={
        failure === 'permissionDenied'
          ? { label: t('setup:openSettings'), onPress: device.openSystemSettings }
          : { label: t('retry'), onPress: onRetry }
      }
      shouldAnnounce
    />
  );
}
