import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { Banner } from '@/design-system/banner';
import { BandChart } from '@/design-system/charts/band-chart';
import { Gutter } from '@/design-system/gutter';
import { Metric } from '@/design-system/metric';
import { MetricGrid } from '@/design-system/metric-grid';
import { SectionHeader } from '@/design-system/section-header';
import { TextTable } from '@/design-system/text-table';
import { spacing } from '@/design-system/tokens';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { formatRoomTarget } from '@/features/common/text/room-rating-text';
import { describeRoom } from '@/features/common/text/room-text';
import { useFormatter } from '@/features/common/use-formatter';

type RoomSectionProps = { bandLevelsDb: readonly number[]; roomTarget: RoomTarget | null };

export function RoomSection({ bandLevelsDb, roomTarget }: RoomSectionProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { ratings, target, table } = describeRoom(bandLevelsDb, roomTarget, formatter);

  return (
    <View>
      <SectionHeader variant="heading" title={t('detail:room.title')} />
      <View style={styles.content}>
        <Gutter>
          {target && (
            <Banner tone={target.tone} icon="target" title={target.result} message={target.label} />
          )}
          <MetricGrid columnCount={ratings.length}>
            {ratings.map(({ value, governingBand }) => (
              <Metric key={value} value={value} label={governingBand} isValueFirst />
            ))}
          </MetricGrid>
          <BandChart
            bands={listChartBands(bandLevelsDb, roomTarget)}
            targetLabel={roomTarget ? formatRoomTarget(roomTarget, formatter) : undefined}
            summary={t('detail:room.chartSummary')}
          />
        </Gutter>
        <TextTable {...table} />
        <Gutter style={styles.footnotes}>
          <AppText variant="caption" color="tertiary">{`* ${t('bands:methodLimits')}`}</AppText>
          <AppText variant="caption" color="tertiary">
            {t('bands:separateFromVerdict')}
          </AppText>
        </Gutter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  footnotes: { gap: spacing.xs },
});
