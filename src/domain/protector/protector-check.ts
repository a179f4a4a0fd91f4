import * as z from 'zod';

import { PROTECTOR_METHODS, PROTECTOR_TYPES } from './attenuation';

/** A session or an assessment has at most one check. */
export type ProtectorOwner = { type: 'session' | 'assessment'; id: string };

/** Only the inputs are stored, so the result follows edits of shift hours and tasks. */
export const protectorCheckSchema = z.object({
  protectorName: z.string().nullable(),
  method: z.enum(PROTECTOR_METHODS),
  ratingDb: z.number().nonnegative(),
  protectorType: z.enum(PROTECTOR_TYPES),
  /** For SNR: the highest LCeq of the tasks whose level was typed. */
  typedLceqDb: z.number().nullable(),
  /** The highest typed LAeq when `typedLceqDb` was entered. A different one invalidates it. */
  typedLeqDb: z.number().nullable(),
});

export type ProtectorCheck = z.infer<typeof protectorCheckSchema>;
