import { convertEnergyToDb } from './decibels';
import { createOctaveFilterBank } from './octave-filter-bank';
import { type Reading, READINGS_PER_SECOND } from './reading';
import { createWeightingFilter } from './weighting-filter';

export type PcmAnalyzerOptions = {
  sampleRateHz: number;
  /** Added to every level, so that 94 dB SPL reads 0 dBFS. */
  inputGainDb: number;
  hasOctaveBands: boolean;
  onReading: (reading: Reading) => void;
};

export type PcmAnalyzer = {
  /** Takes mono samples in [-1, 1], in buffers of any length. */
  process: (samples: Float32Array) => void;
};

/** The lowest rate that carries the weighting curves to 16 kHz, and the whole 8 kHz band. */
export const FULL_BANDWIDTH_SAMPLE_RATE_HZ = 44_100;
const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 384_000;

const OVERLOAD_MAGNITUDE = 0.98;

/** Nominally 0 dB SPL. Digital silence reads this level instead of -Infinity. */
const MIN_LEVEL_DBFS = -94;

function assertValidOptions({ sampleRateHz, inputGainDb, hasOctaveBands }: PcmAnalyzerOptions) {
  const minRateHz = hasOctaveBands ? FULL_BANDWIDTH_SAMPLE_RATE_HZ : MIN_SAMPLE_RATE_HZ;
  if (!(sampleRateHz >= minRateHz && sampleRateHz <= MAX_SAMPLE_RATE_HZ)) {
    const analysis = hasOctaveBands ? 'octave bands' : 'frequency weighting';
    throw new RangeError(
      `sampleRateHz must be within [${minRateHz}, ${MAX_SAMPLE_RATE_HZ}] for ${analysis}, received ${sampleRateHz}`,
    );
  }
  if (!Number.isFinite(inputGainDb)) {
    throw new RangeError(`inputGainDb must be finite, received ${inputGainDb}`);
  }
}

/**
 * Emits one reading per 100 ms of samples. The filters only see whole 100 ms blocks, so results do
 * not depend on buffer lengths. A block with a non-finite sample gives no reading.
 */
export function createPcmAnalyzer(options: PcmAnalyzerOptions): PcmAnalyzer {
  assertValidOptions(options);
  const { sampleRateHz, inputGainDb, hasOctaveBands, onReading } = options;
  const block = new Float32Array(Math.round(sampleRateHz / READINGS_PER_SECOND));
  let filledCount = 0;

  const createFilters = () => ({
    applyWeighting: createWeightingFilter(sampleRateHz),
    measureBands: hasOctaveBands ? createOctaveFilterBank(sampleRateHz, block.length) : null,
  });
  let filters = createFilters();

  const convertToDbfs = (energy: number) =>
    Math.max(MIN_LEVEL_DBFS, convertEnergyToDb(energy) + inputGainDb);

  function analyzeBlock() {
    const { aMeanEnergy, cMeanEnergy, cPeakEnergy, rawPeak } = filters.applyWeighting(block);
    const bandEnergies = filters.measureBands?.(block);
    const isValid = Number.isFinite(aMeanEnergy);
    // A recursive filter holds NaN forever, and in digital silence it decays into slow denormals.
    if (!isValid || rawPeak === 0) filters = createFilters();
    if (!isValid) return;

    onReading({
      aWeightedDbfs: convertToDbfs(aMeanEnergy),
      cWeightedDbfs: convertToDbfs(cMeanEnergy),
      cPeakDbfs: convertToDbfs(cPeakEnergy),
      isOverloaded: rawPeak >= OVERLOAD_MAGNITUDE,
      bandLevelsDbfs: bandEnergies?.map(convertToDbfs) ?? null,
    });
  }

  return {
    process(samples) {
      let offset = 0;
      while (offset < samples.length) {
        const chunk = samples.subarray(offset, offset + block.length - filledCount);
        block.set(chunk, filledCount);
        offset += chunk.length;
        filledCount = (filledCount + chunk.length) % block.length;
        if (filledCount === 0) analyzeBlock();
      }
    },
  };
}
