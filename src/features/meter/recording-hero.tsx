import type { PauseReason } from '@/application/recording/recorder';
import { Hero } from '@/design-system/hero';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { useFormatter } from '@/features/common/use-formatter';

import { LevelFigures } from './level-figures';
import { LevelReadout } from './level-readout';
import { getLevelStatus, LEVEL_STATUS_TONES } from './level-status';

type RecordingHeroProps = {
  session: OpenSession;
  pauseReason: PauseReason | null;
  hasLevelBar: boolean;
};

export function RecordingHero({ session, pauseReason, hasLevelBar }: RecordingHeroProps) {
  const { liveStore } = useApplication().recorder;
  const { t, formatStopwatch } = useFormatter();
  const status = useFocusedStore(liveStore, 'level', getLevelStatus);
  const durationSec = useFocusedStore(liveStore, 'summary', (summary) => summary?.durationSec ?? 0);
  const duration = formatStopwatch(durationSec);
  const footer = <LevelFigures liveStore={liveStore} rules={session} />;

  if (pauseReason !== null) {
    const pauseKind = pauseReason === 'noSignal' ? 'noSignal' : 'paused';
    return (
      <Hero
        tone="neutral"
        caption={t('meter:microphoneOff')}
        trailingText={t('meter:measuredTime', { duration })}
        title={t(`meter:${pauseKind}.title`)}
        message={t(`meter:${pauseKind}.message`)}
        footer={footer}
      />
    );
  }

  const tone = LEVEL_STATUS_TONES[status];
  return (
    <Hero
      tone={tone}
      caption={t(`meter:levelStatus.${status}`)}
      trailingText={t('meter:recordingTime', { duration })}
      footer={footer}
    >
      <LevelReadout
        hasLevelBar={hasLevelBar}
        liveStore={liveStore}
        standardId={session.standardId}
        tone={tone}
      />
    </Hero>
  );
}
