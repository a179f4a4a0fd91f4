import type { StandardId } from '@/domain/exposure/standard';
import type { NumberRange } from '@/domain/input/decimal';

export const RATING_SCALES = ['NRR', 'SNR', 'NRRsf'] as const;
type RatingScale = (typeof RATING_SCALES)[number];

export const NRR_METHODS = ['oshaField', 'oshaAppendixB', 'niosh'] as const;
export const PROTECTOR_METHODS = [...NRR_METHODS, 'snr', 'nrrsf'] as const;
export type ProtectorMethod = (typeof PROTECTOR_METHODS)[number];

export const PROTECTOR_TYPES = ['earmuffs', 'formablePlugs', 'otherPlugs'] as const;
type ProtectorType = (typeof PROTECTOR_TYPES)[number];

export type RatedProtector = {
  method: ProtectorMethod;
  /** The number on the label, on the scale of `method`. */
  ratingDb: number;
  /** Only the NIOSH method depends on it. */
  protectorType: ProtectorType;
};

/** NRR labels end at 33. The other upper bounds only reject a mistyped rating. */
export const RATING_RANGES_DB: Record<RatingScale, NumberRange> = {
  NRR: { min: 0, max: 33 },
  SNR: { min: 0, max: 40 },
  NRRsf: { min: 0, max: 30 },
};

const DEFAULT_METHODS: Record<StandardId, ProtectorMethod> = {
  osha: 'oshaField',
  niosh: 'niosh',
  eu: 'snr',
  nr15: 'nrrsf',
  kosha: 'oshaField',
};

/** NRR is defined for C-weighted levels: 29 CFR 1910.95 Appendix B. */
const NRR_A_WEIGHTING_CORRECTION_DB = 7;
/** NIOSH 98-126: derating by 25%, 50% and 70%. */
export const NIOSH_NRR_FACTORS: Record<ProtectorType, number> = {
  earmuffs: 0.75,
  formablePlugs: 0.5,
  otherPlugs: 0.3,
};
/** HSE's allowance for real-world fit. */
const HSE_ALLOWANCE_DB = 4;

export function getRatingScale(method: ProtectorMethod): RatingScale {
  if (method === 'snr') return 'SNR';
  return method === 'nrrsf' ? 'NRRsf' : 'NRR';
}

/** The method of `standardId`, or the usual one for `scale` if that method reads another scale. */
export function getDefaultMethod(standardId: StandardId, scale?: RatingScale): ProtectorMethod {
  const method = DEFAULT_METHODS[standardId];
  if (scale === undefined || scale === getRatingScale(method)) return method;
  return ({ NRR: 'oshaField', SNR: 'snr', NRRsf: 'nrrsf' } as const)[scale];
}

function derateRating({ method, ratingDb, protectorType }: RatedProtector): number {
  switch (method) {
    case 'oshaField':
      // OSHA's 50% safety factor, applied after the correction.
      return (ratingDb - NRR_A_WEIGHTING_CORRECTION_DB) / 2;
    case 'oshaAppendixB':
      return ratingDb - NRR_A_WEIGHTING_CORRECTION_DB;
    case 'niosh':
      return NIOSH_NRR_FACTORS[protectorType] * ratingDb - NRR_A_WEIGHTING_CORRECTION_DB;
    case 'snr':
      return ratingDb - HSE_ALLOWANCE_DB;
    case 'nrrsf':
      // A subject-fit rating (ANSI S12.6 Method B) already reflects real-world fit.
      return ratingDb;
  }
}

/** The amount to subtract from LCeq for SNR, and from LAeq for every other method. */
export function calculateAttenuationDb(protector: RatedProtector): number {
  return Math.max(0, derateRating(protector));
}
