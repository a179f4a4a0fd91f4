import { calculateDosePct, type ExposurePeriod } from '@/domain/exposure/dose';
import { assessShiftExposure } from '@/domain/exposure/shift-exposure';
import { getStandard, getThresholdDb, type StandardId } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';

/**
 * The dose, TWA and verdict of the same samples under `standardId`, with the session's shift hours
 * and threshold setting. The session's own standard returns the recorded result.
 */
export function applyStandard(
  session: Session,
  histogram: readonly ExposurePeriod[],
  standardId: StandardId,
): Session {
  if (standardId === session.standardId) return session;
  const standard = getStandard(standardId);
  const thresholdDb = getThresholdDb(standard, session.doseThreshold);
  const measured = { ...session, dosePct: calculateDosePct(histogram, standard, thresholdDb) };
  return {
    ...measured,
    ...assessShiftExposure(measured, standard, session.shiftHours),
    standardId,
  };
}
