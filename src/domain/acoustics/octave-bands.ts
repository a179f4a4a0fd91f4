/** Nominal octave band centre frequencies (IEC 61260-1), in the order of every band level array. */
export const OCTAVE_BANDS_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000] as const;
export type OctaveBandHz = (typeof OCTAVE_BANDS_HZ)[number];
