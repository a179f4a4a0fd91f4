import { expect, test } from 'vitest';

import { DOSE_THRESHOLDS, STANDARD_IDS } from '@/domain/exposure/standard';
import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { openTestApplication } from '@test/support/open-test-application';

import { applyStandard } from './standard-results';

const levels = expandSegments([
  { levelDb: 76, durationSec: 30 },
  { levelDb: 83, durationSec: 60 },
  { levelDb: 93.4, durationSec: 15, lcPeakDb: 132 },
]);

test.each(DOSE_THRESHOLDS)(
  'equals a recording made under each standard, with the %s threshold',
  async (doseThreshold) => {
    const { application, library } = await openTestApplication();
    const script = { levels, doseThreshold, shiftHours: 10 };
    const session = await addScriptedSession(application, script);
    const histogram = await library.getLevelHistogram(session);

    for (const standardId of STANDARD_IDS) {
      const expected = await addScriptedSession(application, { ...script, standardId });
      expect(applyStandard(session, histogram, standardId)).toMatchObject({
        dosePct: expect.closeTo(expected.dosePct, 9),
        twaDb: expected.twaDb,
        verdict: expected.verdict,
      });
    }
  },
);
