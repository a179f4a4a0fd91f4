import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Band } from '@/design-system/band';
import { DoseRing } from '@/design-system/charts/dose-ring';
import { MetricGrid } from '@/design-system/metric-grid';
import { spacing } from '@/design-system/tokens';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { useFocusedStore } from '@/features/common/use-focused-store';
import { useFormatter } from '@/features/common/use-formatter';

import { LiveFigure } from './live-figure';

function LiveDoseRing() {
  const { liveStore } = useApplication().recorder;
  const { t, formatPct } = useFormatter();
  const dosePct = useFocusedStore(liveStore, ({ summary }) => summary?.dosePct ?? 0);
  return (
    <DoseRing percent={dosePct} value={formatPct(dosePct)} label={t('exposure:figure.dose')} />
  );
}

export function ExposureBand({ session }: { session: OpenSession }) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const breachCount = useFocusedStore(liveStore, ({ summary }) => summary?.breachCount ?? 0);

  return (
    <Band style={styles.band}>
      <LiveDoseRing />
      <View style={styles.figures}>
        <MetricGrid>
          <LiveFigure id="projectedTwa" liveStore={liveStore} rules={session} />
          <LiveFigure id="allowedTime" liveStore={liveStore} rules={session} />
        </MetricGrid>
        <AppText variant="caption" color="tertiary">
          {formatter.t('exposure:breachCount', { count: breachCount })}
          {' · '}
          {describeCalibration(session, formatter)}
        </AppText>
      </View>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, gap: spacing.xs },
});
