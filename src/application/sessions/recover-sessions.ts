import type { Notices } from '@/application/notices';
import type { Device } from '@/application/ports/device';
import type { Storage } from '@/application/ports/storage';
import type { OpenSession, Session } from '@/domain/session/session';
import { createSessionAccumulator } from '@/domain/session/session-accumulator';
import { createEvent } from '@/domain/session/session-event';
import { completeSession } from '@/domain/session/session-lifecycle';

import type { SessionLibrary } from './session-library';

type RecoveryDependencies = {
  storage: Storage;
  library: SessionLibrary;
  device: Device;
  notices: Notices;
};

async function recoverSession(
  openSession: OpenSession,
  { storage, library, device, notices }: RecoveryDependencies,
): Promise<void> {
  // The events that these samples completed were stored with them; only open events are missing.
  const accumulator = createSessionAccumulator(openSession);
  for (const sample of await storage.samples.listSamples(openSession.id))
    accumulator.addSample(sample);

  const summary = accumulator.getSummary();
  if (summary === null) {
    await library.discardEmptySession(openSession.id);
    notices.addNotice({ type: 'discarded' });
    return;
  }

  const pauses = await storage.events.listEvents(openSession.id, ['pause']);
  const session: Session = { ...completeSession(openSession, summary, pauses), wasRecovered: true };
  const events = accumulator
    .closeOpenEvents()
    .map((draft) => createEvent(device.generateUuid(), session.id, draft));
  await library.addSession(session, events);
  notices.addNotice({ type: 'recovered', session });
}

/** Completes every session that a crash left open, up to its last stored sample. */
export async function recoverSessions(dependencies: RecoveryDependencies): Promise<void> {
  for (const openSession of await dependencies.storage.sessions.listOpenSessions()) {
    await recoverSession(openSession, dependencies);
  }
}
