import { getStatusTone } from '@/features/common/results/status-tone';
import { renderBandChart, renderBarSymbol } from '@/features/report/band-chart-svg';
import { html, type Html } from '@/features/report/html';
import { listThresholdLegendEntries, renderLevelChart } from '@/features/report/level-chart-svg';
import { getContentWidthPx } from '@/features/report/paper';
import { renderDocument, type ReportContext } from '@/features/report/report-document';
import {
  renderFigures,
  renderFinding,
  renderList,
  renderNote,
  renderSection,
  renderTable,
  renderTonedText,
} from '@/features/report/report-parts';
import { renderLegend, renderSeriesSymbol } from '@/features/report/svg-parts';

import type { BandChangesText } from './change-text';
import { type ComparisonText, describeComparison } from './comparison-text';
import type { Comparison } from './load-comparison';

const CHART_HEIGHT_PX = 180;

function renderNumberTable({ headings, rows }: { headings: string[]; rows: string[][] }): Html {
  return renderTable(
    headings.map((heading, index) => ({ heading, kind: index === 0 ? 'text' : 'number' })),
    rows,
  );
}

function renderSessions({ sessions }: ComparisonText, { formatter: { t } }: ReportContext): Html {
  const rows = sessions.map(({ title, startedAt, conditions, status }) => [
    html`<b>${title}</b>${renderNote(conditions)}`,
    startedAt,
    renderTonedText(t(`exposure:verdict.${status}`), getStatusTone(status)),
  ]);
  return renderSection(
    t('compare:inspections'),
    renderTable(
      [
        { heading: t('exposure:field.name') },
        { heading: t('report:date'), kind: 'label' },
        { heading: '', kind: 'number' },
      ],
      rows,
    ),
  );
}

function renderTimelines(text: ComparisonText, { formatter, paper }: ReportContext): Html {
  const size = { width: getContentWidthPx(paper), height: CHART_HEIGHT_PX };
  return renderSection(formatter.t('compare:timelines'), [
    renderLevelChart(text.chart, size, formatter.formatStopwatch),
    renderLegend([
      ...text.sessions.map(({ title }, index) => ({
        symbol: renderSeriesSymbol(index),
        label: title,
      })),
      ...listThresholdLegendEntries(text.chart.thresholds),
    ]),
    renderNote(formatter.t('compare:timelineNote')),
  ]);
}

function renderBandChanges(changes: BandChangesText, { formatter, paper }: ReportContext): Html {
  const size = { width: getContentWidthPx(paper), height: CHART_HEIGHT_PX };
  return renderSection(formatter.t('bands:title'), [
    renderBandChart(changes.chartBands, size),
    renderLegend(
      changes.ratings.map((label, index) => ({ symbol: renderBarSymbol(index), label })),
    ),
    renderNumberTable(changes),
    changes.notes.map(renderNote),
  ]);
}

export function renderComparisonReport(comparison: Comparison, context: ReportContext) {
  const { t } = context.formatter;
  const text = describeComparison(comparison, context.formatter);
  const { leqChange, bandChanges, caveats, metrics } = text;

  return renderDocument(
    {
      kind: t('report:kind'),
      title: t('compare:reportTitle'),
      summary: [
        leqChange && [
          renderFinding({ ...leqChange, advice: leqChange.caption, reasons: leqChange.messages }),
          renderFigures(leqChange.figures),
        ],
        caveats.length > 0 && renderSection(t('compare:caveat.title'), renderList(caveats)),
        renderSessions(text, context),
        renderSection(t('compare:metrics'), [
          renderNumberTable(metrics),
          metrics.note && renderNote(metrics.note),
        ]),
        renderTimelines(text, context),
      ],
      details: bandChanges && renderBandChanges(bandChanges, context),
    },
    context,
  );
}
