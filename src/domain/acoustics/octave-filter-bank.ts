import { createDecimator } from './decimator';
import { createOctaveBandFilter, OCTAVE_RATIO } from './octave-band-filter';
import { OCTAVE_BANDS_HZ } from './octave-bands';

/** IEC 61260-1 clause 5.4: the exact centre of the nominal 8 kHz band. */
const HIGHEST_CENTER_HZ = 1000 * OCTAVE_RATIO ** 3;

/**
 * Returns a function that gives the mean energy of consecutive blocks per entry of OCTAVE_BANDS_HZ.
 * Each band runs at half the sample rate of the band above, so all eight cost twice the highest.
 */
export function createOctaveFilterBank(
  sampleRateHz: number,
  blockLength: number,
): (block: Float32Array) => number[] {
  const stages = OCTAVE_BANDS_HZ.map((_, depth) => ({
    measureBand: createOctaveBandFilter(
      HIGHEST_CENTER_HZ / OCTAVE_RATIO ** depth,
      sampleRateHz / 2 ** depth,
    ),
    decimate: createDecimator(Math.ceil(blockLength / 2 ** depth)),
  }));

  return (block) => {
    const bandEnergies: number[] = [];
    let stageBlock = block;
    for (const { measureBand, decimate } of stages) {
      bandEnergies.unshift(measureBand(stageBlock));
      stageBlock = decimate(stageBlock);
    }
    return bandEnergies;
  };
}
