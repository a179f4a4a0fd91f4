import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Reading, READINGS_PER_SECOND } from '@/domain/acoustics/reading';
import { getStandard } from '@/domain/exposure/standard';
import { createSample, getCorrectionDb } from '@/domain/session/create-sample';
import { createDisplayLevelFilter, type DisplayLevel } from '@/domain/session/display-level';
import type { Sample } from '@/domain/session/sample';
import type { SessionHeader, SessionSummary } from '@/domain/session/session';
import { createSessionAccumulator, type SessionRules } from '@/domain/session/session-accumulator';
import type { EventDraft } from '@/domain/session/session-event';

export const RECENT_SAMPLE_COUNT = 60;

export type LiveState = {
  /** Changes every 300 ms. */
  level: DisplayLevel | null;
  /** These change once per second. */
  recentSamples: Sample[];
  summary: SessionSummary | null;
};

export type LiveStore = StoreApi<LiveState>;

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({ level: null, recentSamples: [], summary: null }));
}

export type MeasurementRules = SessionRules &
  Pick<SessionHeader, 'deviceReferenceDb' | 'calibrationOffsetDb'>;

/** Turns readings into samples, and publishes the live figures to `liveStore`, which it resets. */
export function createMeasurement(
  rules: MeasurementRules,
  liveStore: LiveStore,
  onSample?: (sample: Sample, events: EventDraft[]) => void,
) {
  const correctionDb = getCorrectionDb(rules);
  const displayFilter = createDisplayLevelFilter(getStandard(rules.standardId), correctionDb);
  const accumulator = createSessionAccumulator(rules);
  let readings: Reading[] = [];
  let durationSec = 0;
  liveStore.setState(liveStore.getInitialState());

  function addReading(reading: Reading): void {
    const level = displayFilter.addReading(reading);
    if (level) liveStore.setState({ level });

    readings.push(reading);
    if (readings.length < READINGS_PER_SECOND) return;

    const sample = createSample(durationSec, readings, correctionDb);
    const events = accumulator.addSample(sample);
    readings = [];
    durationSec += 1;
    liveStore.setState(({ recentSamples }) => ({
      recentSamples: [...recentSamples, sample].slice(-RECENT_SAMPLE_COUNT),
      summary: accumulator.getSummary(),
    }));
    onSample?.(sample, events);
  }

  return {
    addReading,
    getDurationSec: () => durationSec,
    getSummary: accumulator.getSummary,
    closeOpenEvents: accumulator.closeOpenEvents,
  };
}
