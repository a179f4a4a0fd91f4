import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { expandSegments } from '@dev/sample-data/add-scripted-session';
import { loadScriptedDetail } from '@test/support/load-scripted-detail';

import { describeShiftChange } from './shift-change-text';

async function describeShift(shiftHoursText: string) {
  const levels = expandSegments([{ levelDb: 88, durationSec: 60 }]);
  const { session } = await loadScriptedDetail({ levels });
  return describeShiftChange(session, shiftHoursText, createFormatter('en'));
}

test('a doubled shift adds the exchange rate to the TWA', async () => {
  expect(await describeShift(' 16,0 ')).toEqual({
    text: 'New result: Limit exceeded · TWA 93.0 dB(A)',
    color: 'overLimit',
  });
});

test.each(['8', '8.0', '', '17', 'ten'])('says nothing for %j', async (text) => {
  expect(await describeShift(text)).toBeNull();
});
