import type { SessionLibrary } from '@/application/sessions/session-library';
import { calculatePelDosePct, type ExposurePeriod } from '@/domain/exposure/dose';
import type { TimelinePoint } from '@/domain/session/sample';
import type { Session } from '@/domain/session/session';
import {
  type EventType,
  LISTED_EVENT_TYPES,
  type SessionEvent,
} from '@/domain/session/session-event';
import { CHART_POINT_COUNTS, type Settings } from '@/domain/settings';

const PREVIEW_EVENT_COUNT = 3;

export type SessionDetail = {
  session: Session;
  timeline: TimelinePoint[];
  /** In time order, which gives each mark its number. */
  marks: SessionEvent[];
  pauses: SessionEvent[];
  eventCounts: Partial<Record<EventType, number>>;
  /** Counts a breach once. */
  listedEventCount: number;
  previewEvents: SessionEvent[];
  /** For the measured period. Null unless the standard is OSHA. */
  pelDosePct: number | null;
  /** Null unless the standard is OSHA. The report loads it for the other standards. */
  histogram: ExposurePeriod[] | null;
};

/** A rising level logs a run of new peaks, which would displace every other event of a preview. */
function listPreviewTypes(listedEventCount: number): readonly EventType[] {
  return listedEventCount > PREVIEW_EVENT_COUNT
    ? LISTED_EVENT_TYPES.filter((type) => type !== 'peak')
    : LISTED_EVENT_TYPES;
}

/** Resolves to null when no completed session has `sessionId`. No raw sample leaves SQLite. */
export async function loadSessionDetail(
  library: SessionLibrary,
  sessionId: string,
  chartResolution: Settings['chartResolution'],
): Promise<SessionDetail | null> {
  const session = await library.findSession(sessionId);
  if (session === null) return null;

  const [timeline, marks, pauses, eventCounts, histogram] = await Promise.all([
    library.getTimeline(session, CHART_POINT_COUNTS[chartResolution]),
    library.listEvents(sessionId, ['mark']),
    library.listEvents(sessionId, ['pause']),
    library.countEvents(sessionId),
    session.standardId === 'osha' ? library.findLevelHistogram(session) : null,
  ]);
  const listedEventCount = LISTED_EVENT_TYPES.reduce(
    (sum, type) => sum + (eventCounts[type] ?? 0),
    0,
  );
  const previewEvents = await library.listEvents(sessionId, listPreviewTypes(listedEventCount), {
    offset: 0,
    limit: PREVIEW_EVENT_COUNT,
  });

  return {
    session,
    timeline,
    marks,
    pauses,
    eventCounts,
    listedEventCount,
    previewEvents,
    pelDosePct: histogram && calculatePelDosePct(histogram),
    histogram,
  };
}
