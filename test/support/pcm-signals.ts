import { calculateLeqDb } from '@/domain/acoustics/decibels';
import { createPcmAnalyzer, type PcmAnalyzerOptions } from '@/domain/acoustics/pcm-analyzer';
import type { Reading } from '@/domain/acoustics/reading';

type ToneOptions = {
  frequencyHz: number;
  sampleRateHz: number;
  durationSec: number;
  /** RMS level. */
  levelDbfs: number;
};

export function createTone({ frequencyHz, sampleRateHz, durationSec, levelDbfs }: ToneOptions) {
  const amplitude = Math.SQRT2 * 10 ** (levelDbfs / 20);
  return Float32Array.from(
    { length: Math.round(sampleRateHz * durationSec) },
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

export function analyzeBuffers(
  buffers: Float32Array[],
  options: Partial<PcmAnalyzerOptions> = {},
): Reading[] {
  const readings: Reading[] = [];
  const analyzer = createPcmAnalyzer({
    sampleRateHz: 48_000,
    inputGainDb: 0,
    hasOctaveBands: false,
    onReading: (reading) => readings.push(reading),
    ...options,
  });
  buffers.forEach(analyzer.process);
  return readings;
}

/** Leq of one level of the readings, without the first second, in which the filters settle. */
export function calculateSettledLeqDb(
  readings: Reading[],
  selectLevel: (reading: Reading) => number | undefined,
): number {
  return calculateLeqDb(readings.slice(10).map((reading) => selectLevel(reading) ?? NaN));
}

/** Cuts `samples` into buffers whose lengths cycle through `bufferLengths`. */
export function splitSamples(samples: Float32Array, bufferLengths: number[]): Float32Array[] {
  const buffers: Float32Array[] = [];
  for (let offset = 0; offset < samples.length;) {
    const length = bufferLengths[buffers.length % bufferLengths.length] ?? samples.length;
    buffers.push(samples.slice(offset, offset + length));
    offset += length;
  }
  return buffers;
}
