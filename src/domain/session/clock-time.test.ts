import { expect, test } from 'vitest';

import { createSessionClock } from './clock-time';
import { createEvent } from './session-event';

const clock = createSessionClock({ startedAt: new Date(0).toISOString() }, [
  createEvent('pause', 'session', { type: 'pause', startT: 10, pauseSec: 60 }),
]);

test('a pause delays the samples after it', () => {
  expect([9, 10].map(clock.getSampleEpochMs)).toEqual([9000, 70_000]);
});

test.each([
  ['mark', 10_000],
  ['pause', 10_000],
  ['breachEnd', 10_000],
  ['peak', 70_000],
] as const)('a %s in the second of a pause is at %d ms', (type, expectedEpochMs) => {
  expect(clock.getEventEpochMs({ type, startT: 10 })).toBe(expectedEpochMs);
});
