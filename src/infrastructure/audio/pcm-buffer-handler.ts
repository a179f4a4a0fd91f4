import {
  createPcmAnalyzer,
  FULL_BANDWIDTH_SAMPLE_RATE_HZ,
  type PcmAnalyzer,
  type PcmAnalyzerOptions,
} from '@/domain/acoustics/pcm-analyzer';

export type PcmBuffer = { samples: Float32Array; sampleRateHz: number };

const SETTLING_DURATION_SEC = 0.3;

/** A quiet 16-bit signal holds short runs of zeros, but a live microphone never this many. */
const MIN_PADDING_LENGTH = 64;

/** Android pads a short read with zeros, and sends only zeros while a call mutes the input. */
function trimZeroPadding(samples: Float32Array): Float32Array {
  let signalLength = samples.length;
  while (signalLength > 0 && samples[signalLength - 1] === 0) signalLength -= 1;
  const isPadded = samples.length - signalLength >= MIN_PADDING_LENGTH;
  return isPadded ? samples.subarray(0, signalLength) : samples;
}

/**
 * Returns a function that turns one microphone stream's buffers into readings. It discards zero
 * padding and the first 300 ms, and restarts when the sample rate changes. A narrowband input would
 * miss high-pitched noise and read too low, so it gives no readings.
 */
export function createBufferHandler(
  options: Omit<PcmAnalyzerOptions, 'sampleRateHz'>,
): (buffer: PcmBuffer) => void {
  let input: { sampleRateHz: number; analyzer: PcmAnalyzer; settlingCount: number } | undefined;

  return ({ samples, sampleRateHz }) => {
    if (sampleRateHz < FULL_BANDWIDTH_SAMPLE_RATE_HZ) return;
    if (input?.sampleRateHz !== sampleRateHz) {
      input = {
        sampleRateHz,
        analyzer: createPcmAnalyzer({ ...options, sampleRateHz }),
        settlingCount: Math.round(SETTLING_DURATION_SEC * sampleRateHz),
      };
    }
    const signal = trimZeroPadding(samples);
    const discardCount = Math.min(input.settlingCount, signal.length);
    input.settlingCount -= discardCount;
    input.analyzer.process(signal.subarray(discardCount));
  };
}
