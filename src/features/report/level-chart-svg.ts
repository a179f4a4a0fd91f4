import { CHART_LINE_HEIGHT } from '@/design-system/charts/level-axis';
import {
  layoutLevelChart,
  type LevelChartData,
  type LevelChartGeometry,
  MARK_RADIUS,
} from '@/design-system/charts/level-chart-geometry';
import { type Threshold, THRESHOLD_DASH_ARRAYS } from '@/design-system/charts/threshold-layout';
import { printColors, printTones } from '@/design-system/tokens';

import { html, type Html, type HtmlContent } from './html';
import {
  type ChartSize,
  renderLabel,
  renderLevelGrid,
  renderPath,
  renderSeriesLine,
  renderSvg,
  SYMBOL_SIZE,
} from './svg-parts';

function renderThresholdLine(pathData: string, tone: Threshold['tone']): Html {
  return renderPath(pathData, printTones[tone].foreground, {
    width: 1.2,
    dashArray: THRESHOLD_DASH_ARRAYS[tone],
  });
}

export function listThresholdLegendEntries(thresholds: readonly Threshold[]) {
  return thresholds.map(({ label, tone }) => ({
    label,
    symbol: renderThresholdLine(`M0 ${SYMBOL_SIZE.height / 2}H${SYMBOL_SIZE.width}`, tone),
  }));
}

export function renderMarkBadge(label: string, centre: { x: number; y: number }): Html {
  return html`<circle
      cx="${centre.x}"
      cy="${centre.y}"
      r="${MARK_RADIUS}"
      fill="${printColors.text}"
    />
    ${renderLabel(label, { ...centre, anchor: 'middle', color: printColors.background, isStrong: true })}`;
}

export function renderPauseSymbol(x: number, top: number): Html {
  return renderPath(`M${x - 2} ${top}v9M${x + 2} ${top}v9`, printColors.text, { width: 2 });
}

function renderMarkers({ plot, marks, pauseXs }: LevelChartGeometry): HtmlContent {
  return [
    pauseXs.map((x) => [
      renderPath(`M${x} ${plot.top}V${plot.bottom - 14}`, printColors.text, { dashArray: '1 3' }),
      renderPauseSymbol(x, plot.bottom - 12),
    ]),
    marks.map(({ x, label, badge }) => [
      renderPath(`M${x} ${MARK_RADIUS * 2}V${plot.bottom}`, printColors.textSecondary, {
        width: 0.5,
      }),
      badge && renderMarkBadge(label, badge),
    ]),
  ];
}

/** The level chart of the screens, in print colours. `formatTime` labels a measured second. */
export function renderLevelChart(
  data: LevelChartData,
  size: ChartSize,
  formatTime: (t: number) => string,
): Html {
  const geometry = layoutLevelChart(data, size);
  const { plot, traces, thresholds } = geometry;
  const timeLabelY = size.height - CHART_LINE_HEIGHT / 2;

  return renderSvg(size, [
    traces.length === 1 &&
      html`<path d="${traces[0]?.areaPath}" fill="${printTones.primary.tint}" />`,
    renderLevelGrid(plot, geometry.levelTicks),
    traces.map(({ linePath }, seriesIndex) => renderSeriesLine(linePath, seriesIndex)),
    thresholds.map(({ y, tone }) => renderThresholdLine(`M${plot.left} ${y}H${plot.right}`, tone)),
    renderMarkers(geometry),
    geometry.timeTicks.map(({ t, x, anchor }) => [
      renderPath(`M${x} ${plot.bottom}v4`, printColors.textSecondary),
      renderLabel(formatTime(t), { x, y: timeLabelY, anchor }),
    ]),
  ]);
}
