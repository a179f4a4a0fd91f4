import { roundDb } from '@/domain/acoustics/decibels';

import {
  calculateAttenuationDb,
  getRatingScale,
  type RatedProtector,
  RATING_RANGES_DB,
} from './attenuation';
import type { ProtectorCheck } from './protector-check';
import type { ProtectorNoise } from './protector-noise';
import {
  getProtectorTarget,
  meetsTarget,
  OVER_PROTECTION_DB,
  type ProtectorTarget,
} from './protector-target';

export type ProtectorStatus = 'insufficient' | 'adequate' | 'overProtection' | 'inconclusive';

export type ProtectorResult = {
  status: ProtectorStatus;
  target: ProtectorTarget;
  /** LCeq for SNR and LAeq otherwise, without the long-day allowance. */
  noiseLevelDb: number;
  attenuationDb: number;
  /** A-weighted, with the long-day allowance. */
  protectedLevelDb: number;
  /** The level by OSHA's Appendix B; null unless the method is the field derating. */
  appendixBLevelDb: number | null;
  /** A whole number; 0 if no protector is needed, null if no rating on the scale suffices. */
  lowestRatingDb: number | null;
};

/** The level that the attenuation is subtracted from; null while SNR lacks a valid typed LCeq. */
function findNoiseLevelDb(check: ProtectorCheck, noise: ProtectorNoise): number | null {
  if (check.method !== 'snr') return noise.leqDb;
  if (noise.typedLeqDb === null) return noise.measuredLceqDb;
  if (check.typedLceqDb === null || check.typedLeqDb !== noise.typedLeqDb) return null;
  return Math.max(check.typedLceqDb, noise.measuredLceqDb ?? -Infinity);
}

/** Null when the check needs an LCeq for the typed tasks. Never affects a verdict. */
export function assessProtector(
  check: ProtectorCheck,
  noise: ProtectorNoise,
): ProtectorResult | null {
  const noiseLevelDb = findNoiseLevelDb(check, noise);
  if (noiseLevelDb === null) return null;

  // In low-frequency noise LCeq − SNR can exceed LAeq, but a protector never adds noise.
  const estimateLevelDb = (changes: Partial<RatedProtector> = {}) =>
    roundDb(
      Math.min(noiseLevelDb - calculateAttenuationDb({ ...check, ...changes }), noise.leqDb) +
        noise.longDayAllowanceDb,
    );
  const target = getProtectorTarget(noise.standardId, check.method);
  const protectedLevelDb = estimateLevelDb();
  const attenuationDb = roundDb(noiseLevelDb + noise.longDayAllowanceDb - protectedLevelDb);
  const maxRatingDb = RATING_RANGES_DB[getRatingScale(check.method)].max;
  const ratingsDb = Array.from({ length: maxRatingDb + 1 }, (_, ratingDb) => ratingDb);

  function decideStatus(): ProtectorStatus {
    if (!meetsTarget(protectedLevelDb, target)) return 'insufficient';
    if (noise.caveats.length > 0) return 'inconclusive';
    const isOverProtected = protectedLevelDb < OVER_PROTECTION_DB && attenuationDb > 0;
    return isOverProtected ? 'overProtection' : 'adequate';
  }

  return {
    status: decideStatus(),
    target,
    noiseLevelDb,
    attenuationDb,
    protectedLevelDb,
    appendixBLevelDb:
      check.method === 'oshaField' ? estimateLevelDb({ method: 'oshaAppendixB' }) : null,
    lowestRatingDb:
      ratingsDb.find((ratingDb) => meetsTarget(estimateLevelDb({ ratingDb }), target)) ?? null,
  };
}
