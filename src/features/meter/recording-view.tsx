import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { PauseReason } from '@/application/recording/recorder';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { spacing } from '@/design-system/tokens';
import { getStandard } from '@/domain/exposure/standard';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { DisclaimerFooter } from './disclaimer-footer';
import { ExposureBand } from './exposure-band';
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

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <Header
          title={session.name}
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
        <RecordingHero session={session} pauseReason={pauseReason} />
        <RollingChart liveStore={liveStore} standardId={session.standardId} />
      </Gutter>
      <ExposureBand session={session} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
  readings: { flexGrow: 1, gap: spacing.sm },
});
