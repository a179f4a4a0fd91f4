import { assessShiftExposure } from '@/domain/exposure/shift-exposure';
import { getStandard } from '@/domain/exposure/standard';

import { createSessionClock } from './clock-time';
import type { Session, SessionHeader, SessionMetadata, SessionSummary } from './session';
import type { SessionEvent } from './session-event';

/** `endedAt` is the clock time of the last sample, so a changed device clock cannot distort it. */
export function completeSession(
  header: SessionHeader,
  summary: SessionSummary,
  pauses: readonly SessionEvent[],
): Session {
  const endEpochMs = createSessionClock(header, pauses).getEndEpochMs(summary.durationSec);
  const endedAt = new Date(endEpochMs).toISOString();
  return { ...header, ...summary, status: 'completed', endedAt, wasRecovered: false };
}

/** Recalculates TWA and verdict, which depend on `metadata.shiftHours`. */
export function applySessionMetadata(session: Session, metadata: SessionMetadata): Session {
  const exposure = assessShiftExposure(
    session,
    getStandard(session.standardId),
    metadata.shiftHours,
  );
  return { ...session, ...metadata, ...exposure };
}
