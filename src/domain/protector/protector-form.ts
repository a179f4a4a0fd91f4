import * as z from 'zod';

import { createNumberFieldSchema, optionalTextFieldSchema } from '@/domain/input/field-schemas';

import { getRatingScale, type ProtectorMethod, RATING_RANGES_DB } from './attenuation';
import type { ProtectorNoise } from './protector-noise';

/** A-weighting exceeds C-weighting by at most this much at any frequency (IEC 61672-1). */
const MAX_A_OVER_C_DB = 2;
const MAX_LCEQ_DB = 150;

export function requiresTypedLceq(method: ProtectorMethod, noise: ProtectorNoise): boolean {
  return method === 'snr' && noise.typedLeqDb !== null;
}

export function createProtectorFormSchema(method: ProtectorMethod, noise: ProtectorNoise) {
  const minLceqDb = Math.floor((noise.typedLeqDb ?? 0) - MAX_A_OVER_C_DB);
  return z.object({
    protectorName: optionalTextFieldSchema,
    ratingDb: createNumberFieldSchema(RATING_RANGES_DB[getRatingScale(method)]),
    typedLceqDb: requiresTypedLceq(method, noise)
      ? createNumberFieldSchema({ min: minLceqDb, max: MAX_LCEQ_DB })
      : z.string().transform(() => null),
  });
}
