import * as z from 'zod';

import type { NumberRange } from '@/domain/input/decimal';

export const OFFSET_RANGE_DB: NumberRange = { min: -20, max: 20 };

/** The level that 0 dBFS represents before any offset. */
export const DEFAULT_DEVICE_REFERENCE_DB = 94;
export const DEVICE_REFERENCE_RANGE_DB: NumberRange = { min: 70, max: 120 };

export const calibrationSchema = z.object({
  id: z.string(),
  offsetDb: z.number().min(OFFSET_RANGE_DB.min).max(OFFSET_RANGE_DB.max),
  /** The reference meter's reading; null when the offset was entered manually. */
  referenceDb: z.number().nullable(),
  referenceMeter: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Calibration = z.infer<typeof calibrationSchema>;
export type CalibrationInput = Omit<Calibration, 'id' | 'createdAt'>;
