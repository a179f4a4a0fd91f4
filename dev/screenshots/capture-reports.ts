import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { openApplication } from '@/application/application';
import { createFormatter } from '@/application/localization/formatter';
import type { PrintDocument } from '@/application/ports/export';
import type { Language } from '@/domain/language';
import { renderAssessmentReport } from '@/features/assessment/assessment-report';
import { loadAssessmentReport } from '@/features/assessment/load-assessment-report';
import { loadSessionReport } from '@/features/report/load-session-report';
import { A4_PAPER, LETTER_PAPER } from '@/features/report/paper';
import type { ReportContext } from '@/features/report/report-document';
import { renderSessionReport } from '@/features/report/session-report';
import { printPdf } from '@dev/browser/print-pdf';
import { createNodeServices } from '@dev/fakes/node-services';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { createExtremeScript } from '@dev/sample-data/extreme-session';
import { loadSampleAssessments } from '@dev/sample-data/sample-assessments';
import { loadSampleSessions } from '@dev/sample-data/sample-sessions';

const SESSION_IDS = ['grinder', 'office', 'overload', 'short', 'extreme'];
const ASSESSMENT_IDS = ['welder', 'technician', 'carpenter'];
const PAPERS = { a4: A4_PAPER, letter: LETTER_PAPER };

/** Writes `report-<id>-<paper>.pdf` for the sample sessions and assessments that stress the layout. */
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
  await loadSampleAssessments(application);
  await addScriptedSession(application, createExtremeScript());
  const formatter = createFormatter(language);

  async function writePdfs<Report>(
    id: string,
    report: Report | null,
    renderReport: (report: Report, context: ReportContext) => PrintDocument,
  ): Promise<void> {
    if (report === null) throw new Error(`no sample record has the id ${id}`);
    for (const [paperName, paper] of Object.entries(PAPERS)) {
      const pdf = await printPdf(browser, renderReport(report, { formatter, paper }));
      await writeFile(path.join(outputDirectory, `report-${id}-${paperName}.pdf`), pdf);
    }
  }

  for (const id of SESSION_IDS) {
    await writePdfs(id, await loadSessionReport(application, id), renderSessionReport);
  }
  for (const id of ASSESSMENT_IDS) {
    await writePdfs(id, await loadAssessmentReport(application, id), renderAssessmentReport);
  }
}
