import { View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { LevelChart } from '@/design-system/charts/level-chart';
import type { SessionEvent } from '@/domain/session/session-event';
import {
  createTimelineChart,
  describeResolution,
  getEventSpan,
} from '@/features/common/charts/timeline-chart';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';
import { useFormatter } from '@/features/common/use-formatter';

type TimelineProps = { detail: SessionDetail; selectedEvent: SessionEvent | null };

export function Timeline({ detail, selectedEvent }: TimelineProps) {
  const formatter = useFormatter();
  const resolution = describeResolution(detail, formatter);

  return (
    <View>
      <LevelChart
        {...createTimelineChart(detail, formatter)}
        highlight={selectedEvent && getEventSpan(selectedEvent)}
      />
      {resolution !== null && (
        <AppText variant="small" color="tertiary" align="right" maxFontSizeMultiplier={1.3}>
          {resolution}
        </AppText>
      )}
    </View>
  );
}
