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

export function EditNoteDialog({ mark, onClose }: { mark: SessionEvent; onClose: () => void }) {
  const { library } = useApplication();
  const { t } = useFormatter();
  const save = useSave();
  const form = useForm(noteFormSchema, { note: mark.note ?? '' });

  async function saveNote(): Promise<void> {
    const values = form.submit();
    if (values && (await save(() => library.updateMarkNote(mark, values.note)))) onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('detail:events.editNote')}
      confirmLabel={t('save')}
      onConfirm={saveNote}
      onCancel={onClose}
    >
      <TextField
        label={t('detail:events.note')}
        {...form.getFieldProps('note')}
        autoFocus
        multiline
      />
    </Dialog>
  );
}
