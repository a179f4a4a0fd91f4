import { useState } from 'react';
import { useStore } from 'zustand';

import type { SessionEvent } from '@/domain/session/session-event';
import { useApplication } from '@/features/common/application-context';

import { IdleView } from './idle-view';
import { MarkNoteDialog } from './mark-note-dialog';
import { RecordingView } from './recording-view';

export function MeterScreen() {
  const { recorder } = useApplication();
  const { session, pauseReason } = useStore(recorder.store);
  // Held above the views, so that the automatic stop cannot discard a note being typed.
  const [newMark, setNewMark] = useState<SessionEvent | null>(null);

  return (
    <>
      {session ? (
        <RecordingView
          key={session.id}
          session={session}
          pauseReason={pauseReason}
          onMark={() => setNewMark(recorder.addMark())}
        />
      ) : (
        <IdleView />
      )}
      {newMark && <MarkNoteDialog mark={newMark} onClose={() => setNewMark(null)} />}
    </>
  );
}
