import type { SessionEvent } from '@/domain/session/session-event';
import { useApplication } from '@/features/common/application-context';
import { NoteDialog } from '@/features/common/forms/note-dialog';
import { useFormatter } from '@/features/common/use-formatter';

export function EditNoteDialog({ mark, onClose }: { mark: SessionEvent; onClose: () => void }) {
  const { library } = useApplication();
  const { t } = useFormatter();

  return (
    <NoteDialog
      title={t('detail:events.editNote')}
      confirmLabel={t('save')}
      initialNote={mark.note}
      onSave={(note) => library.updateMarkNote(mark, note)}
      onClose={onClose}
    />
  );
}
