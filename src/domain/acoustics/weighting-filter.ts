import { designWeighting } from './weighting-coefficients';

/** Energies are squared amplitudes, with PCM samples in [-1, 1]. */
type WeightedBlock = {
  aMeanEnergy: number;
  cMeanEnergy: number;
  cPeakEnergy: number;
  /** The largest unweighted sample magnitude. */
  rawPeak: number;
};

/**
 * Returns a function that applies A and C weighting to consecutive blocks.
 *
 * The three transposed direct form II biquads share one loop and keep their state in local
 * variables, because Hermes interprets bytecode: a pass or a call per biquad doubles the cost
 * (`npm run bench`).
 */
export function createWeightingFilter(
  sampleRateHz: number,
): (block: Float32Array) => WeightedBlock {
  const { cHighPass, lowPass, aHighPass, cEnergyGain, aEnergyGain } = designWeighting(sampleRateHz);
  let state = { high1: 0, high2: 0, low1: 0, low2: 0, extra1: 0, extra2: 0 };

  return (block) => {
    const { a1: highA1, a2: highA2 } = cHighPass;
    const { a1: lowA1, a2: lowA2, b1: lowB1 } = lowPass;
    const { a1: extraA1, a2: extraA2 } = aHighPass;
    let { high1, high2, low1, low2, extra1, extra2 } = state;
    let aEnergySum = 0;
    let cEnergySum = 0;
    let cPeakEnergy = 0;
    let rawPeakEnergy = 0;
    const sampleCount = block.length;

    for (let index = 0; index < sampleCount; index += 1) {
      // `index` is in range, and a check for undefined would run for every sample.
      const sample = block[index] as number;

      const high = sample + high1;
      high1 = high2 - sample - sample - highA1 * high;
      high2 = sample - highA2 * high;

      const cSample = high + low1;
      low1 = lowB1 * high - lowA1 * cSample - low2;
      low2 = lowA2 * cSample;

      const aSample = cSample + extra1;
      extra1 = extra2 - cSample - cSample - extraA1 * aSample;
      extra2 = cSample - extraA2 * aSample;

      const rawEnergy = sample * sample;
      const cEnergy = cSample * cSample;
      aEnergySum += aSample * aSample;
      cEnergySum += cEnergy;
      if (cEnergy > cPeakEnergy) cPeakEnergy = cEnergy;
      if (rawEnergy > rawPeakEnergy) rawPeakEnergy = rawEnergy;
    }

    state = { high1, high2, low1, low2, extra1, extra2 };
    return {
      aMeanEnergy: (aEnergySum * aEnergyGain) / sampleCount,
      cMeanEnergy: (cEnergySum * cEnergyGain) / sampleCount,
      cPeakEnergy: cPeakEnergy * cEnergyGain,
      rawPeak: Math.sqrt(rawPeakEnergy),
    };
  };
}
