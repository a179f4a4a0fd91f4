import type { Reading } from '@/domain/acoustics/reading';

export type LevelSourceOptions = {
  hasOctaveBands: boolean;
  onReading: (reading: Reading) => void;
};

/** `busy`: a call or another app holds the microphone. `unavailable`: any other start failure. */
export type MicrophoneFailure = 'permissionDenied' | 'busy' | 'unavailable';

/**
 * Emits one reading per 100 ms of audio, scaled so that 94 dB SPL nominally reads 0 dBFS.
 * A stalled or muted input emits nothing; the caller detects that with a timeout.
 */
export type LevelSource = {
  /** Never opens the system permission dialog. */
  hasPermission: () => Promise<boolean>;
  /**
   * Requests permission if necessary and opens the microphone, replacing any earlier stream.
   * Resolves to null on success and never rejects.
   */
  start: (options: LevelSourceOptions) => Promise<MicrophoneFailure | null>;
  /** Releases the microphone. Safe to call in any state, including during `start`. */
  stop: () => void;
};
