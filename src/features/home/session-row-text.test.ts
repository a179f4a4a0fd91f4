import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { calculateCurveLevelsDb } from '@/domain/room-rating/rating-curves';
import {
  addScriptedSession,
  expandSegments,
  type SessionScript,
} from '@dev/sample-data/add-scripted-session';
import { openTestApplication } from '@test/support/open-test-application';

import { describeSessionRow } from './session-row-text';

const NC_40_SCRIPT: SessionScript = {
  hasOctaveBands: true,
  levels: expandSegments([
    {
      levelDb: 48,
      durationSec: 20,
      bandLevelsDb: calculateCurveLevelsDb({ scale: 'NC', value: 40 }),
    },
  ]),
};

async function describeScript(script: SessionScript) {
  const { application } = await openTestApplication();
  return describeSessionRow(await addScriptedSession(application, script), createFormatter('en'));
}

test('reads out the name, status, site time, standard and levels', async () => {
  const row = await describeScript({
    name: 'Press line 2',
    site: 'Plant B',
    standardId: 'osha',
    startedAt: '2027-01-08T13:42:00.000Z',
    utcOffsetMin: -180,
    levels: expandSegments([{ levelDb: 95, durationSec: 125 }]),
  });
  expect(row.accessibilityLabel).toBe(
    'Press line 2, Over limit, 10:42 · 2 min · OSHA · Plant B, Leq 95.0, Peak 95.0, TWA 95.0',
  );
});

test('says why a short session is inconclusive', async () => {
  const row = await describeScript({ levels: expandSegments([{ levelDb: 70, durationSec: 7 }]) });
  expect(row.accessibilityLabel).toMatch(/Inconclusive, .*Too short for TWA, .*TWA —$/);
});

test('shows the NC rating when there is no target', async () => {
  expect((await describeScript(NC_40_SCRIPT)).room).toEqual({ text: 'NC 40', tone: undefined });
});

test('shows an exceeded room target without changing the hearing status', async () => {
  const row = await describeScript({ ...NC_40_SCRIPT, roomTarget: { scale: 'NC', value: 35 } });
  expect(row.status).toBe('ok');
  expect(row.room).toEqual({
    text: expect.stringMatching(/^NC 40 · Exceeds target by 5 dB/),
    tone: 'action',
  });
});

test('adds the machine to the caption and omits a site that the name holds', async () => {
  const row = await describeScript({ name: 'HVAC – Plant B', site: 'Plant B', machine: 'Fan 3' });
  expect(row.caption).toMatch(/OSHA · Fan 3$/);
});
