import { designWeighting } from './weighting-coefficients';

/** Energies are squared amplitudes, with PCM samples in [-1, 1]. */
export type WeightedBlock = {
  aMeanEnergy: number;
  cMeanEnergy: number;
  cPeakEnergy: number;
  /** The largest unweighted sample magnitude. */
  rawPeak: number;
};

/**
 * Returns a function that applies A and C weighting to consecutive blocks.
 *
 * The three direct form II biquads share one loop and keep their state in local variables, because
 * Hermes interprets bytecode: a pass or a call per biquad doubles the cost (`npm run bench`).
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
      const sample = block[index] as number;

      const high = sample - highA1 * high1 - highA2 * high2;
      const low = high - high1 - high1 + high2 - lowA1 * low1 - lowA2 * low2;
      const cSample = low + lowB1 * low1;
      const extra = cSample - extraA1 * extra1 - extraA2 * extra2;
      const aSample = extra - extra1 - extra1 + extra2;
      high2 = high1;
      high1 = high;
      low2 = low1;
      low1 = low;
      extra2 = extra1;
      extra1 = extra;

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
