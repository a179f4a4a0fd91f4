import type { PrintDocument } from '@/application/ports/export';
import { getSessionNoise } from '@/domain/protector/protector-noise';
import { renderProtectorSection } from '@/features/protector/protector-section';

import { renderClosingSection } from './closing-section';
import { renderEventSection } from './event-section';
import type { HtmlContent } from './html';
import type { SessionReport } from './load-session-report';
import { renderDocument, type ReportContext } from './report-document';
import { renderParagraph, renderSection } from './report-parts';
import { renderBandSection } from './room-sections';
import { renderSessionSummary } from './session-summary';

/** Returns null or false when the section does not apply to the session. */
type RenderSection = (report: SessionReport, context: ReportContext) => HtmlContent;

const renderNotesSection: RenderSection = ({ session: { notes } }, { formatter: { t } }) =>
  notes !== null && renderSection(t('exposure:field.notes'), renderParagraph(notes));

const renderSessionProtector: RenderSection = ({ session, protectorCheck }, { formatter }) =>
  renderProtectorSection(protectorCheck, getSessionNoise(session), formatter);

/** The sections after page 1, in print order. */
const DETAIL_SECTIONS: readonly RenderSection[] = [
  renderBandSection,
  renderSessionProtector,
  renderNotesSection,
  renderEventSection,
  renderClosingSection,
];

export function renderSessionReport(report: SessionReport, context: ReportContext): PrintDocument {
  return renderDocument(
    {
      kind: context.formatter.t('report:kind'),
      title: report.session.name,
      summary: renderSessionSummary(report, context),
      details: DETAIL_SECTIONS.map((renderDetailSection) => renderDetailSection(report, context)),
    },
    context,
  );
}
