import type { LevelSourceOptions, MicrophoneFailure } from '@/application/ports/level-source';
import type { Services } from '@/application/ports/services';
import { isFiniteReading } from '@/domain/session/create-sample';

const SIGNAL_CHECK_INTERVAL_MS = 500;
export const NO_SIGNAL_TIMEOUT_MS = 2000;

/** A phone call shows as either: the app leaves the foreground, or the input stops. */
export type Interruption = 'background' | 'noSignal';

/** `background`: the app left the foreground while the microphone was opening. */
export type AcquireFailure = MicrophoneFailure | 'background';

export type MicrophoneClient = LevelSourceOptions & {
  /** Called after the microphone has been released. */
  onInterruption: (interruption: Interruption) => void;
};

export type Microphone = ReturnType<typeof createMicrophone>;

/** Gives the level source to one client at a time and releases it on an interruption. */
export function createMicrophone({ levelSource, device }: Services) {
  let owner: MicrophoneClient | null = null;
  let stopWatching: (() => void) | null = null;
  let noSignalMs = 0;

  /** Does nothing when another client has acquired the microphone since. */
  function release(client: MicrophoneClient): void {
    if (owner !== client) return;
    owner = null;
    stopWatching?.();
    stopWatching = null;
    levelSource.stop();
  }

  function watchForInterruptions(client: MicrophoneClient): () => void {
    function interrupt(interruption: Interruption): void {
      release(client);
      client.onInterruption(interruption);
    }

    // Counting intervals, not elapsed time, keeps a blocked JavaScript thread from looking silent.
    noSignalMs = 0;
    const interval = setInterval(() => {
      noSignalMs += SIGNAL_CHECK_INTERVAL_MS;
      if (noSignalMs > NO_SIGNAL_TIMEOUT_MS) interrupt('noSignal');
    }, SIGNAL_CHECK_INTERVAL_MS);
    const unsubscribe = device.subscribeToVisibility((visibility) => {
      if (visibility === 'background') interrupt('background');
    });
    // The automatic screen lock would send the app to the background.
    device.setKeepAwake(true);

    return () => {
      device.setKeepAwake(false);
      clearInterval(interval);
      unsubscribe();
    };
  }

  /** Takes the microphone from any other client. Resolves to null on success. */
  async function acquire(client: MicrophoneClient): Promise<AcquireFailure | null> {
    if (owner) release(owner);
    owner = client;
    // Android reports its permission dialog as `background`, so only the last visibility counts.
    let isInBackground = false;
    const unsubscribe = device.subscribeToVisibility((visibility) => {
      isInBackground = visibility === 'background';
    });
    const startFailure = await levelSource.start({
      hasOctaveBands: client.hasOctaveBands,
      onReading(reading) {
        if (owner !== client || !isFiniteReading(reading)) return;
        noSignalMs = 0;
        client.onReading(reading);
      },
    });

    unsubscribe();
    const failure = startFailure ?? (isInBackground ? 'background' : null);
    if (failure !== null) release(client);
    else if (owner === client) stopWatching = watchForInterruptions(client);
    return failure;
  }

  return { acquire, release };
}
