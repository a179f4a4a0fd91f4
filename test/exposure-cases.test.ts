import { expect, test } from 'vitest';

import exposureCases from './fixtures/exposure-cases.json';
import { openTestApplication } from './support/open-test-application';

test.each(exposureCases)(
  '$title',
  async ({ standardId, shiftHours, doseThreshold, segments, expected }) => {
    const app = await openTestApplication();
    await app.settings.updateSettings({ doseThreshold });

    const session = await app.recordSession(segments, { standardId, shiftHours });

    expect(session).toMatchObject({ ...expected, dosePct: expect.closeTo(expected.dosePct, 3) });
  },
);
