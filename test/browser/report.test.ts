import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';
import { LANGUAGES } from '@/domain/language';
import { loadSessionReport } from '@/features/report/load-session-report';
import {
  A4_PAPER,
  getContentHeightPx,
  getContentWidthPx,
  LETTER_PAPER,
} from '@/features/report/paper';
import { renderSessionReport } from '@/features/report/session-report';
import { launchChromium } from '@dev/browser/launch-chromium';
import { printPdf } from '@dev/browser/print-pdf';
import { writeExports } from '@dev/replay/write-exports';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { createExtremeScript } from '@dev/sample-data/extreme-session';
import { loadSampleSessions } from '@dev/sample-data/sample-sessions';
import { createTemporaryDirectory, openTestApplication } from '@test/support/open-test-application';
import { requireValue } from '@test/support/require-value';

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser?.close());

function countPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length;
}

test.each(['grinder', 'office', 'overload', 'short'])(
  'the %s report takes two pages',
  async (sessionId) => {
    const { application } = await openTestApplication();
    await loadSampleSessions(application);
    const report = requireValue(await loadSessionReport(application, sessionId));

    for (const paper of [A4_PAPER, LETTER_PAPER]) {
      const printDocument = renderSessionReport(report, {
        formatter: createFormatter('en'),
        paper,
      });
      expect(countPages(await printPdf(browser, printDocument))).toBe(2);
    }
  },
);

test.each([
  ['the widest Latin letter', 'W', 200],
  ['Hangul', '한', 200],
  ['Hangul just short of the compact layout', '한', 48],
])('page 1 holds the timeline when every field is filled with %s', async (_, character, length) => {
  const { application } = await openTestApplication();
  const script = createExtremeScript(character);
  for (const field of [
    'client',
    'site',
    'room',
    'machine',
    'inspectorName',
    'companyName',
  ] as const) {
    script[field] = script[field]?.slice(0, length);
  }
  const report = requireValue(
    await loadSessionReport(application, (await addScriptedSession(application, script)).id),
  );
  const page = await browser.newPage();
  await page.emulateMedia({ media: 'print' });

  for (const language of LANGUAGES) {
    for (const paper of [A4_PAPER, LETTER_PAPER]) {
      await page.setContent(
        renderSessionReport(report, { formatter: createFormatter(language), paper }).html,
      );
      const legend = requireValue(await page.locator('.legend').first().boundingBox());
      const widthsPx = await page
        .locator('.page')
        .evaluateAll((pages) => pages.map((element) => element.scrollWidth));
      expect(legend.y + legend.height, language).toBeLessThan(getContentHeightPx(paper));
      expect(Math.max(...widthsPx), language).toBe(getContentWidthPx(paper));
    }
  }
});

test('replay writes the report and both CSV files to a new directory', async () => {
  const { application } = await openTestApplication();
  const outputDirectory = path.join(createTemporaryDirectory(), 'new', 'output');
  await writeExports(application, await addScriptedSession(application), outputDirectory);

  expect(readdirSync(outputDirectory).sort()).toEqual([
    'events.csv',
    'report.html',
    'report.pdf',
    'samples.csv',
  ]);
  expect(countPages(readFileSync(path.join(outputDirectory, 'report.pdf')))).toBe(2);
});
