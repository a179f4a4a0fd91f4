import type { ScriptedLevel } from './scripted-level-source';

/** The level of a scripted noise source at `timeSec` after its start. */
export type Scenario = (timeSec: number) => ScriptedLevel;

/** A repeatable fluctuation within ±`amplitudeDb`, from sines whose periods do not align. */
function getFluctuationDb(timeSec: number, amplitudeDb: number): number {
  return (
    (amplitudeDb *
      (Math.sin(timeSec * 0.37) + Math.sin(timeSec * 1.13) + Math.sin(timeSec * 2.71))) /
    3
  );
}

function createLevel(levelDb: number): ScriptedLevel {
  return { levelDb, lceqDb: levelDb + 4, lcPeakDb: levelDb + 15 };
}

export const SCENARIOS = {
  office: (timeSec) => createLevel(44 + getFluctuationDb(timeSec, 2)),
  compressorRoom: (timeSec) =>
    createLevel((timeSec % 40 < 24 ? 88.5 : 80) + getFluctuationDb(timeSec, 2.5)),
  enclosedCompressor: (timeSec) =>
    createLevel((timeSec % 40 < 24 ? 81.5 : 76) + getFluctuationDb(timeSec, 2)),
  grinder: (timeSec) => createLevel((timeSec % 90 > 20 ? 98 : 76) + getFluctuationDb(timeSec, 3)),
  hammering: (timeSec) =>
    timeSec % 25 >= 24
      ? { levelDb: 101, lcPeakDb: 116, isOverloaded: true }
      : createLevel(68 + getFluctuationDb(timeSec, 3)),
} satisfies Record<string, Scenario>;
