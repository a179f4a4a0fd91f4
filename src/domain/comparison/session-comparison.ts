import { roundDb } from '@/domain/acoustics/decibels';
import { isTooShortForTwa } from '@/domain/exposure/shift-exposure';
import { classifyChange } from '@/domain/room-rating/band-changes';
import type { Session } from '@/domain/session/session';

export const MIN_COMPARED_SESSION_COUNT = 2;
export const MAX_COMPARED_SESSION_COUNT = 4;

/** These cast doubt on the levels themselves. */
const LEVEL_CAVEATS = ['calibration', 'device', 'overload', 'tooShort'] as const;
/** These leave the levels comparable, but not the dose, TWA and verdict. */
const RULE_CAVEATS = ['standard', 'doseThreshold', 'shiftHours'] as const;

type ComparisonCaveat = (typeof LEVEL_CAVEATS | typeof RULE_CAVEATS)[number];

function hasCaveat(caveat: ComparisonCaveat, sessions: readonly Session[]): boolean {
  const hasDifferentValues = (property: keyof Session) =>
    new Set(sessions.map((session) => session[property])).size > 1;
  switch (caveat) {
    case 'calibration':
      return hasDifferentValues('calibrationOffsetDb') || hasDifferentValues('deviceReferenceDb');
    case 'device':
      return hasDifferentValues('deviceModel');
    case 'overload':
      return sessions.some((session) => session.overloadSec > 0);
    case 'tooShort':
      return sessions.some((session) => isTooShortForTwa(session.durationSec));
    case 'standard':
      return hasDifferentValues('standardId');
    case 'doseThreshold':
    case 'shiftHours':
      return hasDifferentValues(caveat);
  }
}

export function listComparisonCaveats(sessions: readonly Session[]): ComparisonCaveat[] {
  return [...LEVEL_CAVEATS, ...RULE_CAVEATS].filter((caveat) => hasCaveat(caveat, sessions));
}

export function areLevelsComparable(sessions: readonly Session[]): boolean {
  return !LEVEL_CAVEATS.some((caveat) => hasCaveat(caveat, sessions));
}

/** Oldest first, so that a pair reads as before and after. */
export function sortChronologically(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
}

type LeqChange = {
  /** After minus before: negative when it became quieter. */
  changeDb: number;
  isClear: boolean;
  /** The levels are comparable, and one standard, so one exchange rate, applies to both. */
  hasComparableAllowedTime: boolean;
};

export function calculateLeqChange(before: Session, after: Session): LeqChange {
  const changeDb = roundDb(after.leqDb - before.leqDb);
  return {
    changeDb,
    isClear: classifyChange(changeDb) !== 'noClearDifference',
    hasComparableAllowedTime:
      areLevelsComparable([before, after]) && before.standardId === after.standardId,
  };
}
