import type { SessionLibrary } from '@/application/sessions/session-library';
import {
  MAX_COMPARED_SESSION_COUNT,
  MIN_COMPARED_SESSION_COUNT,
  sortChronologically,
} from '@/domain/comparison/session-comparison';
import type { TimelinePoint } from '@/domain/session/sample';
import type { Session } from '@/domain/session/session';

/** Few enough for up to four overlaid lines to stay distinct on a phone. */
const TIMELINE_POINT_COUNT = 90;

export type Comparison = {
  /** Two to four, oldest first. */
  sessions: Session[];
  /** In the order of `sessions`. */
  timelines: TimelinePoint[][];
  missingCount: number;
};

/** `ids` is the comma-separated route parameter. Null if fewer than two of the sessions exist. */
export async function loadComparison(
  library: SessionLibrary,
  ids: string,
): Promise<Comparison | null> {
  const sessionIds = [...new Set(ids.split(',').filter(Boolean))].slice(
    0,
    MAX_COMPARED_SESSION_COUNT,
  );
  const foundSessions = await Promise.all(sessionIds.map((id) => library.findSession(id)));
  const sessions = sortChronologically(foundSessions.filter((session) => session !== null));
  if (sessions.length < MIN_COMPARED_SESSION_COUNT) return null;

  // A point is the maximum of its interval, so unequal intervals would raise the longest session.
  const longestSec = Math.max(...sessions.map((session) => session.durationSec));
  const timelines = await Promise.all(
    sessions.map((session) =>
      library.getTimeline(
        session,
        Math.ceil((TIMELINE_POINT_COUNT * session.durationSec) / longestSec),
      ),
    ),
  );
  return { sessions, timelines, missingCount: sessionIds.length - sessions.length };
}
