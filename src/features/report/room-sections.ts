import { bindUnits } from '@/design-system/bind-units';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { describeRoom } from '@/features/common/text/room-text';

import { renderBandChart } from './band-chart-svg';
import type { HtmlContent } from './html';
import type { SessionReport } from './load-session-report';
import { getContentWidthPx } from './paper';
import type { ReportContext } from './report-document';
import {
  type Column,
  renderColumns,
  renderFigures,
  renderNote,
  renderSection,
  renderTable,
  renderTonedText,
} from './report-parts';
import { COLUMN_GAP_PX } from './report-styles';

const CHART_HEIGHT_PX = 185;

export function renderRoomRatingSection(
  { session }: SessionReport,
  { formatter }: ReportContext,
): HtmlContent {
  if (session.octaveBandLevelsDb === null) return null;

  const { ratings, target } = describeRoom(
    session.octaveBandLevelsDb,
    session.roomTarget,
    formatter,
  );
  const figures = [
    ...ratings.map(({ value, governingBand }) => ({ label: '', value, unit: governingBand })),
    ...(target
      ? [{ label: target.label, value: renderTonedText(bindUnits(target.result), target.tone) }]
      : []),
  ];
  return renderSection(formatter.t('detail:room.title'), renderFigures(figures, figures.length));
}

export function renderBandSection(
  { session }: SessionReport,
  { formatter, paper }: ReportContext,
): HtmlContent {
  const { octaveBandLevelsDb, roomTarget } = session;
  if (octaveBandLevelsDb === null) return null;

  const { t } = formatter;
  const { target, table } = describeRoom(octaveBandLevelsDb, roomTarget, formatter);
  const width = (getContentWidthPx(paper) - COLUMN_GAP_PX) / 2;
  const bands = listChartBands(octaveBandLevelsDb, roomTarget);
  const columns = table.headings.map((heading, index): Column => ({
    heading,
    kind: index === 0 ? 'label' : 'number',
  }));

  return renderSection(t('bands:title'), [
    renderColumns([
      renderBandChart(bands, { width, height: CHART_HEIGHT_PX }, target?.label),
      renderTable(columns, table.rows),
    ]),
    renderNote(`* ${t('bands:methodLimits')} ${t('bands:separateFromVerdict')}`),
  ]);
}
