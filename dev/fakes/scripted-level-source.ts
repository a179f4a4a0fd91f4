import type {
  LevelSource,
  LevelSourceOptions,
  MicrophoneFailure,
} from '@/application/ports/level-source';
import { type Reading, READINGS_PER_SECOND } from '@/domain/acoustics/reading';
import { DEFAULT_DEVICE_REFERENCE_DB } from '@/domain/calibration/calibration';

/** Levels in dB SPL as an uncalibrated phone with the default device reference reads them. */
export type ScriptedLevel = {
  levelDb: number;
  lceqDb?: number;
  lcPeakDb?: number;
  isOverloaded?: boolean;
  bandLevelsDb?: number[];
};

export type Segment = ScriptedLevel & { durationSec: number };

export const READING_INTERVAL_MS = 1000 / READINGS_PER_SECOND;

/** Band levels of typical ventilation noise, relative to its A-weighted level. */
const VENTILATION_SPECTRUM_DB = [10, 6, 2, -2, -6, -10, -15, -21];

export function createScriptedReading(level: ScriptedLevel, hasOctaveBands: boolean): Reading {
  const { levelDb, lceqDb = levelDb, lcPeakDb = lceqDb, isOverloaded = false } = level;
  const toDbfs = (levelDbSpl: number) => levelDbSpl - DEFAULT_DEVICE_REFERENCE_DB;
  const getBandLevelsDb = () =>
    level.bandLevelsDb ?? VENTILATION_SPECTRUM_DB.map((relativeDb) => levelDb + relativeDb);
  return {
    aWeightedDbfs: toDbfs(levelDb),
    cWeightedDbfs: toDbfs(lceqDb),
    cPeakDbfs: toDbfs(lcPeakDb),
    isOverloaded,
    bandLevelsDbfs: hasOctaveBands ? getBandLevelsDb().map(toDbfs) : null,
  };
}

export type ScriptedLevelSource = ReturnType<typeof createScriptedLevelSource>;

/** A microphone that emits only what its caller scripts, and only while it is started. */
export function createScriptedLevelSource() {
  let options: LevelSourceOptions | null = null;
  let startFailure: MicrophoneFailure | null = null;

  const levelSource: LevelSource = {
    hasPermission: async () => startFailure !== 'permissionDenied',
    async start(newOptions) {
      options = startFailure === null ? newOptions : null;
      return startFailure;
    },
    stop() {
      options = null;
    },
  };

  function emitLevel(level: ScriptedLevel): void {
    options?.onReading(createScriptedReading(level, options.hasOctaveBands));
  }

  function emitSegment(segment: Segment): void {
    const readingCount = Math.round(segment.durationSec * READINGS_PER_SECOND);
    for (let index = 0; index < readingCount && options !== null; index += 1) emitLevel(segment);
  }

  return {
    ...levelSource,
    isStarted: () => options !== null,
    setStartFailure(failure: MicrophoneFailure | null): void {
      startFailure = failure;
    },
    emitReading: (reading: Reading) => options?.onReading(reading),
    emitLevel,
    emitSegment,
  };
}
