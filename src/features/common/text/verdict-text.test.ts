import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { getStandard, type StandardId } from '@/domain/exposure/standard';

import { describeVerdict, type JudgedResult } from './verdict-text';

const RESULT = {
  verdict: 'ok',
  isInconclusive: false,
  twaDb: null,
  maxDb: 70,
  peakDb: 70,
  lcPeakDb: 70,
  durationSec: 60,
  overloadSec: 0,
} as const;

function describeResult(standardId: StandardId, overrides: Partial<JudgedResult>) {
  return describeVerdict(
    { ...RESULT, ...overrides },
    getStandard(standardId),
    createFormatter('en').t,
  );
}

test('an inconclusive result gives its reason instead of "No action"', () => {
  expect(describeResult('osha', { isInconclusive: true, durationSec: 9 })).toMatchObject({
    title: 'Inconclusive',
    reasons: ['Too short for TWA. Measure for at least 10 s.'],
  });
});

test('a TWA just under the action level recommends follow-up', () => {
  expect(describeResult('osha', { twaDb: 83 }).advice).toContain('Follow-up recommended');
});

test('the EU upper action value is named when it is reached', () => {
  expect(describeResult('eu', { verdict: 'action', twaDb: 85 }).reasons).toEqual([
    'The TWA reaches the upper action value of 85 dB(A).',
  ]);
});

test.each([
  ['action', 81, 1],
  ['action', 86, 2],
  ['overLimit', 88, 3],
] as const)(
  'an EU %s verdict at %d dB lists the duties of %d tiers',
  (verdict, twaDb, expectedCount) => {
    expect(describeResult('eu', { verdict, twaDb }).nextSteps).toHaveLength(expectedCount);
  },
);
