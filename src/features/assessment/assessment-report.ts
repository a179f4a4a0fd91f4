import type { Formatter } from '@/application/localization/formatter';
import type { PrintDocument } from '@/application/ports/export';
import { assessDailyExposure, type DailyExposure } from '@/domain/assessment/daily-exposure';
import { calculatePelDosePct } from '@/domain/exposure/dose';
import { getStandard } from '@/domain/exposure/standard';
import { getAssessmentNoise } from '@/domain/protector/protector-noise';
import { getPelDoseLabel } from '@/features/common/text/figures';
import { listStandardParameters } from '@/features/common/text/standard-parameters';
import { renderProtectorSection } from '@/features/protector/protector-section';
import type { HtmlContent } from '@/features/report/html';
import { renderDocument, type ReportContext } from '@/features/report/report-document';
import {
  renderFields,
  renderFigures,
  renderKeyValues,
  renderList,
  renderParagraph,
  renderSection,
  renderSignature,
  renderVerdict,
} from '@/features/report/report-parts';

import { renderRecordingTable, renderTaskTable } from './assessment-report-tables';
import {
  describeDailyVerdict,
  describePriorityTask,
  getDailyLevelFigure,
  listAssumptions,
  listDoseFigures,
} from './assessment-text';
import type { AssessmentReport } from './load-assessment-report';

function listReportFigures(exposure: DailyExposure, formatter: Formatter) {
  const { t } = formatter;
  const pelDose = {
    label: getPelDoseLabel(exposure.isOverloaded, t),
    value: formatter.formatPctValue(
      calculatePelDosePct(exposure.tasks.flatMap((task) => task.periods)),
    ),
    unit: t('units.percent'),
  };
  return [
    ...listDoseFigures(exposure, formatter),
    ...(exposure.standard.id === 'osha' ? [pelDose] : []),
    { label: t('exposure:figure.duration'), value: formatter.formatDuration(exposure.durationSec) },
  ];
}

function renderResult(
  { assessment, protectorCheck }: AssessmentReport,
  exposure: DailyExposure,
  formatter: Formatter,
): { summary: HtmlContent; details: HtmlContent } {
  const { t } = formatter;
  const { standard } = exposure;
  const verdict = describeDailyVerdict(exposure, formatter);
  const priority = describePriorityTask(exposure, formatter);
  const figures = listReportFigures(exposure, formatter);
  const recordingTable = renderRecordingTable(assessment.tasks, formatter);
  const taskSection = renderSection(
    t('assessment:tasks.title'),
    renderTaskTable(exposure, priority, formatter),
    { isBreakable: true },
  );

  return {
    summary: [
      renderVerdict(verdict, getDailyLevelFigure(exposure, formatter)),
      renderFigures(figures, figures.length),
      priority && renderSection(priority.title, renderParagraph(priority.sentences.join(' '))),
      taskSection,
      renderSection(t('exposure:nextSteps.title'), renderList(verdict.nextSteps)),
      renderSignature(t),
    ],
    details: [
      renderProtectorSection(protectorCheck, getAssessmentNoise(assessment), formatter),
      recordingTable &&
        renderSection(t('assessment:report.recordings'), recordingTable, { isBreakable: true }),
      renderSection(
        t('assessment:report.method'),
        renderList([t('assessment:report.methodText'), ...listAssumptions(exposure, formatter)]),
      ),
      renderSection(
        standard.citation,
        renderKeyValues(listStandardParameters(standard, standard.thresholdDb, t)),
      ),
    ],
  };
}

export function renderAssessmentReport(
  report: AssessmentReport,
  context: ReportContext,
): PrintDocument {
  const { assessment, inspectorName, companyName } = report;
  const { formatter } = context;
  const { t } = formatter;
  const exposure = assessDailyExposure(assessment);
  const result = exposure && renderResult(report, exposure, formatter);
  const fields = renderFields([
    { label: t('exposure:parameter.standard'), value: getStandard(assessment.standardId).citation },
    {
      label: t('assessment:report.created'),
      value: formatter.formatDate(Date.parse(assessment.createdAt), assessment.utcOffsetMin),
    },
    { label: t('exposure:field.inspectorName'), value: inspectorName },
    { label: t('exposure:field.companyName'), value: companyName },
  ]);

  return renderDocument(
    {
      kind: t('assessment:report.kind'),
      title: assessment.name,
      summary: [fields, result?.summary ?? renderParagraph(t('assessment:tasks.emptyTitle'))],
      details: result?.details,
    },
    context,
  );
}
