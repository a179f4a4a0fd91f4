import { useState } from 'react';
import type { TextInput } from 'react-native';
import type * as z from 'zod';

import { parseForm } from '@/domain/input/field-schemas';
import { describeFieldError } from '@/features/common/text/field-error-text';
import { useFormatter } from '@/features/common/use-formatter';

/**
 * Holds the typed text of a form whose fields `schema` declares. Errors appear at the first
 * `submit` and then follow the typing. `deriveInput` gives fields that follow other fields until
 * they are typed in.
 */
export function useForm<Schema extends z.ZodObject>(
  schema: Schema,
  initialInput: z.input<Schema>,
  deriveInput?: (input: z.input<Schema>) => Partial<z.input<Schema>>,
) {
  type FieldName = keyof z.input<Schema> & keyof z.output<Schema>;
  const formatter = useFormatter();
  const [typedInput, setTypedInput] = useState<Partial<Record<FieldName, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [textInputs] = useState(() => new Map<FieldName, TextInput | null>());
  const derivedInput = deriveInput?.({ ...initialInput, ...typedInput });
  const input = { ...initialInput, ...derivedInput, ...typedInput };
  const result = parseForm(schema, input);
  const errors = hasSubmitted && !result.isValid ? result.errors : undefined;
  const [firstInvalidField] = (result.isValid ? [] : Object.keys(result.errors)) as FieldName[];

  function setField(name: FieldName, text: string): void {
    setTypedInput((current) => ({ ...current, [name]: text }));
  }

  /** Props for a `TextField`. */
  function getFieldProps(name: FieldName) {
    return {
      ref: (textInput: TextInput | null) => void textInputs.set(name, textInput),
      value: String(input[name]),
      error: describeFieldError(errors?.[name], formatter),
      onChangeText: (text: string) => setField(name, text),
    };
  }

  /** Returns the parsed values, or null after revealing the errors and focusing the first. */
  function submit(): z.output<Schema> | null {
    setHasSubmitted(true);
    if (firstInvalidField !== undefined) textInputs.get(firstInvalidField)?.focus();
    return result.isValid ? result.values : null;
  }

  const hasChanges = Object.entries(typedInput).some(([name, text]) => text !== initialInput[name]);
  return {
    input,
    hasChanges,
    firstInvalidField: hasSubmitted ? firstInvalidField : undefined,
    setField,
    getFieldProps,
    submit,
  };
}
