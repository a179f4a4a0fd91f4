import { describe, expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { A4_PAPER } from '@/features/report/paper';
import {
  addScriptedSession,
  expandSegments,
  type SessionScript,
} from '@dev/sample-data/add-scripted-session';
import { openTestApplication } from '@test/support/open-test-application';

import { renderComparisonReport } from './comparison-report';
import { describeComparison } from './comparison-text';
import { loadComparison } from './load-comparison';

const formatter = createFormatter('en');

function createLevels(levelDb: number, extraLevels = {}) {
  return expandSegments([{ levelDb, durationSec: 20, ...extraLevels }]);
}

/** Saves the scripts one day apart, with the ids 0, 1 and so on, and compares `ids`. */
async function loadScripts(scripts: SessionScript[], ids = '1,0') {
  const { application } = await openTestApplication();
  for (const [index, script] of scripts.entries()) {
    const startedAt = `2027-01-0${index + 1}T09:00:00.000Z`;
    await addScriptedSession(application, { id: String(index), startedAt, ...script });
  }
  return loadComparison(application.library, ids);
}

async function compareScripts(scripts: SessionScript[], ids?: string) {
  const comparison = await loadScripts(scripts, ids);
  if (comparison === null) throw new Error('ids must name at least two sessions');
  const { html } = renderComparisonReport(comparison, { formatter, paper: A4_PAPER });
  return { ...describeComparison(comparison, formatter), html };
}

describe('a pair', () => {
  test('reads from the older session to the newer, whatever the order of the ids', async () => {
    const { leqChange, caveats } = await compareScripts([
      { levels: createLevels(95) },
      { levels: createLevels(88.8) },
    ]);
    expect(leqChange?.title).toBe('6.2 dB quieter');
    expect(caveats).toEqual([]);
  });

  test.each([
    ['osha', ['2 h', '4 h 35 min']],
    ['niosh', ['15 min', '1 h']],
  ] as const)('converts 100 and 94 dB with the exchange rate of %s', async (standardId, times) => {
    const { leqChange } = await compareScripts([
      { standardId, levels: createLevels(100) },
      { standardId, levels: createLevels(94) },
    ]);
    expect(leqChange?.figures.slice(2).map(({ value }) => value)).toEqual(times);
  });

  test('leaves out the allowed times when both are over 24 h', async () => {
    const { leqChange } = await compareScripts([
      { levels: createLevels(35) },
      { levels: createLevels(44) },
    ]);
    expect(leqChange?.figures.map(({ label }) => label)).toEqual(['A · Leq', 'B · Leq']);
  });

  test('calls a change under 3 dB no clear difference', async () => {
    const { leqChange } = await compareScripts([{}, { levels: createLevels(72.9) }]);
    expect(leqChange).toMatchObject({ title: '2.9 dB louder', tone: 'neutral' });
    expect(leqChange?.messages[0]).toMatch(/no clear difference/);
  });

  test('gives the change per octave band', async () => {
    const createScript = (bandLevelsDb: number[]) => ({
      hasOctaveBands: true,
      levels: createLevels(50, { bandLevelsDb }),
    });
    const { bandChanges } = await compareScripts([
      createScript([60, 56, 54, 50, 44, 43, 39, 34]),
      createScript([57.1, 53, 60, 50, 44, 43, 39, 34]),
    ]);
    expect(bandChanges?.rows.slice(0, 3)).toEqual([
      ['63 Hz *', '60.0', '57.1', 'No clear difference'],
      ['125 Hz', '56.0', '53.0', '−3.0'],
      ['250 Hz', '54.0', '60.0', '+6.0'],
    ]);
  });

  test('has no band changes when only one session has bands', async () => {
    expect((await compareScripts([{ hasOctaveBands: true }, {}])).bandChanges).toBeNull();
  });
});

describe('soundness', () => {
  test.each<[string, SessionScript, boolean]>([
    ['calibrations differ', { calibrationOffsetDb: 2 }, false],
    ['calibrations differ', { deviceReferenceDb: 96 }, false],
    ['Different phones', { deviceModel: 'Another phone' }, false],
    ['overloaded', { levels: createLevels(90, { isOverloaded: true }) }, false],
    ['too short', { levels: createLevels(90, { durationSec: 9 }) }, false],
    ['standards differ', { standardId: 'eu' }, false],
    ['shift lengths differ', { shiftHours: 12 }, true],
    ['threshold settings differ', { doseThreshold: 'actionLevel' }, true],
  ])('warns "%s" on screen and in the PDF', async (warning, script, hasAllowedTime) => {
    const { caveats, leqChange, html } = await compareScripts([
      { levels: createLevels(90) },
      script,
    ]);
    expect(caveats).toEqual([expect.stringContaining(warning)]);
    expect(html).toContain(warning);
    expect(leqChange?.figures.some(({ label }) => label.includes('Allowed'))).toBe(hasAllowedTime);
  });

  test('draws no threshold lines across different standards', async () => {
    expect((await compareScripts([{}, {}])).chart.thresholds).toHaveLength(2);
    expect((await compareScripts([{}, { standardId: 'eu' }])).chart.thresholds).toEqual([]);
  });

  test('marks the levels of an overloaded session', async () => {
    const { metrics } = await compareScripts([
      {},
      { levels: createLevels(110, { isOverloaded: true }) },
    ]);
    expect(metrics.rows[0]).toEqual(['Leq, dB(A)', '70.0', '110.0*']);
  });
});

describe('the ids', () => {
  test('leaves out a missing session and says so', async () => {
    const { sessions, missingNote } = await compareScripts([{}, {}], '0,deleted,1');
    expect(sessions).toHaveLength(2);
    expect(missingNote).toMatch(/^1 selected inspection was not found/);
  });

  test.each(['', '0', '0,0', '0,deleted'])('gives no comparison for "%s"', async (ids) => {
    expect(await loadScripts([{}, {}], ids)).toBeNull();
  });

  test('states no before and after for three sessions', async () => {
    expect((await compareScripts([{}, {}, {}], '0,1,2')).leqChange).toBeNull();
  });
});

test('escapes session names in the PDF', async () => {
  const { html } = await compareScripts([{ name: '<img src=x>' }, {}]);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});
