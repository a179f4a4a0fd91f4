import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addScriptedSession,
  expandSegments,
  type SessionScript,
} from '@dev/sample-data/add-scripted-session';
import { createTextScript } from '@test/support/create-text-script';
import { openTestApplication } from '@test/support/open-test-application';
import { parseCsv } from '@test/support/parse-csv';

import { createCsv, formatIsoTime } from './csv';
import { loadRegisterCsv } from './register-csv';
import { loadEventsCsv, loadSamplesCsv } from './session-csv';

const START = { startedAt: '2027-01-08T12:00:00.000Z', utcOffsetMin: -180 };

async function exportSession(script: SessionScript) {
  const { application, library } = await openTestApplication();
  const session = await addScriptedSession(application, { ...START, ...script });
  return {
    events: await loadEventsCsv(library, session),
    samples: await loadSamplesCsv(library, session),
    register: await loadRegisterCsv(library, {}),
  };
}

test.each([
  [0, '2027-01-08T23:30:00+00:00'],
  [330, '2027-01-09T05:00:00+05:30'],
  [-210, '2027-01-08T20:00:00-03:30'],
])('writes the local time at an offset of %i min', (utcOffsetMin, expected) => {
  expect(formatIsoTime(Date.parse('2027-01-08T23:30:00Z'), utcOffsetMin)).toBe(expected);
});

test('writes only the byte order mark and the header for a session without events', async () => {
  expect((await exportSession({})).events).toBe(
    '\uFEFFtime,elapsed_s,type,duration_s,level_db,note,inspection,site,standard',
  );
});

test('writes one row per event, at clock times that include pauses', async () => {
  const { events } = await exportSession({
    name: 'Press',
    site: 'Plant B',
    levels: expandSegments([
      { levelDb: 70, durationSec: 10 },
      { levelDb: 92, durationSec: 10 },
      { levelDb: 70, durationSec: 10 },
    ]),
    pauses: [{ startT: 5, pauseSec: 60 }],
  });
  expect(events.split('\r\n').slice(1)).toEqual([
    '2027-01-08T09:00:05-03:00,5,pause,60,,,Press,Plant B,OSHA',
    '2027-01-08T09:01:10-03:00,10,breachStart,10,92,,Press,Plant B,OSHA',
    '2027-01-08T09:01:10-03:00,10,peak,,92,,Press,Plant B,OSHA',
    '2027-01-08T09:01:20-03:00,20,breachEnd,,92,,Press,Plant B,OSHA',
  ]);
});

test('writes one sample per measured second', async () => {
  const { samples } = await exportSession({
    levels: [{ levelDb: 70.5 }, { levelDb: 99, lceqDb: 101, lcPeakDb: 116, isOverloaded: true }],
    pauses: [{ startT: 1, pauseSec: 30 }],
  });
  expect(samples.split('\r\n')).toEqual([
    '\uFEFFtime,elapsed_s,laeq_dba,lceq_dbc,peak_dba,lcpeak_dbc,overloaded',
    '2027-01-08T09:00:00-03:00,0,70.5,70.5,70.5,70.5,false',
    '2027-01-08T09:00:31-03:00,1,99,101,99,116,true',
  ]);
});

test('writes each sample once when a session spans several pages', async () => {
  const { samples } = await exportSession({
    levels: expandSegments([{ levelDb: 70, durationSec: 2001 }]),
  });
  const [, ...lines] = samples.split('\r\n');
  expect(lines.map((line) => Number(line.split(',')[1]))).toEqual([...Array(2001).keys()]);
});

test('writes results to the register, and a negative offset as a number', async () => {
  const { register } = await exportSession({
    standardId: 'niosh',
    calibrationOffsetDb: -2.5,
    levels: expandSegments([{ levelDb: 90.5, durationSec: 60 }]),
  });
  expect(parseCsv(register)).toMatchObject([
    {
      verdict: 'overLimit',
      follow_up: 'true',
      twa_dba: '88',
      dose_pct: '0.42',
      shift_dose_pct: '200',
      calibration_offset_db: '-2.5',
      leq_63hz_db: '',
    },
  ]);
});

test('never lists a session that is too short as ok', async () => {
  const { register } = await exportSession({
    levels: expandSegments([{ levelDb: 95, durationSec: 9 }]),
  });
  expect(parseCsv(register)).toMatchObject([
    { verdict: 'inconclusive', twa_dba: '', shift_dose_pct: '' },
  ]);
});

test('adds band levels to the register and the time history', async () => {
  const { register, samples } = await exportSession({
    hasOctaveBands: true,
    roomTarget: { scale: 'NC', value: 35 },
    levels: [{ levelDb: 20, bandLevelsDb: [30, 25, 20, 15, 10, 9, 8, 7] }],
  });
  const bands = { leq_63hz_db: '30', leq_8000hz_db: '7' };
  expect(parseCsv(samples)).toMatchObject([bands]);
  expect(parseCsv(register)).toMatchObject([
    { ...bands, nc_rating: '<15', room_target: 'NC 35', meets_target: 'true' },
  ]);
});

test('limits the register to the filter, not to a page', async () => {
  const { application, library } = await openTestApplication();
  for (let index = 0; index < 120; index += 1) {
    await addScriptedSession(application, {
      site: index % 2 ? 'Depot' : 'Plant',
      levels: [{ levelDb: 70 }],
    });
  }
  expect(parseCsv(await loadRegisterCsv(library, { search: 'depot' }))).toHaveLength(60);
});

test.each([
  ['<b>"a", b</b>\r\nc\nd', ''],
  ['소음; São $t(appName) {{count}}', ''],
  ['=SUM(A1:A9)', "'"],
  ['=1+1\nsecond line', "'"],
  ['+1', "'"],
  ['-1', "'"],
  ['@A1', "'"],
  ['\t=1', "'"],
  ['\r=1', "'"],
])('keeps %j as text in every field', async (text, prefix) => {
  const { events, register } = await exportSession(createTextScript(() => text));
  const createRow = (...columns: string[]) =>
    Object.fromEntries(columns.map((column) => [column, prefix + text]));
  expect(parseCsv(events)).toMatchObject([createRow('note', 'inspection', 'site')]);
  expect(parseCsv(register)).toMatchObject([
    createRow('inspection', 'client', 'site', 'room', 'machine', 'inspector', 'company', 'notes'),
  ]);
});

test('keeps any text in its own cell', () => {
  const unit = fc.constantFrom(...'a"\',;=-\r\n\t 한');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const [row, ...otherRows] = parseCsv(createCsv({ text: () => text, next: () => 1 }, [null]));
      expect([text, `'${text}`]).toContain(row?.text);
      expect(row?.text).not.toMatch(/^[=\-\t\r]/);
      expect([row?.next, otherRows]).toEqual(['1', []]);
    }),
  );
});
