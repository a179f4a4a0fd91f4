import { StyleSheet, View } from 'react-native';

import type { Formatter } from '@/application/localization/formatter';
import { AppText } from '@/design-system/app-text';
import { Band } from '@/design-system/band';
import { BandChart } from '@/design-system/charts/band-chart';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { spacing } from '@/design-system/tokens';
import { getBandLevelDb, OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import { useApplication } from '@/features/common/application-context';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { NO_VALUE } from '@/features/common/text/figures';
import { formatBand, formatRoomTarget } from '@/features/common/text/room-rating-text';
import { describeRoom } from '@/features/common/text/room-text';
import { useFormatter } from '@/features/common/use-formatter';

type LiveBandsProps = { target: RoomTarget | null };

function describeBands(levelsDb: readonly number[] | null, formatter: Formatter): string {
  if (levelsDb === null) return formatter.t('meter:chart.empty');
  const levels = OCTAVE_BANDS_HZ.map(
    (bandHz) =>
      `${formatBand(bandHz, formatter)} ${formatter.formatDb(getBandLevelDb(levelsDb, bandHz))}`,
  );
  return formatter.t('meter:chart.bands', { levels: levels.join('; ') });
}

/** The bars show the last second, so that they respond when plant is switched on or off. */
export function LiveBandChart({ target }: LiveBandsProps) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const levelsDb = useFocusedStore(
    liveStore,
    'recentSamples',
    (samples) => samples.at(-1)?.bandLevelsDb ?? null,
  );

  return (
    <BandChart
      height="fill"
      summary={describeBands(levelsDb, formatter)}
      bands={listChartBands(levelsDb, target)}
      targetLabel={target ? formatRoomTarget(target, formatter) : undefined}
    />
  );
}

/** Rates the whole session so far, as its saved result will. */
export function RatingBand({ target }: LiveBandsProps) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const { t } = formatter;
  const levelsDb = useFocusedStore(liveStore, 'summary', (summary) => summary?.octaveBandLevelsDb);
  const room = levelsDb ? describeRoom(levelsDb, target, formatter) : null;

  return (
    <Band style={styles.band}>
      <View style={styles.heading}>
        <AppText variant="captionStrong" color={room?.target?.tone ?? 'secondary'}>
          {room?.target
            ? t('meter:runningResult', { result: room.target.result })
            : t('meter:runningRating')}
        </AppText>
        <AppText variant="caption" color="tertiary">
          {t('bands:lessCertain')}
        </AppText>
      </View>
      <MetricGrid>
        {room ? (
          room.ratings.map(({ governingBand, value }) => (
            <Metric key={value} label={governingBand} value={value} isValueFirst />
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
  band: { minHeight: 101, borderBottomWidth: 0, justifyContent: 'center', gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
