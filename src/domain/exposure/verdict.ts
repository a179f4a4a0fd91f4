import type { Standard } from './standard';

export const VERDICTS = ['ok', 'action', 'overLimit'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** What users see. An inconclusive `ok` verdict is never presented as "OK". */
export type ResultStatus = Verdict | 'inconclusive';

export type ExposureLevels = {
  twaDb: number | null;
  /** Highest one-second LAeq. */
  maxDb: number;
  peakDb: number;
  lcPeakDb: number;
};

/** The rule that decided an `action` or `overLimit` verdict. */
export type VerdictReason =
  | 'twaOverLimit'
  | 'peakOverCeiling'
  | 'levelOverCeiling'
  | 'twaAtUpperAction'
  | 'peakAtUpperAction'
  | 'twaAtAction'
  | 'peakAtAction';

const VERDICT_BY_REASON: Record<VerdictReason, Verdict> = {
  twaOverLimit: 'overLimit',
  peakOverCeiling: 'overLimit',
  levelOverCeiling: 'overLimit',
  twaAtUpperAction: 'action',
  peakAtUpperAction: 'action',
  twaAtAction: 'action',
  peakAtAction: 'action',
};

/** A phone cannot separate a TWA this close under the action level from one that reaches it. */
const FOLLOW_UP_MARGIN_DB = 3;

function isAbove(levelDb: number | null, boundDb: number | null): boolean {
  return levelDb !== null && boundDb !== null && levelDb > boundDb;
}

function isAtLeast(levelDb: number | null, boundDb: number | null): boolean {
  return levelDb !== null && boundDb !== null && levelDb >= boundDb;
}

/** Returns the most severe rule that `levels` trigger, or null when the verdict is `ok`. */
export function findVerdictReason(
  levels: ExposureLevels,
  standard: Standard,
): VerdictReason | null {
  const highestPeakDb = Math.max(levels.peakDb, levels.lcPeakDb);
  if (isAbove(levels.twaDb, standard.limitDb)) return 'twaOverLimit';
  if (isAbove(highestPeakDb, standard.peakCeilingDb)) return 'peakOverCeiling';
  if (isAbove(levels.maxDb, standard.levelCeilingDb)) return 'levelOverCeiling';
  if (isAtLeast(levels.twaDb, standard.upperActionDb)) return 'twaAtUpperAction';
  if (isAtLeast(highestPeakDb, standard.upperPeakActionDb)) return 'peakAtUpperAction';
  if (isAtLeast(levels.twaDb, standard.actionDb)) return 'twaAtAction';
  if (isAtLeast(highestPeakDb, standard.peakActionDb)) return 'peakAtAction';
  return null;
}

export function decideVerdict(levels: ExposureLevels, standard: Standard): Verdict {
  const reason = findVerdictReason(levels, standard);
  return reason === null ? 'ok' : VERDICT_BY_REASON[reason];
}

/** Classifies a momentary level. Unlike a verdict, it takes no account of duration. */
export function classifyLevel(levelDb: number, standard: Standard): Verdict {
  if (levelDb > standard.limitDb) return 'overLimit';
  return levelDb >= standard.actionDb ? 'action' : 'ok';
}

export function getResultStatus(result: {
  verdict: Verdict;
  isInconclusive: boolean;
}): ResultStatus {
  return result.isInconclusive ? 'inconclusive' : result.verdict;
}

export function isFollowUpRecommended(
  result: { verdict: Verdict; isInconclusive: boolean; twaDb: number | null },
  standard: Standard,
): boolean {
  return (
    getResultStatus(result) !== 'ok' ||
    isAtLeast(result.twaDb, standard.actionDb - FOLLOW_UP_MARGIN_DB)
  );
}
