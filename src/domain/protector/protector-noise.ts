import { roundDb } from '@/domain/acoustics/decibels';
import type { Assessment } from '@/domain/assessment/assessment';
import { assessDailyExposure } from '@/domain/assessment/daily-exposure';
import { CRITERION_DURATION_SEC, SECONDS_PER_HOUR } from '@/domain/exposure/dose';
import { isTooShortForTwa } from '@/domain/exposure/shift-exposure';
import { getStandard, type StandardId } from '@/domain/exposure/standard';
import { decideVerdict, type ExposureLevels } from '@/domain/exposure/verdict';
import type { Session } from '@/domain/session/session';

/** Why a level that meets the target still does not show that a protector is adequate. */
type ProtectorCaveat = 'overload' | 'tooShort' | 'peak';

/**
 * The noise while a protector is worn. It is an Leq and not the TWA, which a dose threshold, a
 * 5 dB exchange rate, a short shift or quiet tasks put below what reaches the protector.
 */
export type ProtectorNoise = {
  standardId: StandardId;
  /** The session's LAeq, or that of the loudest task. */
  leqDb: number;
  /** Null for a session. */
  loudestTaskName: string | null;
  /** The highest measured LCeq; null if every level was typed. */
  measuredLceqDb: number | null;
  /** The highest typed LAeq; null if every level was measured. */
  typedLeqDb: number | null;
  /** One exchange rate for each doubling of the day beyond 8 h. */
  longDayAllowanceDb: number;
  caveats: ProtectorCaveat[];
};

type WorkingDay = Omit<ExposureLevels, 'twaDb'> & {
  standardId: StandardId;
  leqDb: number;
  durationSec: number;
  isOverloaded: boolean;
  hasShortRecording: boolean;
};

function assessWorkingDay(day: WorkingDay) {
  const { standardId, leqDb } = day;
  const standard = getStandard(standardId);
  const doublingCount = Math.max(0, Math.log2(day.durationSec / CRITERION_DURATION_SEC));
  // The ratings describe steady noise, so they cannot clear a peak that the standard acts on.
  const hasHighPeak = decideVerdict({ ...day, twaDb: null }, standard) !== 'ok';
  const caveats = [
    day.isOverloaded ? ('overload' as const) : null,
    day.hasShortRecording ? ('tooShort' as const) : null,
    hasHighPeak ? ('peak' as const) : null,
  ];
  return {
    standardId,
    leqDb,
    longDayAllowanceDb: roundDb(standard.exchangeDb * doublingCount),
    caveats: caveats.filter((caveat) => caveat !== null),
  };
}

export function getSessionNoise(session: Session): ProtectorNoise {
  return {
    ...assessWorkingDay({
      ...session,
      durationSec: session.shiftHours * SECONDS_PER_HOUR,
      isOverloaded: session.overloadSec > 0,
      hasShortRecording: isTooShortForTwa(session.durationSec),
    }),
    loudestTaskName: null,
    measuredLceqDb: session.lceqDb,
    typedLeqDb: null,
  };
}

function findMaxDb(levelsDb: readonly number[]): number | null {
  return levelsDb.length === 0 ? null : Math.max(...levelsDb);
}

/** Null without tasks. */
export function getAssessmentNoise(
  assessment: Pick<Assessment, 'standardId' | 'tasks'>,
): ProtectorNoise | null {
  const daily = assessDailyExposure(assessment);
  if (daily === null) return null;

  const loudest = daily.tasks.reduce((a, b) => (b.leqDb > a.leqDb ? b : a));
  const sources = assessment.tasks.map((task) => task.source);
  return {
    ...assessWorkingDay({ ...daily, standardId: assessment.standardId, leqDb: loudest.leqDb }),
    loudestTaskName: loudest.task.name,
    measuredLceqDb: findMaxDb(
      sources.flatMap((source) => (source.type === 'recorded' ? source.lceqDb : [])),
    ),
    typedLeqDb: findMaxDb(
      sources.flatMap((source) => (source.type === 'typed' ? source.levelDb : [])),
    ),
  };
}
