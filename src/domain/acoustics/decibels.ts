export function convertDbToEnergy(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertEnergyToDb(energy: number): number {
  return 10 * Math.log10(energy);
}

/** Energy mean: 10·log10(mean of 10^(L/10)). */
export function calculateLeqDb(levelsDb: readonly number[]): number {
  const energySum = levelsDb.reduce((sum, levelDb) => sum + convertDbToEnergy(levelDb), 0);
  return convertEnergyToDb(energySum / levelsDb.length);
}

/** Keeps floating-point error from rounding a level of exactly 84.95 dB down, under a bound. */
const TIE_TOLERANCE_DB = 1e-9;

/** Rounds to 0.1 dB, the resolution of every stored and compared level. Never returns -0. */
export function roundDb(levelDb: number): number {
  return Math.round((levelDb + TIE_TOLERANCE_DB) * 10) / 10 + 0;
}
