import type { Formatter } from '@/application/localization/formatter';
import { getStandard, type Standard } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';
import { createTimelineChart } from '@/features/common/charts/timeline-chart';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { describeTimeRange } from '@/features/common/text/fact-rows';
import { type Figure, type FigureId, getFigure } from '@/features/common/text/figures';
import { describeVerdict } from '@/features/common/text/verdict-text';

import type { Html, HtmlContent } from './html';
import {
  listThresholdLegendEntries,
  renderLevelChart,
  renderMarkBadge,
  renderPauseSymbol,
} from './level-chart-svg';
import { renderLevelDistributionSection } from './level-distribution-section';
import type { SessionReport } from './load-session-report';
import { getContentHeightPx, getContentWidthPx } from './paper';
import type { ReportContext } from './report-document';
import {
  type Field,
  hasLongField,
  renderColumns,
  renderFields,
  renderFigures,
  renderList,
  renderSection,
  renderVerdict,
} from './report-parts';
import { renderRoomRatingSection } from './room-sections';
import { renderLegend, renderSeriesSymbol, SYMBOL_SIZE } from './svg-parts';

/** The height of page 1 without the timeline. Long fields or a room rating make it `dense`. */
const RESERVED_HEIGHTS_PX = { regular: 735, dense: 805 };
const FIGURE_COLUMN_COUNT = 6;

function listFields(session: Session, formatter: Formatter): Field[] {
  const { t } = formatter;
  const createField = (
    name: 'client' | 'site' | 'room' | 'machine' | 'inspectorName' | 'companyName',
  ) => ({
    label: t(`exposure:field.${name}`),
    value: session[name],
  });

  return [
    ...(['client', 'site', 'room', 'machine'] as const).map(createField),
    {
      label: t('report:date'),
      value: formatter.formatDate(Date.parse(session.startedAt), session.utcOffsetMin),
    },
    { label: t('detail:metadata.time'), value: describeTimeRange(session, formatter) },
    getFigure('duration', session, formatter),
    { label: t('exposure:parameter.standard'), value: getStandard(session.standardId).citation },
    ...(['inspectorName', 'companyName'] as const).map(createField),
    { label: t('detail:quality.calibration'), value: describeCalibration(session, formatter) },
  ];
}

/** The three levels that matter most under `standard`. */
function listLimitFigures(standard: Standard, { t }: Formatter): Figure[] {
  const levels = [
    ['actionLevel', standard.actionDb, 'dbA'],
    ['upperActionLevel', standard.upperActionDb, 'dbA'],
    ['limit', standard.limitDb, 'dbA'],
    ['peakCeiling', standard.peakCeilingDb, 'db'],
  ] as const;

  return levels
    .filter(([, levelDb]) => levelDb !== null)
    .slice(0, 3)
    .map(([name, levelDb, unit]) => ({
      label: t(`exposure:parameter.${name}`),
      value: String(levelDb),
      unit: t(`units.${unit}`),
    }));
}

function renderTimeline(
  report: SessionReport,
  { formatter, paper }: ReportContext,
  height: number,
): Html {
  const { t } = formatter;
  const chart = createTimelineChart(report, formatter);
  const centre = { x: SYMBOL_SIZE.width / 2, y: SYMBOL_SIZE.height / 2 };
  const pointDurationSec = report.timeline[0]?.endT ?? 1;
  const traceLabel =
    pointDurationSec === 1
      ? t('report:timeline.trace')
      : t('report:timeline.maxTrace', { duration: formatter.formatDuration(pointDurationSec) });
  const markEntry = { symbol: renderMarkBadge('1', centre), label: t('exposure:event.mark') };
  const pauseEntry = { symbol: renderPauseSymbol(centre.x, 3), label: t('exposure:event.pause') };

  return renderSection(t('report:timeline.title'), [
    renderLevelChart(chart, { width: getContentWidthPx(paper), height }, chart.formatTime),
    renderLegend([
      { symbol: renderSeriesSymbol(0), label: traceLabel },
      ...listThresholdLegendEntries(chart.thresholds),
      ...(report.marks.length > 0 ? [markEntry] : []),
      ...(report.pauses.length > 0 ? [pauseEntry] : []),
    ]),
  ]);
}

/** Page 1. Everything up to the timeline fits it; what follows moves to page 2 if necessary. */
export function renderSessionSummary(report: SessionReport, context: ReportContext): HtmlContent {
  const { session } = report;
  const { formatter, paper } = context;
  const standard = getStandard(session.standardId);
  const verdict = describeVerdict(session, standard, formatter.t);
  const fields = listFields(session, formatter);
  const isDense = hasLongField(fields) || session.octaveBandLevelsDb !== null;
  const reservedHeightPx = RESERVED_HEIGHTS_PX[isDense ? 'dense' : 'regular'];
  const listFigures = (...ids: FigureId[]) => ids.map((id) => getFigure(id, session, formatter));
  const figures = [
    ...listFigures('dose', 'shiftDose', 'allowedTime'),
    ...listLimitFigures(standard, formatter),
    ...listFigures('leq', 'max', 'min', 'peak', 'lcPeak', 'lceq'),
  ];

  return [
    renderFields(fields),
    renderVerdict(verdict, getFigure('twa', session, formatter)),
    renderSection(formatter.t('report:results'), renderFigures(figures, FIGURE_COLUMN_COUNT)),
    renderTimeline(report, context, getContentHeightPx(paper) - reservedHeightPx),
    renderRoomRatingSection(report, context),
    renderColumns([
      renderSection(formatter.t('exposure:nextSteps.title'), renderList(verdict.nextSteps)),
      renderLevelDistributionSection(report, context),
    ]),
  ];
}
