import * as z from 'zod';

import type { NumberRange } from '@/domain/input/decimal';
import { createLevelFieldSchema, optionalTextFieldSchema } from '@/domain/input/field-schemas';

import { DEVICE_REFERENCE_RANGE_DB, OFFSET_RANGE_DB } from './calibration';

/** What a sound level meter can read. */
const REFERENCE_RANGE_DB: NumberRange = { min: 20, max: 140 };

export const referenceFormSchema = z.object({
  referenceDb: createLevelFieldSchema(REFERENCE_RANGE_DB),
});

export const offsetFormSchema = z.object({ offsetDb: createLevelFieldSchema(OFFSET_RANGE_DB) });

export const referenceMeterFormSchema = z.object({ referenceMeter: optionalTextFieldSchema });

export const deviceReferenceFormSchema = z.object({
  deviceReferenceDb: createLevelFieldSchema(DEVICE_REFERENCE_RANGE_DB),
});
