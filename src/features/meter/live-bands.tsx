import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Band } from '@/design-system/band';
import { BandChart } from '@/design-system/charts/band-chart';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { spacing } from '@/design-system/tokens';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import { useApplication } from '@/features/common/application-context';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { NO_VALUE } from '@/features/common/text/figures';
import { formatRoomTarget } from '@/features/common/text/room-rating-text';
import { describeRoom } from '@/features/common/text/room-text';
import { useFocusedStore } from '@/features/common/use-focused-store';
import { useFormatter } from '@/features/common/use-formatter';

type LiveBandsProps = { target: RoomTarget | null };

/** The bars show the last second, so that they respond when plant is switched on or off. */
export function LiveBandChart({ target }: LiveBandsProps) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const levelsDb = useFocusedStore(liveStore, (live) => live.recentSamples.at(-1)?.bandLevelsDb);

  return (
    <BandChart
      height="fill"
      summary={formatter.t('meter:chart.bands')}
      bands={listChartBands(levelsDb ?? null, target)}
      targetLabel={target ? formatRoomTarget(target, formatter) : undefined}
    />
  );
}

/** Rates the whole session so far, as its saved result will. */
export function RatingBand({ target }: LiveBandsProps) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const { t } = formatter;
  const levelsDb = useFocusedStore(liveStore, (live) => live.summary?.octaveBandLevelsDb);
  const room = levelsDb ? describeRoom(levelsDb, target, formatter) : null;

  return (
    <Band style={styles.band}>
      <View style={styles.captions}>
        <AppText variant="captionStrong" color={room?.target?.tone ?? 'secondary'}>
          {room?.target?.result ?? t('meter:runningRating')}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {t('bands:lessCertain')}
        </AppText>
      </View>
      <MetricGrid>
        {room ? (
          room.ratings.map(({ governingBand, value }) => (
            <Metric key={value} label={governingBand} value={value} />
          ))
        ) : (
          <Metric label={t('meter:levelStatus.starting')} value={NO_VALUE} />
        )}
      </MetricGrid>
    </Band>
  );
}

const styles = StyleSheet.create({
  // As high as the exposure band, so that the chart switch stays under the finger.
  band: { minHeight: 102, justifyContent: 'center', gap: spacing.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
