import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { openApplication } from '@/application/application';
import { createFormatter } from '@/application/localization/formatter';
import type { PrintDocument } from '@/application/ports/export';
import type { Language } from '@/domain/language';
import { renderAssessmentReport } from '@/features/assessment/assessment-report';
import { loadAssessmentReport } from '@/features/assessment/load-assessment-report';
import { renderComparisonReport } from '@/features/compare/comparison-report';
import { loadComparison } from '@/features/compare/load-comparison';
import { loadSessionReport } from '@/features/report/load-session-report';
import { A4_PAPER, LETTER_PAPER } from '@/features/report/paper';
import type { ReportContext } from '@/features/report/report-document';
import { renderSessionReport } from '@/features/report/session-report';
import { printPdf } from '@dev/browser/print-pdf';
import { createNodeServices } from '@dev/fakes/node-services';
import { createProtectorCheck } from '@dev/fakes/protector-check';
import { addScriptedSession } from '@dev/sample-data/add-scripted-session';
import { createExtremeScript } from '@dev/sample-data/extreme-session';
import { loadSampleAssessments } from '@dev/sample-data/sample-assessments';
import { loadSampleSessions } from '@dev/sample-data/sample-sessions';

const SESSION_IDS = ['grinder', 'office', 'overload', 'short', 'extreme'];
const ASSESSMENT_IDS = ['welder', 'technician', 'carpenter'];
const COMPARISONS = {
  'compare-pair': 'compressor,compressor-enclosed',
  'compare-bands': 'office,office-plant-off',
  'compare-four': 'grinder,overload,short,extreme',
};
const PROTECTOR_CHECK = createProtectorCheck({ protectorName: 'Helmet-mounted earmuffs' });
const PAPERS = { a4: A4_PAPER, letter: LETTER_PAPER };

/** Writes `report-<name>-<paper>.pdf` for the sample data that stresses the layout. */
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
  await loadSampleAssessments(application);
  await application.protectorChecks.saveCheck({ type: 'session', id: 'grinder' }, PROTECTOR_CHECK);
  await application.protectorChecks.saveCheck(
    { type: 'assessment', id: 'technician' },
    { ...PROTECTOR_CHECK, method: 'snr' },
  );
  const formatter = createFormatter(language);

  async function writePdfs<Data>(
    name: string,
    data: Data | null,
    renderReport: (data: Data, context: ReportContext) => PrintDocument,
  ): Promise<void> {
    if (data === null) throw new Error(`no sample data exists for the report ${name}`);
    for (const [paperName, paper] of Object.entries(PAPERS)) {
      const pdf = await printPdf(browser, renderReport(data, { formatter, paper }));
      await writeFile(path.join(outputDirectory, `report-${name}-${paperName}.pdf`), pdf);
    }
  }

  for (const id of SESSION_IDS) {
    await writePdfs(id, await loadSessionReport(application, id), renderSessionReport);
  }
  for (const id of ASSESSMENT_IDS) {
    await writePdfs(id, await loadAssessmentReport(application, id), renderAssessmentReport);
  }
  for (const [name, ids] of Object.entries(COMPARISONS)) {
    await writePdfs(name, await loadComparison(application.library, ids), renderComparisonReport);
  }
}
