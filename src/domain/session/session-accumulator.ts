import { convertDbToEnergy, convertEnergyToDb, roundDb } from '@/domain/acoustics/decibels';
import { calculateDosePct } from '@/domain/exposure/dose';
import { assessShiftExposure } from '@/domain/exposure/shift-exposure';
import { getStandard, getThresholdDb } from '@/domain/exposure/standard';

import { createEventDetector, type EventRules } from './event-detector';
import type { Sample } from './sample';
import type { SessionHeader, SessionSummary } from './session';
import type { EventDraft } from './session-event';

export type SessionRules = EventRules & Pick<SessionHeader, 'doseThreshold' | 'shiftHours'>;

/**
 * Computes a session's summary and events one sample at a time, in constant time and memory.
 * Live metrics, the saved summary and crash recovery all use it, so they cannot disagree.
 */
export function createSessionAccumulator(rules: SessionRules) {
  const standard = getStandard(rules.standardId);
  const thresholdDb = getThresholdDb(standard, rules.doseThreshold);
  const detector = createEventDetector(rules);
  const totals = {
    durationSec: 0,
    dosePct: 0,
    overloadSec: 0,
    maxDb: -Infinity,
    minDb: Infinity,
    peakDb: -Infinity,
    lcPeakDb: -Infinity,
  };
  let aWeightedEnergy = 0;
  let cWeightedEnergy = 0;
  let bandEnergies: number[] | null = null;

  /** Returns the events that `sample` completes. */
  function addSample(sample: Sample): EventDraft[] {
    const period = { levelDb: sample.laeq1s, durationSec: 1 };
    totals.durationSec += 1;
    totals.dosePct += calculateDosePct([period], standard, thresholdDb);
    totals.overloadSec += sample.isOverloaded ? 1 : 0;
    totals.maxDb = Math.max(totals.maxDb, sample.laeq1s);
    totals.minDb = Math.min(totals.minDb, sample.laeq1s);
    totals.peakDb = Math.max(totals.peakDb, sample.peak);
    totals.lcPeakDb = Math.max(totals.lcPeakDb, sample.lcPeak);
    aWeightedEnergy += convertDbToEnergy(sample.laeq1s);
    cWeightedEnergy += convertDbToEnergy(sample.lceq1s);
    if (sample.bandLevelsDb !== null) {
      bandEnergies = sample.bandLevelsDb.map(
        (levelDb, bandIndex) => (bandEnergies?.[bandIndex] ?? 0) + convertDbToEnergy(levelDb),
      );
    }
    return detector.addSample(sample);
  }

  function getMeanLevelDb(energySum: number): number {
    return roundDb(convertEnergyToDb(energySum / totals.durationSec));
  }

  /** Null before the first sample. */
  function getSummary(): SessionSummary | null {
    if (totals.durationSec === 0) return null;
    return {
      ...totals,
      ...assessShiftExposure(totals, standard, rules.shiftHours),
      leqDb: getMeanLevelDb(aWeightedEnergy),
      lceqDb: getMeanLevelDb(cWeightedEnergy),
      octaveBandLevelsDb: bandEnergies?.map(getMeanLevelDb) ?? null,
      breachCount: detector.getBreachCount(),
    };
  }

  return { addSample, getSummary, closeOpenEvents: detector.closeOpenEvents };
}
