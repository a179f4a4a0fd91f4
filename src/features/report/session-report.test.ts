import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { type Language } from '@/domain/language';
import { type Session } from '@/domain/session/session';
import { type Settings } from '@/domain/settings';
import {
  addScriptedSession,
  expandSegments,
  type SessionScript,
} from '@dev/sample-data/add-scripted-session';
import { createTextScript, TEXT_FIELDS } from '@test/support/create-text-script';
import { openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

import { loadSessionReport, MAX_PRINTED_EVENT_COUNT } from './load-session-report';
import { A4_PAPER } from './paper';
import { renderSessionReport } from './session-report';

type RenderOptions = {
  settings?: Partial<Settings>;
  language?: Language;
  changes?: Partial<Session>;
};

async function renderScript(
  script: SessionScript,
  { settings = {}, language = 'en', changes }: RenderOptions = {},
) {
  const { application } = await openTestApplication();
  const { id } = await addScriptedSession(application, script);
  await application.settings.updateSettings(settings);
  const report = requireValue(await loadSessionReport(application, id));
  const { html } = renderSessionReport(
    { ...report, session: { ...report.session, ...changes } },
    { formatter: createFormatter(language), paper: A4_PAPER },
  );
  const text = requireValue(html.split('<body>')[1])
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
  return { report, html, text };
}

const createLevels = (...segments: [levelDb: number, durationSec: number][]) =>
  expandSegments(segments.map(([levelDb, durationSec]) => ({ levelDb, durationSec })));

test('states the verdict, its figures and the time at the site', async () => {
  const { text } = await renderScript({
    startedAt: '2027-01-08T12:00:00.000Z',
    utcOffsetMin: -180,
    levels: createLevels([95, 600]),
  });
  for (const expected of [
    'Readings are indicative only.',
    '8 January 2027',
    '09:00–09:10 (UTC−03:00)',
    'Limit exceeded Follow up with certified equipment',
    'TWA, 8 h 95.0 dB(A)',
    'Dose 4.2 % Shift dose 200 % Allowed time 4 h Action level 85 dB(A) Limit 90 dB(A)',
    'Hearing protectors are required.',
    'Not calibrated',
    'Exchange rate 5 dB',
  ]) {
    expect(text).toContain(expected);
  }
});

test('counts the action level and the limit themselves in the middle range', async () => {
  const { text } = await renderScript({
    levels: createLevels([84.9, 10], [85, 5], [90, 10], [90.1, 25]),
  });
  expect(text).toContain('&lt; 85 10 s 20% Action level to limit 85–90 15 s 30%');
  expect(text).toContain('&gt; 90 25 s 50%');
});

test.each([
  ['9 s', createLevels([70, 9]), 'Too short for TWA'],
  [
    'overloaded',
    expandSegments([{ levelDb: 70, durationSec: 20, isOverloaded: true }]),
    'Leq, at least',
  ],
])('never reports "No action" for a quiet %s session', async (_, levels, expected) => {
  const { text } = await renderScript({ levels });
  expect(text).toContain('Inconclusive');
  expect(text).toContain(expected);
  expect(text).not.toContain('No action');
});

test('discloses crash recovery', async () => {
  expect((await renderScript({})).text).not.toContain('Recovered');
  expect((await renderScript({}, { changes: { wasRecovered: true } })).text).toContain('Recovered');
});

test('prefers the stored inspector, and falls back to the current company', async () => {
  const { text } = await renderScript(
    { inspectorName: 'Stored inspector' },
    { settings: { inspectorName: 'Current inspector', companyName: 'Current company' } },
  );
  expect(text).toContain('Inspector Stored inspector Company Current company');
});

test('shows the room rating and the band table only for a session with bands', async () => {
  const { text } = await renderScript({
    hasOctaveBands: true,
    roomTarget: { scale: 'NC', value: 35 },
    levels: [{ levelDb: 40, bandLevelsDb: [50, 56, 40, 35, 30, 30, 30, 30] }],
  });
  expect(text).toContain('Exceeds target by 4 dB at 125 Hz');
  expect(text).toContain('125 Hz 56.0 52.0');
  expect((await renderScript({})).text).not.toContain('Hz');
});

test('keeps every mark and the loudest events of a long table, and counts the rest', async () => {
  const breaches = Array.from({ length: 200 }, (_, index): [number, number][] => [
    [index === 150 ? 108 : 92, 1],
    [70, 4],
  ]);
  const marks = Array.from({ length: 70 }, (_, index) => ({
    startT: index * 5 + 2,
    note: `Note ${index}`,
  }));
  const { report, text } = await renderScript({ levels: createLevels(...breaches.flat()), marks });

  expect(report.printedEvents).toHaveLength(marks.length + MAX_PRINTED_EVENT_COUNT);
  expect(text).toContain('Mark 70 70.0 Note 69');
  expect(text).toContain('Above the limit 1 s 108.0');
  expect(text).toContain('152 more events are in the CSV');
});

test('formats numbers in the language of the report', async () => {
  const { html, text } = await renderScript(
    { levels: createLevels([87.5, 60]) },
    { language: 'de' },
  );
  expect(html).toContain('<html lang="de">');
  expect(text).toContain('87,5');
});

test('escapes markup and quotes in every text field', async () => {
  const { html } = await renderScript(createTextScript((field) => `</title><img id="${field}">'&`));
  expect(html).not.toContain('<img');
  for (const field of [...TEXT_FIELDS, 'mark']) {
    expect(html).toContain(`&lt;/title&gt;&lt;img id=&quot;${field}&quot;&gt;&#39;&amp;`);
  }
});

test('prints formulas, placeholders and line breaks literally in every text field', async () => {
  const createText = (field: string) => `=1+1 {{count}} $t(appName)\n${field}`;
  const { html } = await renderScript(createTextScript(createText));
  for (const field of [...TEXT_FIELDS, 'mark']) expect(html).toContain(createText(field));
});

test('refers to nothing outside the document', async () => {
  const { html } = await renderScript({ hasOctaveBands: true });
  expect(html).not.toMatch(/\b(src|href)=|url\(|@import|https?:|<script|<link/);
});
