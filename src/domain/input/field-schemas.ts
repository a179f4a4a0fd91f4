import * as z from 'zod';

import { roundDb } from '@/domain/acoustics/decibels';

import { isInRange, type NumberRange, parseDecimal } from './decimal';
import { cleanText, isTextWithinLength } from './text';

export const MAX_NAME_LENGTH = 80;
const MAX_TEXT_LENGTH = 200;

/** Why a form field was rejected, with the values that its message needs. */
export type FieldError =
  | { code: 'required' }
  | { code: 'notANumber' }
  | { code: 'tooLong'; maxLength: number }
  | ({ code: 'outOfRange' } & NumberRange);

type FormResult<Values> =
  | { isValid: true; values: Values }
  | { isValid: false; errors: Partial<Record<keyof Values, FieldError>> };

/** Options for `refine` that attach `error` to the issue, where `parseForm` reads it. */
export function withFieldError(error: FieldError) {
  return { params: error, abort: true };
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .refine(
      (text) => isTextWithinLength(text, maxLength),
      withFieldError({ code: 'tooLong', maxLength }),
    );
}

export const nameFieldSchema = createTextSchema(MAX_NAME_LENGTH).refine(
  (text) => text !== '',
  withFieldError({ code: 'required' }),
);

/** Blank text becomes null. */
export const optionalTextFieldSchema = createTextSchema(MAX_TEXT_LENGTH).transform(
  (text) => text || null,
);

export function createNumberFieldSchema(range: NumberRange) {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => text !== '', withFieldError({ code: 'required' }))
    .refine((text) => parseDecimal(text) !== null, withFieldError({ code: 'notANumber' }))
    .transform((text) => parseDecimal(text) ?? NaN)
    .refine((value) => isInRange(value, range), withFieldError({ code: 'outOfRange', ...range }));
}

export function createLevelFieldSchema(rangeDb: NumberRange) {
  return createNumberFieldSchema(rangeDb).transform(roundDb);
}

/** Validates typed `input` against an object of field schemas; each field reports one error. */
export function parseForm<Schema extends z.ZodObject>(
  schema: Schema,
  input: z.input<Schema>,
): FormResult<z.output<Schema>> {
  const result = schema.safeParse(input);
  if (result.success) return { isValid: true, values: result.data };

  const errorEntries = result.error.issues.map((issue) => {
    if (issue.code !== 'custom') throw result.error;
    return [issue.path[0], issue.params];
  });
  return { isValid: false, errors: Object.fromEntries(errorEntries) };
}
