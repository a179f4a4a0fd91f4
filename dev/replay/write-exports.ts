import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Application } from '@/application/application';
import { createFormatter } from '@/application/localization/formatter';
import type { Session } from '@/domain/session/session';
import { loadEventsCsv, loadSamplesCsv } from '@/features/export/session-csv';
import { loadSessionReport } from '@/features/report/load-session-report';
import { A4_PAPER } from '@/features/report/paper';
import { renderSessionReport } from '@/features/report/session-report';
import { launchChromium } from '@dev/browser/launch-chromium';
import { printPdf } from '@dev/browser/print-pdf';

/** The PDF comes last, so the other files exist even on a machine without Chromium. */
export async function writeExports(
  application: Application,
  session: Session,
  outputDirectory: string,
): Promise<void> {
  const writeOutput = (fileName: string, content: string | Buffer) =>
    writeFile(path.join(outputDirectory, fileName), content);
  const report = await loadSessionReport(application, session.id);
  if (report === null) throw new Error(`session ${session.id} is not stored`);
  const printDocument = renderSessionReport(report, {
    formatter: createFormatter('en'),
    paper: A4_PAPER,
  });

  await mkdir(outputDirectory, { recursive: true });
  await writeOutput('events.csv', await loadEventsCsv(application.library, session));
  await writeOutput('samples.csv', await loadSamplesCsv(application.library, session));
  await writeOutput('report.html', printDocument.html);
  await using browser = await launchChromium();
  await writeOutput('report.pdf', await printPdf(browser, printDocument));
}
