import { expect, test } from 'vitest';
import * as z from 'zod';

import { DOSE_THRESHOLDS, STANDARD_IDS } from '@/domain/exposure/standard';

import exposureCases from './fixtures/exposure-cases.json';
import { openTestApplication } from './support/open-test-application';

test.each(exposureCases)(
  '$title',
  async ({ standardId, shiftHours, doseThreshold, segments, expected }) => {
    const app = await openTestApplication();
    await app.settings.updateSettings({
      doseThreshold: z.enum(DOSE_THRESHOLDS).parse(doseThreshold),
    });

    const session = await app.recordSession(segments, {
      standardId: z.enum(STANDARD_IDS).parse(standardId),
      shiftHours,
    });

    expect(session).toMatchObject({ ...expected, dosePct: expect.closeTo(expected.dosePct, 3) });
  },
);
