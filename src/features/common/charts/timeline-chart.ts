import type { Formatter } from '@/application/localization/formatter';
import type { TimeSpan } from '@/design-system/charts/level-chart-geometry';
import { getStandard } from '@/domain/exposure/standard';
import { createSessionClock } from '@/domain/session/clock-time';
import type { TimelinePoint } from '@/domain/session/sample';
import type { SessionEvent } from '@/domain/session/session-event';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';

import { listThresholds } from './thresholds';

/** Under this duration, neighbouring axis labels could show the same minute. */
const MINUTE_LABELS_MIN_DURATION_SEC = 6 * 60;

/** An instant has no width; the chart widens it until it is visible. */
export function getEventSpan({ startT, endT }: SessionEvent): TimeSpan {
  return { startT, endT: endT ?? startT };
}

/** The props of a session's `LevelChart`. Times are those of the clock at the site. */
export function createTimelineChart(
  { session, timeline, marks, pauses }: SessionDetail,
  formatter: Formatter,
) {
  const { t, formatDb, formatTimeWithSeconds } = formatter;
  const { durationSec, utcOffsetMin } = session;
  const clock = createSessionClock(session, pauses);
  const formatAxisTime =
    durationSec < MINUTE_LABELS_MIN_DURATION_SEC ? formatTimeWithSeconds : formatter.formatTime;

  function formatTime(timeSec: number): string {
    const getEpochMs = timeSec < durationSec ? clock.getSampleEpochMs : clock.getEndEpochMs;
    return formatAxisTime(getEpochMs(timeSec), utcOffsetMin);
  }

  function formatReadout({ startT, endT, maxDb }: TimelinePoint): string {
    return t(endT - startT > 1 ? 'detail:timeline.maxReadout' : 'detail:timeline.readout', {
      time: formatTimeWithSeconds(clock.getSampleEpochMs(startT), utcOffsetMin),
      levelDb: formatDb(maxDb),
    });
  }

  return {
    series: [timeline],
    thresholds: listThresholds(getStandard(session.standardId), t),
    marks: marks.map(({ startT }, index) => ({ t: startT, label: String(index + 1) })),
    pauseTimes: pauses.map(({ startT }) => startT),
    summary: t('detail:timeline.summary', {
      startTime: formatTime(0),
      endTime: formatTime(durationSec),
      minDb: formatDb(session.minDb),
      maxDb: formatDb(session.maxDb),
    }),
    formatTime,
    formatReadout,
  };
}

/** A reduced trace follows the maxima, so it lies above the Leq. Null with one point per second. */
export function describeResolution(
  { timeline }: SessionDetail,
  { t, formatDuration }: Formatter,
): string | null {
  const [point] = timeline;
  const pointDurationSec = point ? point.endT - point.startT : 0;
  if (pointDurationSec <= 1) return null;
  return t('detail:timeline.resolution', { duration: formatDuration(pointDurationSec) });
}
