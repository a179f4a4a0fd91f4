import { describe, expect, test } from 'vitest';

import { analyzeBuffers, calculateSettledLeqDb, createTone } from '@test/support/pcm-signals';

import { OCTAVE_BANDS_HZ } from './octave-bands';

const TONE_LEVEL_DBFS = -10;
const BANDS = OCTAVE_BANDS_HZ.map((bandHz, bandIndex) => ({
  bandHz,
  bandIndex,
  centerHz: 1000 * 10 ** (0.3 * (bandIndex - 4)),
}));

function measureBandLevelsDb(samples: Float32Array, sampleRateHz: number): number[] {
  const readings = analyzeBuffers([samples], { sampleRateHz, hasOctaveBands: true });
  return BANDS.map(({ bandIndex }) =>
    calculateSettledLeqDb(readings, (reading) => reading.bandLevelsDbfs?.[bandIndex]),
  );
}

function measureToneGainsDb(frequencyHz: number, sampleRateHz: number): number[] {
  const tone = createTone({
    frequencyHz,
    sampleRateHz,
    durationSec: 3,
    levelDbfs: TONE_LEVEL_DBFS,
  });
  return measureBandLevelsDb(tone, sampleRateHz).map((levelDb) => levelDb - TONE_LEVEL_DBFS);
}

/** Twelve equal tones per octave from 16 Hz to 16 kHz, so every ideal band holds `bandLevelDbfs`. */
function createPinkNoise(bandLevelDbfs: number, sampleRateHz: number): Float32Array {
  const levelDbfs = bandLevelDbfs - 10 * Math.log10(12);
  return Array.from({ length: 120 }, (_, index) => 1000 * 10 ** ((index - 71.5) / 40))
    .map((frequencyHz) => createTone({ frequencyHz, sampleRateHz, durationSec: 4, levelDbfs }))
    .reduce((sum, tone) => sum.map((sample, index) => sample + (tone[index] ?? 0)));
}

describe.each([44_100, 48_000, 96_000])('octave bands at %i Hz', (sampleRateHz) => {
  test.each(BANDS)('read a centre tone within 0.2 dB at $bandHz Hz', ({ centerHz, bandIndex }) => {
    const gainDb = measureToneGainsDb(centerHz, sampleRateHz)[bandIndex] ?? NaN;

    expect(Math.abs(gainDb)).toBeLessThanOrEqual(0.2);
  });

  test.each(BANDS)(
    'read a $bandHz Hz tone 17 dB lower in other bands',
    ({ centerHz, bandIndex }) => {
      const gainsDb = measureToneGainsDb(centerHz, sampleRateHz);

      expect(Math.max(...gainsDb.filter((_, index) => index !== bandIndex))).toBeLessThanOrEqual(
        -17,
      );
    },
  );

  test('read a tone on the edge between two bands 3 dB down in both', () => {
    const gainsDb = measureToneGainsDb(1000 * 10 ** 0.15, sampleRateHz);

    expect(gainsDb.slice(4, 6)).toEqual([expect.closeTo(-3, 1), expect.closeTo(-3, 1)]);
  });

  test('read pink noise within 0.5 dB of its ideal levels', () => {
    const levelsDb = measureBandLevelsDb(createPinkNoise(-40, sampleRateHz), sampleRateHz);

    expect(Math.max(...levelsDb.map((levelDb) => Math.abs(levelDb + 40)))).toBeLessThanOrEqual(0.5);
  });

  test.each([9000, 10_000, 11_500, 14_000, 17_000, 20_000, 21_500])(
    'keep a %i Hz tone 50 dB down in every band up to 2 kHz',
    (frequencyHz) => {
      const gainsDb = measureToneGainsDb(frequencyHz, sampleRateHz);

      expect(Math.max(...gainsDb.slice(0, 6))).toBeLessThanOrEqual(-50);
    },
  );
});
