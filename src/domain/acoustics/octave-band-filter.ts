import { prewarpFrequency, transformBilinear } from './biquad';

/** IEC 61260-1 clause 5.2: the base-10 octave ratio. */
export const OCTAVE_RATIO = 10 ** 0.3;

/**
 * Sixth-order Butterworth band-pass, as three sections with the numerator 1 − z⁻². The third-order
 * prototype's real pole gives the centre section. Its complex pair gives two sections of equal Q,
 * tuned a factor `detuning` below and above the centre.
 */
function designBandPass(centerHz: number, sampleRateHz: number) {
  const lowerEdge = prewarpFrequency(centerHz / Math.sqrt(OCTAVE_RATIO), sampleRateHz);
  const upperEdge = prewarpFrequency(centerHz * Math.sqrt(OCTAVE_RATIO), sampleRateHz);
  const center = Math.sqrt(lowerEdge * upperEdge);
  const bandwidth = upperEdge - lowerEdge;

  const relativeBandwidth = bandwidth / center;
  const sum = relativeBandwidth ** 2 + 4;
  const root = Math.sqrt(sum ** 2 - 4 * relativeBandwidth ** 2);
  const quality = Math.sqrt((sum + root) / 2) / relativeBandwidth;
  const halfProduct = (quality * relativeBandwidth) / 2;
  const detuning = halfProduct + Math.sqrt(halfProduct ** 2 - 1);
  const designSection = (frequency: number) =>
    transformBilinear(frequency / quality, frequency ** 2);

  const lower = designSection(center / detuning);
  const middle = transformBilinear(bandwidth, center ** 2);
  const upper = designSection(center * detuning);
  const energyGain = (bandwidth ** 3 / (lower.a0 * middle.a0 * upper.a0)) ** 2;
  return { lower, middle, upper, energyGain };
}

/**
 * Returns a function that gives the mean energy of consecutive blocks within one octave band.
 * The transposed direct form II sections share one loop, as in `createWeightingFilter`.
 */
export function createOctaveBandFilter(
  centerHz: number,
  sampleRateHz: number,
): (block: Float32Array) => number {
  const sections = designBandPass(centerHz, sampleRateHz);
  let state = { lower1: 0, lower2: 0, middle1: 0, middle2: 0, upper1: 0, upper2: 0 };

  return (block) => {
    const { a1: lowerA1, a2: lowerA2 } = sections.lower;
    const { a1: middleA1, a2: middleA2 } = sections.middle;
    const { a1: upperA1, a2: upperA2 } = sections.upper;
    let { lower1, lower2, middle1, middle2, upper1, upper2 } = state;
    let energySum = 0;
    const sampleCount = block.length;

    for (let index = 0; index < sampleCount; index += 1) {
      // `index` is in range, and a check for undefined would run for every sample.
      const sample = block[index] as number;

      const lower = sample - lower1;
      lower1 = lower2 + lowerA1 * lower;
      lower2 = sample + lowerA2 * lower;

      const middle = lower - middle1;
      middle1 = middle2 + middleA1 * middle;
      middle2 = lower + middleA2 * middle;

      const upper = middle - upper1;
      upper1 = upper2 + upperA1 * upper;
      upper2 = middle + upperA2 * upper;

      energySum += upper * upper;
    }

    state = { lower1, lower2, middle1, middle2, upper1, upper2 };
    return (energySum * sections.energyGain) / sampleCount;
  };
}
