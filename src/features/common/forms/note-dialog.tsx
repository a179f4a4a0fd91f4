import * as z from 'zod';

import { Dialog, type DialogOptions } from '@/design-system/dialog';
import { TextField } from '@/design-system/text-field';
import { optionalTextFieldSchema } from '@/domain/input/field-schemas';
import { useFormatter } from '@/features/common/use-formatter';

import { useConfirmDiscard } from './use-confirm-discard';
import { useForm } from './use-form';
import { useSave } from './use-save';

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
  const form = useForm(noteFormSchema, { note: initialNote ?? '' });
  const confirmDiscard = useConfirmDiscard(form.hasChanges);
  const save = useSave();

  async function saveNote(): Promise<void> {
    const values = form.submit();
    if (values && (await save(() => onSave(values.note)))) onClose();
  }

  return (
    <Dialog
      isVisible
      {...dialogOptions}
      onCancel={() => void confirmDiscard(onClose)}
      onConfirm={saveNote}
    >
      <TextField
        label={t('meter:mark.note')}
        placeholder={t('meter:mark.placeholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={saveNote}
        {...form.getFieldProps('note')}
      />
    </Dialog>
  );
}
