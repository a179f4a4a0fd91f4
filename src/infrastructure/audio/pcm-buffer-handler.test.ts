import { describe, expect, test } from 'vitest';

import type { Reading } from '@/domain/acoustics/reading';
import { createTone, splitSamples } from '@test/support/pcm-signals';

import { createBufferHandler, type PcmBuffer } from './pcm-buffer-handler';

/** The A weighting at 100 Hz is -19.14 dB, and depends on the right sample rate. */
function createToneBuffer(durationSec: number, sampleRateHz = 48_000): PcmBuffer {
  const samples = createTone({ frequencyHz: 100, sampleRateHz, durationSec, levelDbfs: -10 });
  return { samples, sampleRateHz };
}

function splitBuffer({ samples, sampleRateHz }: PcmBuffer, lengths: number[]): PcmBuffer[] {
  return splitSamples(samples, lengths).map((part) => ({ samples: part, sampleRateHz }));
}

function handleBuffers(buffers: PcmBuffer[]): Reading[] {
  const readings: Reading[] = [];
  const onReading = (reading: Reading) => readings.push(reading);
  buffers.forEach(createBufferHandler({ inputGainDb: 10, hasOctaveBands: false, onReading }));
  return readings;
}

describe('createBufferHandler', () => {
  test.each([44_100, 48_000])('measures uneven buffers at %i Hz', (sampleRateHz) => {
    const buffers = splitBuffer(createToneBuffer(1.3, sampleRateHz), [1, 4801, 0, 941, 19_200]);

    const readings = handleBuffers(buffers);

    expect(readings).toHaveLength(10);
    expect(readings[9]?.aWeightedDbfs).toBeCloseTo(-19.14, 1);
  });

  test('discards a transient in the first 300 ms', () => {
    const buffer = createToneBuffer(0.4);
    buffer.samples[14_399] = 1;

    expect(handleBuffers([buffer])).toMatchObject([{ isOverloaded: false }]);
  });

  test('gives no readings for all-zero buffers', () => {
    const zeroBuffer = { samples: new Float32Array(4800), sampleRateHz: 48_000 };

    expect(handleBuffers([createToneBuffer(0.4), zeroBuffer, zeroBuffer])).toHaveLength(1);
  });

  test('measures zero-padded buffers like the same signal without padding', () => {
    const buffers = splitBuffer(createToneBuffer(1.3), [3000]);
    const paddedBuffers = buffers.map(({ samples, sampleRateHz }) => ({
      samples: Float32Array.of(...samples, ...new Float32Array(1800)),
      sampleRateHz,
    }));

    expect(handleBuffers(paddedBuffers)).toEqual(handleBuffers(buffers));
  });

  test('keeps a short run of zeros at the end of a buffer', () => {
    const buffer = createToneBuffer(0.4);
    buffer.samples.fill(0, -10);

    expect(handleBuffers([buffer])).toHaveLength(1);
  });

  test('redesigns the filters when the sample rate changes', () => {
    const readings = handleBuffers([createToneBuffer(0.5), createToneBuffer(0.5, 44_100)]);

    expect(readings).toHaveLength(4);
    expect(readings[3]?.aWeightedDbfs).toBeCloseTo(-19.14, 1);
  });

  test('gives no readings for a narrowband input', () => {
    expect(handleBuffers([createToneBuffer(1, 16_000)])).toEqual([]);
  });
});
