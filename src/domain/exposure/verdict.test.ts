import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getStandard, STANDARD_IDS } from './standard';
import {
  decideVerdict,
  type ExposureLevels,
  findVerdictReason,
  isFollowUpRecommended,
  VERDICTS,
} from './verdict';

const QUIET_LEVELS = { twaDb: null, maxDb: 70, peakDb: 70, lcPeakDb: 70 };

test.each([
  ['osha', { twaDb: 84.9 }, null],
  ['osha', { twaDb: 85 }, 'twaAtAction'],
  ['osha', { twaDb: 90 }, 'twaAtAction'],
  ['osha', { twaDb: 90.1 }, 'twaOverLimit'],
  ['osha', { maxDb: 115 }, null],
  ['osha', { maxDb: 115.1 }, 'levelOverCeiling'],
  ['osha', { lcPeakDb: 140 }, null],
  ['osha', { lcPeakDb: 140.1 }, 'peakOverCeiling'],
  ['osha', { peakDb: 140.1 }, 'peakOverCeiling'],
  ['niosh', { maxDb: 120 }, null],
  ['eu', { twaDb: 80 }, 'twaAtAction'],
  ['eu', { twaDb: 85 }, 'twaAtUpperAction'],
  ['eu', { lcPeakDb: 134.9 }, null],
  ['eu', { lcPeakDb: 135 }, 'peakAtAction'],
  ['eu', { twaDb: 81, lcPeakDb: 137 }, 'peakAtUpperAction'],
] as const)('under %s, %o triggers %s', (standardId, levels, expectedReason) => {
  expect(findVerdictReason({ ...QUIET_LEVELS, ...levels }, getStandard(standardId))).toBe(
    expectedReason,
  );
});

test('raising any level never makes a verdict milder', () => {
  const levelDb = fc.integer({ min: 60, max: 150 });
  const levels = fc.record({ twaDb: levelDb, maxDb: levelDb, peakDb: levelDb, lcPeakDb: levelDb });
  const levelName = fc.constantFrom('twaDb', 'maxDb', 'peakDb', 'lcPeakDb');
  fc.assert(
    fc.property(
      fc.constantFrom(...STANDARD_IDS),
      levels,
      levelName,
      fc.nat(30),
      (standardId, before, name, increaseDb) => {
        const getSeverity = (value: ExposureLevels) =>
          VERDICTS.indexOf(decideVerdict(value, getStandard(standardId)));
        expect(
          getSeverity({ ...before, [name]: before[name] + increaseDb }),
        ).toBeGreaterThanOrEqual(getSeverity(before));
      },
    ),
    { numRuns: 1000 },
  );
});

test.each([
  [{ verdict: 'ok', isInconclusive: false, twaDb: 81.9 }, false],
  [{ verdict: 'ok', isInconclusive: false, twaDb: 82 }, true],
  [{ verdict: 'ok', isInconclusive: true, twaDb: null }, true],
  [{ verdict: 'overLimit', isInconclusive: false, twaDb: 60 }, true],
] as const)('follow-up under OSHA for %o is %s', (result, expected) => {
  expect(isFollowUpRecommended(result, getStandard('osha'))).toBe(expected);
});
