import type { Translate } from '@/application/localization/create-i18n';
import {
  isTooShortForTwa,
  MIN_TWA_DURATION_SEC,
  type ShiftExposure,
} from '@/domain/exposure/shift-exposure';
import type { Standard } from '@/domain/exposure/standard';
import {
  type ExposureLevels,
  findVerdictReason,
  getResultStatus,
  isFollowUpRecommended,
  type ResultStatus,
  type VerdictReason,
} from '@/domain/exposure/verdict';

export type JudgedResult = ExposureLevels &
  ShiftExposure & { durationSec: number; overloadSec: number };

export type VerdictText = {
  status: ResultStatus;
  /** "Limit exceeded". */
  title: string;
  /** Whether follow-up is needed. */
  advice: string;
  /** The deciding rule, then anything that limits the result. */
  reasons: string[];
  /** Most urgent first. */
  nextSteps: string[];
};

const UPPER_ACTION_REASONS: readonly (VerdictReason | null)[] = [
  'twaAtUpperAction',
  'peakAtUpperAction',
];

/** The duties of each tier of `standard`. Only the EU has an upper action tier. */
export function getStandardDuties(standard: Standard, t: Translate) {
  return {
    action: t(`exposure:nextSteps.${standard.id}.action`),
    upperAction: standard.id === 'eu' ? t('exposure:nextSteps.eu.upperAction') : null,
    overLimit: t(`exposure:nextSteps.${standard.id}.overLimit`),
  };
}

/** The duties of a tier include those of the tiers below it. */
function listDuties(result: JudgedResult, standard: Standard, t: Translate): string[] {
  const duties = getStandardDuties(standard, t);
  const isOverLimit = result.verdict === 'overLimit';
  const reachesUpperAction =
    isOverLimit || UPPER_ACTION_REASONS.includes(findVerdictReason(result, standard));
  return [
    isOverLimit ? duties.overLimit : null,
    reachesUpperAction ? duties.upperAction : null,
    duties.action,
  ].filter((duty) => duty !== null);
}

function listReasons(result: JudgedResult, standard: Standard, t: Translate): string[] {
  const reasons = [
    findVerdictReason(result, standard),
    isTooShortForTwa(result.durationSec) ? ('tooShort' as const) : null,
    result.overloadSec > 0 ? ('overload' as const) : null,
  ];
  const replace = { ...standard, minDurationSec: MIN_TWA_DURATION_SEC };
  return reasons
    .filter((reason) => reason !== null)
    .map((reason) => t(`exposure:reason.${reason}`, { replace }));
}

export function describeVerdict(
  result: JudgedResult,
  standard: Standard,
  t: Translate,
): VerdictText {
  const status = getResultStatus(result);
  const outcome =
    status === 'ok' && isFollowUpRecommended(result, standard) ? 'nearAction' : status;
  const hasDuties = outcome === 'action' || outcome === 'overLimit';
  return {
    status,
    title: t(`exposure:verdict.${status}`),
    advice: t(`exposure:advice.${outcome}`),
    reasons: listReasons(result, standard, t),
    nextSteps: hasDuties ? listDuties(result, standard, t) : [t(`exposure:nextSteps.${outcome}`)],
  };
}
