/** Nominal octave band centre frequencies (IEC 61260-1), in the order of every band level array. */
export const OCTAVE_BANDS_HZ = [63, 125, 250, 500, 1000, 2000, 4000, 8000] as const;
export type OctaveBandHz = (typeof OCTAVE_BANDS_HZ)[number];

/** Android CDD 5.4.2 specifies a phone microphone's response from 100 Hz to 4 kHz only. */
export function isLessCertainBand(bandHz: OctaveBandHz): boolean {
  return bandHz < 100 || bandHz > 4000;
}

export function getBandLevelDb(bandLevelsDb: readonly number[], bandHz: OctaveBandHz): number {
  const levelDb = bandLevelsDb[OCTAVE_BANDS_HZ.indexOf(bandHz)];
  if (levelDb === undefined) {
    throw new RangeError(
      `bandLevelsDb must hold ${OCTAVE_BANDS_HZ.length} levels, received ${bandLevelsDb.length}`,
    );
  }
  return levelDb;
}
