export const READINGS_PER_SECOND = 10;

/** Levels of 100 ms of audio. dBFS is 20·log10(amplitude), with PCM samples in [-1, 1]. */
export type Reading = {
  aWeightedDbfs: number;
  cWeightedDbfs: number;
  cPeakDbfs: number;
  /** True when a raw PCM sample had a magnitude of 0.98 or more. */
  isOverloaded: boolean;
  /** Unweighted level per entry of OCTAVE_BANDS_HZ; null when band analysis is off. */
  bandLevelsDbfs: number[] | null;
};
