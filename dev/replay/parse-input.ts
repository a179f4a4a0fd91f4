import type * as z from 'zod';

import { createFormatter } from '@/application/localization/formatter';
import type { FieldError } from '@/domain/input/field-schemas';
import { describeFieldError } from '@/features/common/text/field-error-text';

/** Like `schema.parse`, but the error is one line that names the first invalid value's path. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  // `withFieldError` puts a FieldError in the params of every custom issue.
  const cause =
    issue?.code === 'custom'
      ? describeFieldError(issue.params as FieldError, createFormatter('en'))
      : issue?.message;
  throw new Error(`${issue?.path.join('.') || 'input'} is invalid: ${cause}`);
}
