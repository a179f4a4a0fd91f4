import {
  type BiquadPoles,
  calculateSquaredMagnitude,
  prewarpFrequency,
  transformBilinear,
} from './biquad';

/** C is `cHighPass` followed by `lowPass`. A is C followed by `aHighPass`. */
type WeightingCoefficients = {
  /** Each high-pass section has the numerator (1 − z⁻¹)². */
  cHighPass: BiquadPoles;
  aHighPass: BiquadPoles;
  /** The numerator is 1 + b1·z⁻¹. */
  lowPass: BiquadPoles & { b1: number };
  /** Factors on the squared outputs that give 0 dB at 1 kHz. */
  cEnergyGain: number;
  aEnergyGain: number;
};

/** IEC 61672-1 Annex E pole frequencies. */
const F1_HZ = 20.598997;
const F2_HZ = 107.65265;
const F3_HZ = 737.86223;
const F4_HZ = 12194.217;
const REFERENCE_HZ = 1000;

/** Where the low-pass equals the analog curve, as a fraction of the sample rate. */
const MATCH_FREQUENCY_RATIO = 0.32;

function designHighPass(firstHz: number, secondHz: number, sampleRateHz: number): BiquadPoles {
  const first = prewarpFrequency(firstHz, sampleRateHz);
  const second = prewarpFrequency(secondHz, sampleRateHz);
  return transformBilinear(first + second, first * second);
}

/**
 * A bilinear transform of the f4 double pole is 6 dB low at 16 kHz. Instead the poles are
 * matched-z, and one zero is solved for the analog magnitude at the match frequency.
 */
function designLowPass(sampleRateHz: number): WeightingCoefficients['lowPass'] {
  const pole = Math.exp((-2 * Math.PI * F4_HZ) / sampleRateHz);
  const a1 = -2 * pole;
  const a2 = pole * pole;

  const angle = 2 * Math.PI * MATCH_FREQUENCY_RATIO;
  const analogGain = (1 + ((MATCH_FREQUENCY_RATIO * sampleRateHz) / F4_HZ) ** 2) ** -2;
  const poleGain = calculateSquaredMagnitude(a1, a2, 0) / calculateSquaredMagnitude(a1, a2, angle);
  // Relative to 0 Hz, the zero's energy gain is 1 − (1 − n²)·sin²(angle / 2), where
  // n = (1 − b1) / (1 + b1) is its amplitude gain at the Nyquist frequency.
  const nyquistGain = Math.sqrt(1 - (1 - analogGain / poleGain) / Math.sin(angle / 2) ** 2);
  return { a1, a2, b1: (1 - nyquistGain) / (1 + nyquistGain) };
}

/**
 * Within 0.2 dB of IEC 61672-1 from 20 Hz to the lower of 16 kHz and 0.36 × `sampleRateHz`.
 * At a sample rate of 8 kHz the error grows to 0.35 dB.
 */
export function designWeighting(sampleRateHz: number): WeightingCoefficients {
  const cHighPass = designHighPass(F1_HZ, F1_HZ, sampleRateHz);
  const aHighPass = designHighPass(F2_HZ, F3_HZ, sampleRateHz);
  const lowPass = designLowPass(sampleRateHz);

  const angle = (2 * Math.PI * REFERENCE_HZ) / sampleRateHz;
  const calculateLoss = (b1: number, b2: number, { a1, a2 }: BiquadPoles) =>
    calculateSquaredMagnitude(a1, a2, angle) / calculateSquaredMagnitude(b1, b2, angle);
  const cEnergyGain = calculateLoss(-2, 1, cHighPass) * calculateLoss(lowPass.b1, 0, lowPass);
  const aEnergyGain = cEnergyGain * calculateLoss(-2, 1, aHighPass);
  return { cHighPass, aHighPass, lowPass, cEnergyGain, aEnergyGain };
}
