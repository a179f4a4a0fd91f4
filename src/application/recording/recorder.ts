import { createStore } from 'zustand/vanilla';

import type { Notices } from '@/application/notices';
import type { MicrophoneFailure } from '@/application/ports/level-source';
import type { Services } from '@/application/ports/services';
import type { SessionLibrary } from '@/application/sessions/session-library';
import type { SessionWriter } from '@/application/sessions/session-writer';
import type { Reading } from '@/domain/acoustics/reading';
import {
  MAX_SESSION_DURATION_SEC,
  type OpenSession,
  type Session,
  type SessionHeader,
  type SessionSetup,
} from '@/domain/session/session';
import type { SessionEvent } from '@/domain/session/session-event';

import { createLiveStore } from './measurement';
import {
  type AcquireFailure,
  type Interruption,
  type Microphone,
  type MicrophoneClient,
  NO_SIGNAL_TIMEOUT_MS,
} from './microphone';
import { startPauseTimer } from './pause-timer';
import { createRecording, type Recording } from './recording';

export type PauseReason = 'user' | Interruption;

type RecorderState = {
  session: OpenSession | null;
  pauseReason: PauseReason | null;
};

type StartFailure = MicrophoneFailure | 'alreadyRecording';

type RecorderDependencies = {
  services: Services;
  microphone: Microphone;
  writer: SessionWriter;
  library: SessionLibrary;
  notices: Notices;
  createHeader: (setup: SessionSetup) => SessionHeader;
};

export type Recorder = ReturnType<typeof createRecorder>;

/** Starts, pauses, resumes and stops the one session that can be in progress. */
export function createRecorder(dependencies: RecorderDependencies) {
  const { microphone, writer, library, notices, createHeader } = dependencies;
  const { clock, device } = dependencies.services;
  const store = createStore<RecorderState>(() => ({ session: null, pauseReason: null }));
  const liveStore = createLiveStore();
  let recording: Recording | null = null;
  /** Non-null from the request for the microphone until its release. */
  let client: MicrophoneClient | null = null;
  let getPauseSec: (() => number) | null = null;

  function publishStatus(header: SessionHeader, pauseReason: PauseReason | null): void {
    const session: OpenSession = { ...header, status: pauseReason ? 'paused' : 'recording' };
    writer.enqueue({ sessionId: session.id, session });
    store.setState({ session, pauseReason });
  }

  function addReading(reading: Reading): void {
    if (recording === null || getPauseSec !== null) return;
    recording.addReading(reading);
    if (recording.getDurationSec() < MAX_SESSION_DURATION_SEC) return;
    void stop().then((session) => {
      if (session) notices.addNotice({ type: 'maxDuration', session });
    });
  }

  async function acquireMicrophone(hasOctaveBands: boolean): Promise<AcquireFailure | null> {
    const newClient = { hasOctaveBands, onReading: addReading, onInterruption: pause };
    client = newClient;
    const failure = await microphone.acquire(newClient);
    if (failure !== null && client === newClient) client = null;
    return failure;
  }

  function releaseMicrophone(): void {
    if (client) microphone.release(client);
    client = null;
  }

  function isActive(): boolean {
    return recording !== null || client !== null;
  }

  /** Resolves to null on success. Nothing is stored unless the microphone opens. */
  async function start(setup: SessionSetup): Promise<StartFailure | null> {
    if (isActive()) return 'alreadyRecording';
    const failure = await acquireMicrophone(setup.hasOctaveBands);
    if (failure !== null && failure !== 'background') return failure;

    recording = createRecording(createHeader(setup), { device, liveStore, writer });
    if (failure === 'background') pause(failure);
    else publishStatus(recording.header, null);
    return null;
  }

  function pause(reason: PauseReason): void {
    if (recording === null || getPauseSec !== null) return;
    releaseMicrophone();
    // The signal was lost a timeout before it could be detected.
    getPauseSec = startPauseTimer(clock, reason === 'noSignal' ? NO_SIGNAL_TIMEOUT_MS : 0);
    publishStatus(recording.header, reason);
  }

  /** Resolves to a failure of the microphone, if any. The session then stays paused. */
  async function resume(): Promise<MicrophoneFailure | null> {
    const pausedRecording = recording;
    if (pausedRecording === null || client !== null) return null;
    const failure = await acquireMicrophone(pausedRecording.header.hasOctaveBands);
    if (failure === 'background') return null;
    // `stop` may have run while the microphone was opening.
    if (failure !== null || recording !== pausedRecording || getPauseSec === null) return failure;

    pausedRecording.addPause(getPauseSec());
    getPauseSec = null;
    publishStatus(pausedRecording.header, null);
    return null;
  }

  /** Stores a mark at the current second at once; `saveMarkNote` can add its note later. */
  function addMark(): SessionEvent | null {
    if (recording === null) return null;
    device.playHaptic('mark');
    return recording.addMark();
  }

  async function saveMarkNote(mark: SessionEvent, note: string | null): Promise<void> {
    if (recording?.header.id !== mark.sessionId) return library.updateMarkNote(mark, note);
    writer.enqueue({ sessionId: mark.sessionId, events: [{ ...mark, note }] });
  }

  /** Resolves to the completed session, saved or not, or to null when it had no sample. */
  async function stop(): Promise<Session | null> {
    if (recording === null) return null;
    const sessionId = recording.header.id;
    const result = recording.complete();
    recording = null;
    getPauseSec = null;
    releaseMicrophone();

    if (result) {
      await library.addSession(result.session, result.events);
    } else {
      await library.discardEmptySession(sessionId);
      notices.addNotice({ type: 'discarded' });
    }
    if (store.getState().session?.id === sessionId) store.setState(store.getInitialState());
    return result?.session ?? null;
  }

  liveStore.subscribe((live, previous) => {
    const hasNewBreach = (live.summary?.breachCount ?? 0) > (previous.summary?.breachCount ?? 0);
    if (hasNewBreach) device.playHaptic('breach');
  });

  return { store, liveStore, isActive, start, pause, resume, addMark, saveMarkNote, stop };
}
