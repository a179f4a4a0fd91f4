import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { LiveState } from '@/application/recording/measurement';
import { AppText } from '@/design-system/app-text';
import { DoseRing } from '@/design-system/charts/dose-ring';
import { Panel } from '@/design-system/panel';
import { spacing } from '@/design-system/tokens';
import { useIsStacked } from '@/design-system/use-is-stacked';
import type { OpenSession } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { TermSheet } from '@/features/common/help/term-sheet';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { useFormatter } from '@/features/common/use-formatter';

import { LiveFigure } from './live-figure';

const FIGURE_IDS = ['projectedTwa', 'allowedTime'] as const;

function LiveDoseRing() {
  const { liveStore } = useApplication().recorder;
  const { t, formatPct } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dose = useFocusedStore(
    liveStore,
    'summary',
    useShallow((summary: LiveState['summary']) => {
      const dosePct = summary?.dosePct ?? 0;
      return { value: formatPct(dosePct), percent: Math.ceil(dosePct) };
    }),
  );

  return (
    <>
      <DoseRing {...dose} label={t('exposure:figure.dose')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <TermSheet term="dose" onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function ExposurePanel({ session }: { session: OpenSession }) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const isStacked = useIsStacked();
  const breachCount = useFocusedStore(liveStore, 'summary', (summary) => summary?.breachCount ?? 0);

  return (
    <Panel style={styles.panel}>
      <LiveDoseRing />
      <View style={styles.figures}>
        <View style={isStacked ? styles.column : styles.row}>
          {FIGURE_IDS.map((id) => (
            <View key={id} style={!isStacked && styles.cell}>
              <LiveFigure id={id} liveStore={liveStore} rules={session} />
            </View>
          ))}
        </View>
        <AppText variant="caption" color="tertiary">
          {formatter.t('exposure:breachCount', { count: breachCount })}
          {' · '}
          {describeCalibration(session, formatter)}
        </AppText>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The action bar below draws the bottom hairline.
  panel: { borderBottomWidth: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  figures: { flex: 1, gap: spacing.xs },
  // Fixed columns: a MetricGrid would rewrap, and resize the chart, as the values change width.
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  column: { gap: spacing.xs },
  cell: { flex: 1 },
});
