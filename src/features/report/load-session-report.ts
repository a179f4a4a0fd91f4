import type { Application } from '@/application/application';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import { LISTED_EVENT_TYPES, type SessionEvent } from '@/domain/session/session-event';
import {
  loadSessionDetail,
  type SessionDetail,
} from '@/features/common/queries/load-session-detail';

/** Marks do not count towards this limit: every mark is printed. */
export const MAX_PRINTED_EVENT_COUNT = 50;

const RANKED_EVENT_TYPES = LISTED_EVENT_TYPES.filter((type) => type !== 'mark');

export type SessionReport = SessionDetail & {
  /** Every mark and the most severe other events, in time order. */
  printedEvents: SessionEvent[];
  protectorCheck: ProtectorCheck | null;
};

/** Resolves to null when no completed session has `sessionId`. No raw sample leaves SQLite. */
export async function loadSessionReport(
  { library, settings, protectorChecks }: Application,
  sessionId: string,
): Promise<SessionReport | null> {
  const detail = await loadSessionDetail(library, sessionId, 'medium');
  if (detail === null) return null;

  const [histogram, severeEvents, protectorCheck] = await Promise.all([
    detail.histogram ?? library.findLevelHistogram(detail.session),
    library.listSevereEvents(sessionId, RANKED_EVENT_TYPES, MAX_PRINTED_EVENT_COUNT),
    protectorChecks.findCheck({ type: 'session', id: sessionId }),
  ]);
  const { session, marks } = detail;
  const { inspectorName, companyName } = settings.store.getState();

  return {
    ...detail,
    session: {
      ...session,
      inspectorName: session.inspectorName ?? inspectorName,
      companyName: session.companyName ?? companyName,
    },
    histogram,
    protectorCheck,
    printedEvents: [...marks, ...severeEvents].sort((a, b) => a.startT - b.startT),
  };
}
