import * as z from 'zod';

import { type DurationUnit, parseDurationSec } from '@/domain/input/duration';
import {
  createLevelFieldSchema,
  nameFieldSchema,
  withFieldError,
} from '@/domain/input/field-schemas';
import { cleanText } from '@/domain/input/text';

const TYPED_LEVEL_RANGE_DB = { min: 30, max: 150 };

/** A blank field is zero, so that either of the two fields suffices. */
function createDurationFieldSchema(unit: DurationUnit) {
  return z
    .string()
    .transform((text) => parseDurationSec(cleanText(text) || '0', unit))
    .refine((durationSec) => durationSec !== null, withFieldError({ code: 'notANumber' }))
    .transform((durationSec) => durationSec ?? 0);
}

/** The name of an assessment or a task. */
export const nameFormSchema = z.object({ name: nameFieldSchema });

export const levelFormSchema = z.object({
  levelDb: createLevelFieldSchema(TYPED_LEVEL_RANGE_DB),
});

/** Both fields parse to seconds; their sum is the task's duration. */
export const durationFormSchema = z.object({
  hours: createDurationFieldSchema('hours'),
  minutes: createDurationFieldSchema('minutes'),
});
