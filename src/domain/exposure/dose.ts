import { roundDb } from '@/domain/acoustics/decibels';

import { getStandard, type Standard } from './standard';

export const SECONDS_PER_HOUR = 3600;
/** Every bundled standard defines its criterion level for an 8 h day. */
export const CRITERION_DURATION_SEC = 8 * SECONDS_PER_HOUR;

/** Time spent at one level. */
export type ExposurePeriod = { levelDb: number; durationSec: number };

export function sumDurationsSec(items: readonly { durationSec: number }[]): number {
  return items.reduce((sum, item) => sum + item.durationSec, 0);
}

/** T = 8 h / 2^((L − criterion) / exchange): 29 CFR 1910.95 Appendix A, NIOSH 98-126 §1.1.1. */
export function calculateAllowedTimeSec(levelDb: number, standard: Standard): number {
  return CRITERION_DURATION_SEC / 2 ** ((levelDb - standard.criterionDb) / standard.exchangeDb);
}

/** D = 100 · Σ(C / T) over the periods at or above `thresholdDb`; null counts every period. */
export function calculateDosePct(
  periods: readonly ExposurePeriod[],
  standard: Standard,
  thresholdDb: number | null,
): number {
  return periods
    .filter(({ levelDb }) => thresholdDb === null || levelDb >= thresholdDb)
    .reduce(
      (dosePct, { levelDb, durationSec }) =>
        dosePct + (100 * durationSec) / calculateAllowedTimeSec(levelDb, standard),
      0,
    );
}

/** Dose for OSHA's PEL, which counts only levels from 90 dB (29 CFR 1910.95 Table G-16). */
export function calculatePelDosePct(periods: readonly ExposurePeriod[]): number {
  const osha = getStandard('osha');
  return calculateDosePct(periods, osha, osha.limitDb);
}

/** Scales a measured dose to `targetHours`, assuming that the measured period is representative. */
export function projectDosePct(dosePct: number, durationSec: number, targetHours: number): number {
  return durationSec === 0 ? 0 : (dosePct * targetHours * SECONDS_PER_HOUR) / durationSec;
}

/** The 8 h level that gives `dailyDosePct`, rounded to 0.1 dB; null at zero dose. */
export function calculateTwaDb(dailyDosePct: number, standard: Standard): number | null {
  if (dailyDosePct === 0) return null;
  return roundDb(standard.criterionDb + standard.exchangeDb * Math.log2(dailyDosePct / 100));
}
