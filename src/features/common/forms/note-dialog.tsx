import * as z from 'zod';

import { Dialog, type DialogOptions } from '@/design-system/dialog';
import { TextField } from '@/design-system/text-field';
import { optionalTextFieldSchema } from '@/domain/input/field-schemas';
import { useFormatter } from '@/features/common/use-formatter';

import { useDialogForm } from './use-dialog-form';

const noteFormSchema = z.object({ note: optionalTextFieldSchema });

type NoteDialogProps = DialogOptions & {
  initialNote: string | null;
  /** Receives null for a blank note. A rejection keeps the dialog and its text. */
  onSave: (note: string | null) => Promise<unknown>;
  onClose: () => void;
};

/** Takes the note of a mark. */
export function NoteDialog({ initialNote, onSave, onClose, ...dialogOptions }: NoteDialogProps) {
  const { t } = useFormatter();
  const form = useDialogForm(noteFormSchema, {
    initialInput: { note: initialNote ?? '' },
    onSave: ({ note }) => onSave(note),
    onClose,
  });

  return (
    <Dialog
      isVisible
      {...dialogOptions}
      onCancel={form.discardAndClose}
      onConfirm={form.saveAndClose}
    >
      <TextField
        label={t('meter:mark.note')}
        placeholder={t('meter:mark.placeholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.saveAndClose}
        {...form.getFieldProps('note')}
      />
    </Dialog>
  );
}
