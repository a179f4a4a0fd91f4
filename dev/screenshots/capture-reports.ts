import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { openApplication } from '@/application/application';
import { createFormatter } from '@/application/localization/formatter';
import type { Language } from '@/domain/language';
import { loadSessionReport } from '@/features/report/load-session-report';
import { A4_PAPER, LETTER_PAPER } from '@/features/report/paper';
import { renderSessionReport } from '@/features/report/session-report';
import { printPdf } from '@dev/browser/print-pdf';
import { createNodeServices } from '@dev/fakes/node-services';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { createExtremeScript } from '@dev/sample-data/extreme-session';
import { loadSampleSessions } from '@dev/sample-data/sample-sessions';

const SESSION_IDS = ['grinder', 'office', 'overload', 'short', 'extreme'];
const PAPERS = { a4: A4_PAPER, letter: LETTER_PAPER };

/** Writes `report-<session>-<paper>.pdf` for the sample sessions that stress the layout. */
export async function captureReports(
  browser: Browser,
  language: Language,
  outputDirectory: string,
): Promise<void> {
  const application = await openApplication(createNodeServices());
  await application.settings.updateSettings({
    inspectorName: 'Site inspector',
    companyName: 'Example Safety',
  });
  await loadSampleSessions(application);
  await addScriptedSession(application, createExtremeScript());
  const formatter = createFormatter(language);

  for (const sessionId of SESSION_IDS) {
    const report = await loadSessionReport(application, sessionId);
    if (report === null) throw new Error(`no sample session has the id ${sessionId}`);
    for (const [paperName, paper] of Object.entries(PAPERS)) {
      const pdf = await printPdf(browser, renderSessionReport(report, { formatter, paper }));
      await writeFile(path.join(outputDirectory, `report-${sessionId}-${paperName}.pdf`), pdf);
    }
  }
}
