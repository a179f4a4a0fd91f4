import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { Panel } from '@/design-system/panel';
import { spacing } from '@/design-system/tokens';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import { useApplication } from '@/features/common/application-context';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { NO_VALUE } from '@/features/common/text/figures';
import { describeRoom } from '@/features/common/text/room-text';
import { useFormatter } from '@/features/common/use-formatter';

/** Rates the whole session so far, as its saved result will. */
export function RatingPanel({ target }: { target: RoomTarget | null }) {
  const { liveStore } = useApplication().recorder;
  const formatter = useFormatter();
  const { t } = formatter;
  const levelsDb = useFocusedStore(liveStore, 'summary', (summary) => summary?.octaveBandLevelsDb);
  const room = levelsDb ? describeRoom(levelsDb, target, formatter) : null;

  return (
    <Panel style={styles.panel}>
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
    </Panel>
  );
}

const styles = StyleSheet.create({
  // As high as the exposure panel, so that the chart switch stays under the finger.
  panel: { minHeight: 101, borderBottomWidth: 0, justifyContent: 'center', gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
