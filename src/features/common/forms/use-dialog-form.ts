import type * as z from 'zod';

import { useConfirmDiscard } from './use-confirm-discard';
import { useForm } from './use-form';
import { useSave } from './use-save';

type DialogFormOptions<Schema extends z.ZodObject> = {
  initialInput: z.input<Schema>;
  /** A rejection keeps the dialog and its text. */
  onSave: (values: z.output<Schema>) => Promise<unknown>;
  onClose: () => void;
};

/** A form in a dialog, which closes after a save and asks before it discards typed text. */
export function useDialogForm<Schema extends z.ZodObject>(
  schema: Schema,
  { initialInput, onSave, onClose }: DialogFormOptions<Schema>,
) {
  const form = useForm(schema, initialInput);
  const confirmDiscard = useConfirmDiscard(form.hasChanges);
  const save = useSave();

  async function saveAndClose(): Promise<void> {
    const values = form.submit();
    if (values && (await save(() => onSave(values)))) onClose();
  }

  return {
    getFieldProps: form.getFieldProps,
    saveAndClose,
    discardAndClose: () => void confirmDiscard(onClose),
  };
}
