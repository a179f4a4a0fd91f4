import { expect, test } from 'vitest';

import { createFormatter, type Formatter } from '@/application/localization/formatter';
import { type SessionDetail } from '@/features/common/queries/load-session-detail';
import { expandSegments, type SessionScript } from '@dev/sample-data/add-scripted-session';
import { loadScriptedDetail } from '@test/support/load-scripted-detail';

import { listMeasurementRows, listMetadataRows, listQualityRows } from './fact-rows';

const formatter = createFormatter('en');
const PEL_LABEL = 'PEL dose (from 90 dB)';

type Rows = { label: string; value: string | null }[];

const toValuesByLabel = (rows: Rows) =>
  Object.fromEntries(rows.map(({ label, value }) => [label, value]));

async function loadValues(
  listRows: (detail: SessionDetail, formatter: Formatter) => Rows,
  script: SessionScript,
) {
  return toValuesByLabel(listRows(await loadScriptedDetail(script), formatter));
}

test('the PEL dose leaves out levels under 90 dB, which the measured dose counts', async () => {
  const levels = expandSegments([
    { levelDb: 95, durationSec: 144 },
    { levelDb: 85, durationSec: 144 },
  ]);

  // 29 CFR 1910.95 Table G-16A allows 4 h at 95 dB and 16 h at 85 dB.
  expect(await loadValues(listMeasurementRows, { levels })).toMatchObject({
    'Measured dose': '1.3%',
    [PEL_LABEL]: '100% per shift',
  });
});

test.each<[string, SessionScript]>([
  ['under another standard', { standardId: 'kosha' }],
  ['for a session too short to project', { levels: [{ levelDb: 95 }] }],
])('has no PEL dose %s', async (_, script) => {
  expect(Object.keys(await loadValues(listMeasurementRows, script))).not.toContain(PEL_LABEL);
});

test('doses are lower bounds after an overload', async () => {
  const levels = expandSegments([{ levelDb: 100, durationSec: 20, isOverloaded: true }]);

  expect(Object.keys(await loadValues(listMeasurementRows, { levels }))).toEqual(
    expect.arrayContaining(['Measured dose, at least', `${PEL_LABEL}, at least`]),
  );
});

test('the date and time are those at the site, with the UTC offset', async () => {
  const { session } = await loadScriptedDetail({
    startedAt: '2027-01-11T20:00:00.000Z',
    utcOffsetMin: 540,
  });

  expect(toValuesByLabel(listMetadataRows(session, formatter))).toMatchObject({
    Date: '12 January 2027',
    Time: '05:00–05:01 (UTC+09:00)',
  });
});

test('empty fields have no row', async () => {
  const { session } = await loadScriptedDetail({ site: 'Plant B', client: null });
  const values = toValuesByLabel(listMetadataRows(session, formatter));

  expect(values.Site).toBe('Plant B');
  expect(values).not.toHaveProperty('Client');
});

test('warns of a missing calibration and of overloads', async () => {
  const levels = expandSegments([{ levelDb: 100, durationSec: 3, isOverloaded: true }]);
  const rows = listQualityRows(await loadScriptedDetail({ levels }), formatter);

  expect(toValuesByLabel(rows.filter(({ tone }) => tone === 'action'))).toEqual({
    Calibration: 'Not calibrated',
    'Microphone overload': '3 s',
  });
});

test('gives the calibration that the session started with', async () => {
  const script = {
    calibratedAt: '2027-01-04T08:00:00.000Z',
    calibrationOffsetDb: 2.5,
    referenceMeter: 'Class 2 meter',
  };

  expect(await loadValues(listQualityRows, script)).toMatchObject({
    Calibration: 'Offset +2.5 dB',
    'Calibrated on': '4 January 2027',
    'Reference meter': 'Class 2 meter',
  });
});

test('sums the paused time', async () => {
  const pauses = [10, 20].map((startT) => ({ startT, pauseSec: 45 }));

  expect((await loadValues(listQualityRows, { pauses })).Paused).toBe('1 min 30 s');
});
