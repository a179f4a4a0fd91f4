import { LevelChart } from '@/design-system/charts/level-chart';
import type { SessionEvent } from '@/domain/session/session-event';
import { useFormatter } from '@/features/common/use-formatter';

import type { SessionDetail } from './load-session-detail';
import { createTimelineChart, getEventSpan } from './timeline-chart';

type TimelineProps = { detail: SessionDetail; selectedEvent: SessionEvent | null };

export function Timeline({ detail, selectedEvent }: TimelineProps) {
  const chart = createTimelineChart(detail, useFormatter());
  return <LevelChart {...chart} highlight={selectedEvent && getEventSpan(selectedEvent)} />;
}
