import { getStandard } from '@/domain/exposure/standard';

import { createPeriodTracker, type EventPeriod } from './period-tracker';
import type { Sample } from './sample';
import type { SessionHeader } from './session';
import type { EventDraft } from './session-event';

const BREACH_GAP_SEC = 3;

export type EventRules = Pick<SessionHeader, 'standardId' | 'sustainedAboveDb' | 'sustainedMinSec'>;

/** Derives events from samples, in constant memory. A period is reported when it has ended. */
export function createEventDetector(rules: EventRules) {
  const standard = getStandard(rules.standardId);
  const sustainedLevelDb =
    rules.sustainedAboveDb === 'limit' ? standard.limitDb : standard.actionDb;
  const breaches = createPeriodTracker(BREACH_GAP_SEC);
  const sustainedPeriods = createPeriodTracker(1);
  const overloads = createPeriodTracker(1);
  let highestPeakDb = -Infinity;

  function createPeriodEvents(
    breach: EventPeriod | null,
    sustainedPeriod: EventPeriod | null,
    overload: EventPeriod | null,
  ): EventDraft[] {
    const events: EventDraft[] = [];
    if (breach) {
      events.push({ type: 'breachStart', ...breach });
      events.push({ type: 'breachEnd', startT: breach.endT, levelDb: breach.levelDb });
    }
    if (sustainedPeriod && sustainedPeriod.endT - sustainedPeriod.startT >= rules.sustainedMinSec) {
      events.push({ type: 'sustained', ...sustainedPeriod });
    }
    if (overload) events.push({ type: 'overload', ...overload });
    return events;
  }

  function detectPeak({ t, peak, lcPeak }: Sample): EventDraft[] {
    const isNewMaximum = peak > standard.limitDb && peak > highestPeakDb;
    highestPeakDb = Math.max(highestPeakDb, peak);
    const samplePeakDb = Math.max(peak, lcPeak);
    if (samplePeakDb > standard.peakCeilingDb) {
      return [{ type: 'peak', startT: t, levelDb: samplePeakDb }];
    }
    return isNewMaximum ? [{ type: 'peak', startT: t, levelDb: peak }] : [];
  }

  function addSample(sample: Sample): EventDraft[] {
    const { t, laeq1s } = sample;
    const periodEvents = createPeriodEvents(
      breaches.addSecond(t, laeq1s, laeq1s > standard.limitDb),
      sustainedPeriods.addSecond(t, laeq1s, laeq1s > sustainedLevelDb),
      overloads.addSecond(t, sample.peak, sample.isOverloaded),
    );
    return [...periodEvents, ...detectPeak(sample)];
  }

  function closeOpenEvents(): EventDraft[] {
    return createPeriodEvents(
      breaches.closePeriod(),
      sustainedPeriods.closePeriod(),
      overloads.closePeriod(),
    );
  }

  return { addSample, closeOpenEvents, getBreachCount: breaches.getPeriodCount };
}
