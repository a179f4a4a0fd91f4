import { useState } from 'react';
import type * as z from 'zod';

import { parseForm } from '@/domain/input/field-schemas';

import { describeFieldError } from './text/field-error-text';
import { useFormatter } from './use-formatter';

/**
 * Holds the typed text of a form whose fields `schema` declares. Errors appear at the first
 * `submit` and then follow the typing.
 */
export function useForm<Schema extends z.ZodObject>(schema: Schema, initialInput: z.input<Schema>) {
  type FieldName = keyof z.input<Schema> & keyof z.output<Schema>;
  const formatter = useFormatter();
  const [typedInput, setTypedInput] = useState<Partial<Record<FieldName, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const input = { ...initialInput, ...typedInput };
  const result = parseForm(schema, input);
  const errors = hasSubmitted && !result.isValid ? result.errors : undefined;

  function setField(name: FieldName, text: string): void {
    setTypedInput((current) => ({ ...current, [name]: text }));
  }

  /** Props for a `TextField`. */
  function getFieldProps(name: FieldName) {
    return {
      value: String(input[name]),
      error: describeFieldError(errors?.[name], formatter),
      onChangeText: (text: string) => setField(name, text),
    };
  }

  /** Returns the parsed values, or null after revealing the errors. */
  function submit(): z.output<Schema> | null {
    setHasSubmitted(true);
    return result.isValid ? result.values : null;
  }

  const hasChanges = Object.entries(typedInput).some(([name, text]) => text !== initialInput[name]);
  return { input, hasChanges, setField, getFieldProps, submit };
}
