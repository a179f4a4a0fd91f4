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
function listDuties(
  result: ExposureLevels & ShiftExposure,
  standard: Standard,
  t: Translate,
): string[] {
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

/** What limits a result under every standard. */
export function listLimitations(result: JudgedResult, t: Translate): string[] {
  return [
    isTooShortForTwa(result.durationSec)
      ? t('exposure:reason.tooShort', { minDurationSec: MIN_TWA_DURATION_SEC })
      : null,
    result.overloadSec > 0 ? t('exposure:reason.overload') : null,
  ].filter((limitation) => limitation !== null);
}

/** `caveats` are sentences about anything that limits the result. */
export function describeVerdictWithCaveats(
  result: ExposureLevels & ShiftExposure,
  standard: Standard,
  caveats: readonly string[],
  t: Translate,
): VerdictText {
  const status = getResultStatus(result);
  const outcome =
    status === 'ok' && isFollowUpRecommended(result, standard) ? 'nearAction' : status;
  const hasDuties = outcome === 'action' || outcome === 'overLimit';
  const reason = findVerdictReason(result, standard);
  const rules = reason ? [t(`exposure:reason.${reason}`, { replace: standard })] : [];
  return {
    status,
    title: t(`exposure:verdict.${status}`),
    advice: t(`exposure:advice.${outcome}`),
    reasons: [...rules, ...caveats],
    nextSteps: hasDuties ? listDuties(result, standard, t) : [t(`exposure:nextSteps.${outcome}`)],
  };
}

export function describeVerdict(
  result: JudgedResult,
  standard: Standard,
  t: Translate,
): VerdictText {
  return describeVerdictWithCaveats(result, standard, listLimitations(result, t), t);
}
