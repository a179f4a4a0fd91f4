import { createStore } from 'zustand/vanilla';

import type { MicrophoneFailure } from '@/application/ports/level-source';

import { createLiveStore, createMeasurement, type MeasurementRules } from './measurement';
import type { Interruption, Microphone, MicrophoneClient } from './microphone';
import type { Recorder } from './recorder';

type LevelMonitorState = {
  isRunning: boolean;
  /** Why the monitor stopped or could not start. */
  failure: MicrophoneFailure | Interruption | null;
};

/** Live levels that are never stored, for Quick check and Calibration. */
export function createLevelMonitor(microphone: Microphone, recorder: Recorder) {
  const store = createStore<LevelMonitorState>(() => ({ isRunning: false, failure: null }));
  const liveStore = createLiveStore();
  let activeClient: MicrophoneClient | null = null;

  function stopWithFailure(failure: LevelMonitorState['failure']): void {
    if (activeClient) microphone.release(activeClient);
    activeClient = null;
    store.setState({ isRunning: false, failure });
  }

  /** A recording has priority: the monitor never takes the microphone from it. */
  async function start(rules: MeasurementRules): Promise<void> {
    if (recorder.isActive()) return stopWithFailure('busy');

    const client: MicrophoneClient = {
      hasOctaveBands: false,
      onReading: createMeasurement(rules, liveStore).addReading,
      onInterruption: stopWithFailure,
    };
    activeClient = client;
    store.setState({ isRunning: true, failure: null });
    const failure = await microphone.acquire(client);
    if (failure !== null && activeClient === client) stopWithFailure(failure);
  }

  return { store, liveStore, start, stop: () => stopWithFailure(null) };
}
