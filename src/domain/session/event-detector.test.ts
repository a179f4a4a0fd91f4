import { expect, test } from 'vitest';

import { createEventDetector, type EventRules } from './event-detector';
import { type Sample } from './sample';
import { type EventType } from './session-event';

/** `seconds` holds one LAeq per second, or the sample properties that differ from 70 dB. */
function detectEvents(
  type: EventType,
  seconds: (number | Partial<Sample>)[],
  rules: Partial<EventRules> = {},
) {
  const detector = createEventDetector({
    standardId: 'osha',
    sustainedAboveDb: 'action',
    sustainedMinSec: 3,
    ...rules,
  });
  const samples = seconds.map((second, t): Sample => {
    const [levelDb, overrides] = typeof second === 'number' ? [second, {}] : [70, second];
    return {
      t,
      laeq1s: levelDb,
      peak: levelDb,
      lcPeak: levelDb,
      lceq1s: levelDb,
      isOverloaded: false,
      bandLevelsDb: null,
      ...overrides,
    };
  });
  const events = [...samples.flatMap(detector.addSample), ...detector.closeOpenEvents()];
  return events.filter((event) => event.type === type);
}

test('a breach spans a 2 s gap and carries its highest level', () => {
  expect(detectEvents('breachStart', [70, 91, 70, 70, 97, 92, 70, 70, 70])).toMatchObject([
    { startT: 1, endT: 6, levelDb: 97 },
  ]);
});

test('a breach ends at the second after its last one above the limit', () => {
  expect(detectEvents('breachEnd', [91, 95, 70, 70, 70, 70])).toMatchObject([
    { startT: 2, levelDb: 95 },
  ]);
});

test('a breach that is open at the stop is closed', () => {
  expect(detectEvents('breachEnd', [70, 91, 70])).toMatchObject([{ startT: 2 }]);
});

test('a level equal to the limit is no breach', () => {
  expect(detectEvents('breachStart', [90, 90])).toEqual([]);
});

test('a sustained period needs sustainedMinSec consecutive seconds', () => {
  expect(detectEvents('sustained', [86, 86, 85, 86, 88, 86, 70])).toMatchObject([
    { startT: 3, endT: 6, levelDb: 88 },
  ]);
});

test('sustained periods can be measured against the limit', () => {
  expect(detectEvents('sustained', [86, 91, 91, 91], { sustainedAboveDb: 'limit' })).toMatchObject([
    { startT: 1 },
  ]);
});

test('only a new maximum above the limit is a peak', () => {
  expect(detectEvents('peak', [89, 95, 95, 93, 96]).map((event) => event.startT)).toEqual([1, 4]);
});

test('each second above the ceiling gives one peak, even below an earlier one', () => {
  const peaks = detectEvents('peak', [{ peak: 120, lcPeak: 145 }, { lcPeak: 141 }]);
  expect(peaks.map((event) => event.levelDb)).toEqual([145, 141]);
});

test('a run of overloaded seconds is one event', () => {
  const overloaded = { isOverloaded: true };
  expect(detectEvents('overload', [overloaded, overloaded, 70, overloaded])).toMatchObject([
    { startT: 0, endT: 2 },
    { startT: 3, endT: 4 },
  ]);
});
