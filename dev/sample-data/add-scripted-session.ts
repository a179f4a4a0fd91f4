import type { Application } from '@/application/application';
import { createSessionHeader } from '@/application/recording/create-session-header';
import { createSample, getCorrectionDb } from '@/domain/session/create-sample';
import type { Session, SessionHeader } from '@/domain/session/session';
import { createSessionAccumulator } from '@/domain/session/session-accumulator';
import { createEvent } from '@/domain/session/session-event';
import { completeSession } from '@/domain/session/session-lifecycle';
import {
  createScriptedReading,
  type ScriptedLevel,
  type Segment,
} from '@dev/fakes/scripted-level-source';
import { createSessionSetup } from '@dev/fakes/session-setup';

export type SessionScript = Partial<SessionHeader> & {
  /** One level per second. The default is 60 s at 70 dB. */
  levels?: ScriptedLevel[];
  marks?: { startT: number; note: string | null }[];
  pauses?: { startT: number; pauseSec: number }[];
};

export function expandSegments(segments: readonly Segment[]): ScriptedLevel[] {
  return segments.flatMap((segment) => Array<ScriptedLevel>(segment.durationSec).fill(segment));
}

/** Saves a completed session through the production rules, without waiting for a recording. */
export async function addScriptedSession(
  application: Application,
  script: SessionScript = {},
): Promise<Session> {
  const { services, settings, calibration, storage, library } = application;
  const {
    levels = expandSegments([{ levelDb: 70, durationSec: 60 }]),
    marks = [],
    pauses = [],
    ...overrides
  } = script;
  const header: SessionHeader = {
    ...createSessionHeader(
      createSessionSetup(),
      settings.store.getState(),
      calibration.store.getState().calibration,
      services,
    ),
    ...overrides,
  };

  const correctionDb = getCorrectionDb(header);
  const samples = levels.map((level, t) =>
    createSample(t, [createScriptedReading(level, header.hasOctaveBands)], correctionDb),
  );
  const accumulator = createSessionAccumulator(header);
  const drafts = [
    ...samples.flatMap(accumulator.addSample),
    ...accumulator.closeOpenEvents(),
    ...marks.map((mark) => ({
      ...mark,
      type: 'mark' as const,
      levelDb: samples[mark.startT]?.laeq1s ?? null,
    })),
    ...pauses.map((pause) => ({ ...pause, type: 'pause' as const })),
  ];
  const events = drafts.map((draft) =>
    createEvent(services.device.generateUuid(), header.id, draft),
  );

  const summary = accumulator.getSummary();
  if (summary === null) throw new RangeError('script.levels must have at least one entry');
  const session = completeSession(header, summary, events);
  await storage.sessions.saveChanges({ sessionId: session.id, session, samples });
  await library.addSession(session, events);
  return session;
}
