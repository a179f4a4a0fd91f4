import * as z from 'zod';

import type { NumberRange } from '@/domain/input/decimal';
import {
  createNumberFieldSchema,
  nameFieldSchema,
  optionalTextFieldSchema,
} from '@/domain/input/field-schemas';

export const DEFAULT_SHIFT_HOURS = 8;
export const SHIFT_HOURS_RANGE: NumberRange = { min: 0.5, max: 16 };

/** The typed fields of a session, for starting one and for editing it. */
export const sessionFormSchema = z.object({
  name: nameFieldSchema,
  site: optionalTextFieldSchema,
  machine: optionalTextFieldSchema,
  room: optionalTextFieldSchema,
  client: optionalTextFieldSchema,
  notes: optionalTextFieldSchema,
  shiftHours: createNumberFieldSchema(SHIFT_HOURS_RANGE),
});
