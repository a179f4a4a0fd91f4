import type { SessionEvent } from '@/domain/session/session-event';
import { useApplication } from '@/features/common/application-context';
import { NoteDialog } from '@/features/common/forms/note-dialog';
import { useFormatter } from '@/features/common/use-formatter';

type MarkNoteDialogProps = { mark: SessionEvent; onClose: () => void };

/** Adds an optional note to a mark that is already stored. */
export function MarkNoteDialog({ mark, onClose }: MarkNoteDialogProps) {
  const { recorder } = useApplication();
  const { t, formatStopwatch } = useFormatter();

  return (
    <NoteDialog
      title={t('meter:mark.title', { duration: formatStopwatch(mark.startT) })}
      cancelLabel={t('meter:mark.skip')}
      confirmLabel={t('meter:mark.save')}
      initialNote={null}
      onSave={(note) => recorder.saveMarkNote(mark, note)}
      onClose={onClose}
    />
  );
}
