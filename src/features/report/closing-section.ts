import type { Formatter } from '@/application/localization/formatter';
import { getStandard, getThresholdDb } from '@/domain/exposure/standard';
import { getPelDoseRow, listQualityRows } from '@/features/common/text/fact-rows';
import { listStandardParameters } from '@/features/common/text/standard-parameters';

import { html, type Html } from './html';
import type { SessionReport } from './load-session-report';
import type { ReportContext } from './report-document';
import {
  renderColumns,
  renderKeyValues,
  renderNote,
  renderSection,
  renderSignature,
} from './report-parts';

function renderMethod(report: SessionReport, formatter: Formatter): Html {
  const { session } = report;
  const { t } = formatter;
  const standard = getStandard(session.standardId);
  const hours = formatter.formatNumber(session.shiftHours);

  return renderSection(t('report:method'), [
    renderKeyValues([
      { label: t('exposure:parameter.standard'), value: standard.citation },
      ...listStandardParameters(standard, getThresholdDb(standard, session.doseThreshold), t),
      { label: t('exposure:field.shiftHours'), value: t('duration.hours', { hours }) },
      getPelDoseRow(report, formatter),
    ]),
    renderNote(t('detail:measurement.assumption', { hours })),
  ]);
}

function renderDataQuality(report: SessionReport, formatter: Formatter): Html {
  const { osVersion, appVersion, wasRecovered } = report.session;
  const { t } = formatter;

  return renderSection(t('detail:quality.title'), [
    renderKeyValues([
      ...listQualityRows(report, formatter),
      { label: t('report:osVersion'), value: osVersion },
      { label: t('report:appVersion'), value: appVersion },
    ]),
    wasRecovered && renderNote(t('detail:quality.recovered')),
  ]);
}

/** One unbreakable block, so that the signature line is never alone on the last page. */
export function renderClosingSection(report: SessionReport, { formatter }: ReportContext): Html {
  return html`<section>
    ${renderColumns([renderMethod(report, formatter), renderDataQuality(report, formatter)])}
    ${renderSignature(formatter.t)}
  </section>`;
}
