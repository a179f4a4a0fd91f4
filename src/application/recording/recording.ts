import type { Device } from '@/application/ports/device';
import type { SessionWriter } from '@/application/sessions/session-writer';
import type { Session, SessionHeader } from '@/domain/session/session';
import { createEvent, type EventDraft, type SessionEvent } from '@/domain/session/session-event';
import { completeSession } from '@/domain/session/session-lifecycle';

import { createMeasurement, type LiveStore } from './measurement';

type RecordingDependencies = { device: Device; liveStore: LiveStore; writer: SessionWriter };

export type Recording = ReturnType<typeof createRecording>;

/** The data of one session in progress: it measures, and queues every sample and event. */
export function createRecording(
  header: SessionHeader,
  { device, liveStore, writer }: RecordingDependencies,
) {
  const sessionId = header.id;
  const pauses: SessionEvent[] = [];
  const toEvent = (draft: EventDraft) => createEvent(device.generateUuid(), sessionId, draft);

  // A sample and the events that it completes share a transaction; crash recovery relies on that.
  const measurement = createMeasurement(header, liveStore, (sample, drafts) =>
    writer.enqueue({ sessionId, samples: [sample], events: drafts.map(toEvent) }),
  );

  function addEvent(draft: EventDraft): SessionEvent {
    const event = toEvent(draft);
    writer.enqueue({ sessionId, events: [event] });
    return event;
  }

  function addMark(): SessionEvent {
    const durationSec = measurement.getDurationSec();
    // A mark at the `startT` of a pause has the clock time before that pause.
    const startT = pauses.at(-1)?.startT === durationSec ? durationSec + 1 : durationSec;
    return addEvent({ type: 'mark', startT, levelDb: liveStore.getState().level?.levelDb ?? null });
  }

  /** Null when no second was measured. */
  function complete(): { session: Session; events: SessionEvent[] } | null {
    const summary = measurement.getSummary();
    if (summary === null) return null;
    return {
      session: completeSession(header, summary, pauses),
      events: measurement.closeOpenEvents().map(toEvent),
    };
  }

  return {
    header,
    addReading: measurement.addReading,
    getDurationSec: measurement.getDurationSec,
    addMark,
    addPause(pauseSec: number): void {
      pauses.push(addEvent({ type: 'pause', startT: measurement.getDurationSec(), pauseSec }));
    },
    complete,
  };
}
