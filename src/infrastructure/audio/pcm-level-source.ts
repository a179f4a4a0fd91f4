import type {
  LevelSource,
  LevelSourceOptions,
  MicrophoneFailure,
} from '@/application/ports/level-source';
import { FULL_BANDWIDTH_SAMPLE_RATE_HZ } from '@/domain/acoustics/pcm-analyzer';

import { createBufferHandler, type PcmBuffer } from './pcm-buffer-handler';

/** An open stream of mono samples. */
export type PcmStream = { sampleRateHz: number; close: () => void };

/** What a platform supplies to open its microphone. */
export type PcmInput = {
  /** Added to every level, so that 94 dB SPL nominally reads 0 dBFS. */
  inputGainDb: number;
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Leaves nothing open when it rejects. */
  openStream: (onBuffer: (buffer: PcmBuffer) => void) => Promise<PcmStream>;
  /** Whether a rejection of `openStream` means that a call or another app holds the microphone. */
  isBusyError: (error: unknown) => boolean;
};

export function createPcmLevelSource(input: PcmInput): LevelSource {
  let activeStream: PcmStream | null = null;
  /** Incremented by every `start` and `stop`, which cancels the starts that came before. */
  let generation = 0;
  let lastStart: Promise<unknown> = Promise.resolve();

  function stop() {
    generation += 1;
    const stream = activeStream;
    activeStream = null;
    stream?.close();
  }

  async function openInput(
    options: LevelSourceOptions,
    isCurrent: () => boolean,
  ): Promise<MicrophoneFailure | null> {
    if (!isCurrent()) return null;
    // On Android even a request for a granted permission can pause the activity.
    const isGranted = (await input.hasPermission()) || (await input.requestPermission());
    if (!isGranted) return 'permissionDenied';
    if (!isCurrent()) return null;

    const handleBuffer = createBufferHandler({
      inputGainDb: input.inputGainDb,
      hasOctaveBands: options.hasOctaveBands,
      onReading: (reading) => {
        if (isCurrent()) options.onReading(reading);
      },
    });
    const stream = await input.openStream(handleBuffer);
    if (!isCurrent()) {
      stream.close();
      return null;
    }
    if (stream.sampleRateHz < FULL_BANDWIDTH_SAMPLE_RATE_HZ) {
      stream.close();
      return 'unavailable';
    }
    activeStream = stream;
    return null;
  }

  return {
    hasPermission: input.hasPermission,
    start(options) {
      stop();
      const startGeneration = generation;
      // Starts run one at a time: iOS streams share one audio session, so closing a cancelled
      // stream after its successor has opened would silence the successor.
      const result = lastStart
        .then(() => openInput(options, () => generation === startGeneration))
        .catch((error): MicrophoneFailure => (input.isBusyError(error) ? 'busy' : 'unavailable'));
      lastStart = result;
      return result;
    },
    stop,
  };
}
