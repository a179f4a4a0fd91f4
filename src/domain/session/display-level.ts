import { calculateLeqDb, roundDb } from '@/domain/acoustics/decibels';
import type { Reading } from '@/domain/acoustics/reading';
import type { Standard } from '@/domain/exposure/standard';
import { classifyLevel, type Verdict, VERDICTS } from '@/domain/exposure/verdict';

/** One update per 300 ms: digits that change faster cannot be read. */
const READINGS_PER_UPDATE = 3;
/** A warning outlasts its cause by 1.5 s, so that it cannot flicker at a threshold. */
const HELD_UPDATE_COUNT = 5;

export type DisplayLevel = { levelDb: number; levelClass: Verdict; isOverloaded: boolean };

/** Smooths readings for the live readout. Stored results do not depend on it. */
export function createDisplayLevelFilter(standard: Standard, correctionDb: number) {
  let readings: Reading[] = [];
  let heldLevels: DisplayLevel[] = [];

  /** Returns null between updates. */
  function addReading(reading: Reading): DisplayLevel | null {
    readings.push(reading);
    if (readings.length < READINGS_PER_UPDATE) return null;

    const levelDbfs = calculateLeqDb(readings.map((item) => item.aWeightedDbfs));
    const levelDb = roundDb(levelDbfs + correctionDb);
    const isOverloaded = readings.some((item) => item.isOverloaded);
    const levelClass = classifyLevel(levelDb, standard);
    readings = [];
    heldLevels = [...heldLevels, { levelDb, levelClass, isOverloaded }].slice(-HELD_UPDATE_COUNT);

    const heldClasses = VERDICTS.filter((verdict) =>
      heldLevels.some((level) => level.levelClass === verdict),
    );
    return {
      levelDb,
      levelClass: heldClasses.at(-1) ?? levelClass,
      isOverloaded: heldLevels.some((level) => level.isOverloaded),
    };
  }

  return { addReading };
}
