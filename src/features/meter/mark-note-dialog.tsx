import * as z from 'zod';

import { Dialog } from '@/design-system/dialog';
import { TextField } from '@/design-system/text-field';
import { optionalTextFieldSchema } from '@/domain/input/field-schemas';
import type { SessionEvent } from '@/domain/session/session-event';
import { useApplication } from '@/features/common/application-context';
import { useForm } from '@/features/common/use-form';
import { useFormatter } from '@/features/common/use-formatter';
import { useSave } from '@/features/common/use-save';

const noteFormSchema = z.object({ note: optionalTextFieldSchema });

type MarkNoteDialogProps = { mark: SessionEvent; onClose: () => void };

/** Adds an optional note to a mark that is already stored. */
export function MarkNoteDialog({ mark, onClose }: MarkNoteDialogProps) {
  const { recorder } = useApplication();
  const { t, formatStopwatch } = useFormatter();
  const form = useForm(noteFormSchema, { note: '' });
  const save = useSave();

  async function saveNote(): Promise<void> {
    const values = form.submit();
    if (values && (await save(() => recorder.saveMarkNote(mark, values.note)))) onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('meter:mark.title', { duration: formatStopwatch(mark.startT) })}
      cancelLabel={t('meter:mark.skip')}
      confirmLabel={t('meter:mark.save')}
      onCancel={onClose}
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
