import type { Formatter } from '@/application/localization/formatter';
import type { Choice } from '@/design-system/choice';
import { createSessionClock } from '@/domain/session/clock-time';
import {
  getEventDurationSec,
  LISTED_EVENT_TYPES,
  type SessionEvent,
} from '@/domain/session/session-event';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';

export type EventFilter = 'all' | (typeof LISTED_EVENT_TYPES)[number];

export function describeEvent(event: SessionEvent, detail: SessionDetail, formatter: Formatter) {
  const { session, marks, pauses } = detail;
  const { t, formatDb, formatDuration, formatTimeWithSeconds } = formatter;
  const epochMs = createSessionClock(session, pauses).getEventEpochMs(event);
  const durationSec = getEventDurationSec(event);
  const markIndex = marks.findIndex(({ id }) => id === event.id);
  const markLabel = markIndex < 0 ? null : t('detail:events.markNumber', { number: markIndex + 1 });

  return {
    title: event.note ?? markLabel ?? t(`exposure:event.${event.type}`),
    caption: [
      formatTimeWithSeconds(epochMs, session.utcOffsetMin),
      durationSec === null ? null : formatDuration(durationSec),
      event.note === null ? null : markLabel,
    ]
      .filter((part) => part !== null)
      .join(' · '),
    value: event.levelDb === null ? undefined : formatDb(event.levelDb),
  };
}

/** "2 breaches · 1 mark". */
export function describeEventCounts({ session, marks }: SessionDetail, { t }: Formatter): string {
  const breaches = t('exposure:breachCount', { count: session.breachCount });
  if (marks.length === 0) return breaches;
  return `${breaches} · ${t('detail:events.markCount', { count: marks.length })}`;
}

/** "All" and each type that occurs, with its count. */
export function listEventFilters(
  { eventCounts, listedEventCount }: SessionDetail,
  { t, formatNumber }: Formatter,
): Choice<EventFilter>[] {
  const createChoice = (value: EventFilter, eventCount: number) => ({
    value,
    label: `${t(`detail:events.filter.${value}`)} ${formatNumber(eventCount)}`,
  });
  return [
    createChoice('all', listedEventCount),
    ...LISTED_EVENT_TYPES.flatMap((type) => {
      const eventCount = eventCounts[type];
      return eventCount ? [createChoice(type, eventCount)] : [];
    }),
  ];
}
