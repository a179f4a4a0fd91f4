import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PauseReason } from '@/application/recording/recorder';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { SegmentedControl } from '@/design-system/segmented-control';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { spacing } from '@/design-system/tokens';
import { getStandard } from '@/domain/exposure/standard';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { SaveErrorBanner } from '@/features/common/recovery/save-error-banner';
import { useFormatter } from '@/features/common/use-formatter';

import { DisclaimerFooter } from './disclaimer-footer';
import { ExposurePanel } from './exposure-panel';
import { LiveBandChart } from './live-band-chart';
import { RatingPanel } from './rating-panel';
import { RecordingControls } from './recording-controls';
import { RecordingHero } from './recording-hero';
import { RollingChart } from './rolling-chart';

type RecordingViewProps = {
  session: OpenSession;
  pauseReason: PauseReason | null;
  onMark: () => void;
};

export function RecordingView({ session, pauseReason, onMark }: RecordingViewProps) {
  const { liveStore } = useApplication().recorder;
  const { t, formatNumber } = useFormatter();
  const { citation } = getStandard(session.standardId);
  const [chart, setChart] = useState<'level' | 'bands'>(session.roomTarget ? 'bands' : 'level');

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <Header
          title={session.name}
          maxTitleLineCount={1}
          caption={t('meter:caption', { citation, shiftHours: formatNumber(session.shiftHours) })}
          action={{
            icon: 'standard',
            accessibilityLabel: t('meter:openStandard'),
            onPress: () => router.push(`/standards/${session.standardId}`),
          }}
        />
      }
      footer={
        <StickyActionBar>
          <RecordingControls isPaused={pauseReason !== null} onMark={onMark} />
          <DisclaimerFooter />
        </StickyActionBar>
      }
    >
      <Gutter style={styles.readings}>
        <SaveErrorBanner />
        <RecordingHero
          session={session}
          pauseReason={pauseReason}
          hasLevelBar={chart === 'level'}
        />
        {chart === 'level' ? (
          <RollingChart liveStore={liveStore} standardId={session.standardId} />
        ) : (
          <LiveBandChart target={session.roomTarget} />
        )}
        {session.hasOctaveBands && (
          <SegmentedControl
            accessibilityLabel={t('meter:chart.switch')}
            options={[
              { value: 'level', label: t('meter:chart.lastMinute') },
              { value: 'bands', label: t('bands:title') },
            ]}
            value={chart}
            onChange={setChart}
          />
        )}
      </Gutter>
      {chart === 'level' ? (
        <ExposurePanel session={session} />
      ) : (
        <RatingPanel target={session.roomTarget} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
  readings: { flexGrow: 1, gap: spacing.sm },
});
