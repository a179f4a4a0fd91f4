import { useMemo } from 'react';

import { type LiveStore, RECENT_SAMPLE_COUNT } from '@/application/recording/measurement';
import { LevelChart } from '@/design-system/charts/level-chart';
import { getStandard, type StandardId } from '@/domain/exposure/standard';
import { listThresholds } from '@/features/common/charts/thresholds';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { useFormatter } from '@/features/common/use-formatter';

type RollingChartProps = { liveStore: LiveStore; standardId: StandardId };

/** The last 60 measured seconds, on a time axis whose zero is now. */
export function RollingChart({ liveStore, standardId }: RollingChartProps) {
  const { t, formatDb } = useFormatter();
  const thresholds = useMemo(() => listThresholds(getStandard(standardId), t), [standardId, t]);
  const samples = useFocusedStore(liveStore, 'recentSamples');
  const levelsDb = samples.map((sample) => sample.laeq1s);
  const points = levelsDb.map((maxDb, index) => {
    const startT = index - levelsDb.length;
    return { startT, endT: startT + 1, maxDb };
  });
  const summary =
    levelsDb.length === 0
      ? t('meter:chart.empty')
      : t('meter:chart.summary', {
          minDb: formatDb(Math.min(...levelsDb)),
          maxDb: formatDb(Math.max(...levelsDb)),
        });

  return (
    <LevelChart
      height="fill"
      summary={summary}
      series={[points]}
      thresholds={thresholds}
      timeSpan={{ startT: -RECENT_SAMPLE_COUNT, endT: 0 }}
      timeTickCount={3}
      formatTime={(timeSec) =>
        timeSec === 0 ? t('meter:chart.now') : t('meter:chart.secondsAgo', { seconds: -timeSec })
      }
    />
  );
}
