import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Gutter } from '@/design-system/gutter';
import { Hero } from '@/design-system/hero';
import { Note } from '@/design-system/note';
import { StateView } from '@/design-system/state-view';
import { useApplication } from '@/features/common/application-context';
import { MicrophoneFailureView } from '@/features/common/live/microphone-failure-view';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { useLevelMonitor } from '@/features/common/live/use-level-monitor';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { useFormatter } from '@/features/common/use-formatter';

import { LevelFigures } from './level-figures';
import { LevelReadout } from './level-readout';
import { getLevelStatus, LEVEL_STATUS_TONES } from './level-status';
import { RollingChart } from './rolling-chart';

/** Holds the microphone for as long as it is mounted, and stores nothing. */
export function QuickCheck() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { calibration } = useStore(useApplication().calibration.store);
  const calibrationOffsetDb = calibration?.offsetDb ?? 0;
  const { liveStore, rules, failure, restart } = useLevelMonitor(calibrationOffsetDb);
  const status = useFocusedStore(liveStore, 'level', getLevelStatus);

  if (failure === 'noSignal') {
    return (
      <StateView
        kind="error"
        icon="microphoneOff"
        title={t('meter:noSignal.title')}
        message={t('meter:noSignal.message')}
        action={{ label: t('retry'), onPress: restart }}
      />
    );
  }
  if (failure) return <MicrophoneFailureView failure={failure} onRetry={restart} />;

  // Green means "No action" elsewhere, which a few unsaved seconds cannot establish.
  const tone = status === 'ok' ? 'primary' : LEVEL_STATUS_TONES[status];
  const calibratedAt = calibration?.createdAt ?? null;

  return (
    <Gutter style={styles.readings}>
      <Hero
        tone={tone}
        caption={t(`meter:levelStatus.${status}`)}
        trailingText={describeCalibration({ calibratedAt, calibrationOffsetDb }, formatter)}
        footer={<LevelFigures liveStore={liveStore} rules={rules} />}
      >
        <LevelReadout liveStore={liveStore} standardId={rules.standardId} tone={tone} />
      </Hero>
      <RollingChart liveStore={liveStore} standardId={rules.standardId} />
      <Note text={t('meter:quickCheck.note')} />
    </Gutter>
  );
}

const styles = StyleSheet.create({
  readings: { flexGrow: 1 },
});
