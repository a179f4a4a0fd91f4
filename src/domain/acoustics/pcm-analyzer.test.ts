import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { analyzeBuffers, createTone, splitSamples } from '@test/support/pcm-signals';

function createReferenceTone(durationSec: number, sampleRateHz = 48_000) {
  return createTone({ frequencyHz: 1000, sampleRateHz, durationSec, levelDbfs: -20 });
}

describe('createPcmAnalyzer', () => {
  test.each([44_100, 48_000])('emits one reading per complete 100 ms at %i Hz', (sampleRateHz) => {
    expect(
      analyzeBuffers([createReferenceTone(1.09, sampleRateHz)], { sampleRateHz }),
    ).toHaveLength(10);
  });

  test('adds the input gain to every level', () => {
    const readings = analyzeBuffers([createReferenceTone(1)], {
      inputGainDb: 23.3,
      hasOctaveBands: true,
    });

    expect(readings[9]).toMatchObject({
      aWeightedDbfs: expect.closeTo(3.3, 1),
      cWeightedDbfs: expect.closeTo(3.3, 1),
      cPeakDbfs: expect.closeTo(6.3, 1),
    });
    expect(readings[9]?.bandLevelsDbfs?.[4]).toBeCloseTo(3.3, 1);
  });

  test('reports no band levels when bands are off', () => {
    expect(analyzeBuffers([createReferenceTone(0.1)])[0]?.bandLevelsDbfs).toBeNull();
  });

  test.each([
    [0.98, true],
    [-0.98, true],
    [0.979, false],
  ])('flags only the reading with a sample of %d as overloaded: %s', (sample, isOverloaded) => {
    const samples = createReferenceTone(0.3);
    samples[5000] = sample;

    const flags = analyzeBuffers([samples]).map((reading) => reading.isOverloaded);

    expect(flags).toEqual([false, isOverloaded, false]);
  });

  test('gives identical readings for any split into buffers', () => {
    const options = { sampleRateHz: 44_100, hasOctaveBands: true };
    const sweep = Float32Array.from({ length: 44_100 }, (_, index) =>
      Math.sin(index ** 2 / 30_000),
    );
    const expectedReadings = analyzeBuffers([sweep], options);

    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 12_000 }), { minLength: 1 }), (lengths) => {
        expect(analyzeBuffers(splitSamples(sweep, lengths), options)).toEqual(expectedReadings);
      }),
    );
  });

  test('reads digital silence after a sound as the floor of -94 dBFS', () => {
    const readings = analyzeBuffers([createReferenceTone(0.1), new Float32Array(9600)], {
      hasOctaveBands: true,
    });

    expect(readings[2]).toEqual({
      aWeightedDbfs: -94,
      cWeightedDbfs: -94,
      cPeakDbfs: -94,
      isOverloaded: false,
      bandLevelsDbfs: Array(8).fill(-94),
    });
  });

  test('ignores a DC offset', () => {
    const readings = analyzeBuffers([createReferenceTone(1).map((sample) => sample + 0.5)]);

    expect(readings[9]?.cWeightedDbfs).toBeCloseTo(-20, 2);
  });

  test.each([NaN, Infinity, -Infinity])('skips only the 100 ms that hold %d', (sample) => {
    const samples = createReferenceTone(0.3);
    samples[9599] = sample;

    const readings = analyzeBuffers([samples], { hasOctaveBands: true });

    expect(readings).toHaveLength(2);
    expect(readings[1]?.aWeightedDbfs).toBeCloseTo(-20, 1);
    expect(readings[1]?.bandLevelsDbfs?.[4]).toBeCloseTo(-20, 0);
  });

  test.each([
    [{ sampleRateHz: 4000 }, '[8000, 384000] for frequency weighting, received 4000'],
    [{ sampleRateHz: NaN }, 'received NaN'],
    [{ sampleRateHz: 16_000, hasOctaveBands: true }, '[44100, 384000] for octave bands'],
    [{ inputGainDb: NaN }, 'inputGainDb must be finite'],
  ])('rejects %o', (options, message) => {
    expect(() => analyzeBuffers([], options)).toThrow(message);
  });
});
