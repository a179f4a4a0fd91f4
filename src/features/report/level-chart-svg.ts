import { CHART_LINE_HEIGHT } from '@/design-system/charts/level-axis';
import {
  layoutLevelChart,
  type LevelChartData,
  type LevelChartGeometry,
  MARK_RADIUS,
} from '@/design-system/charts/level-chart-geometry';
import { printColors, printTones } from '@/design-system/tokens';

import { html, type Html, type HtmlContent } from './html';
import {
  type ChartSize,
  renderLabel,
  renderLevelGrid,
  renderPath,
  renderSeriesLine,
  renderSvg,
} from './svg-parts';

const THRESHOLD_LABEL_SPACING_PX = 150;

/** The patterns tell the lines apart in greyscale. */
const THRESHOLD_STROKES = {
  action: { width: 1, dashArray: '4 3' },
  overLimit: { width: 1.4, dashArray: 'none' },
};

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

/**
 * A page is wide and its chart can be low, so action levels are labelled side by side, each on its
 * own line. Stacked as on a screen, a label could land on another level's line.
 */
function renderThresholdLabels({ thresholds }: LevelChartGeometry): HtmlContent {
  return [...thresholds].reverse().map(({ label, labelX, labelY, y, tone }, index) => {
    const position =
      tone === 'action'
        ? { x: labelX + index * THRESHOLD_LABEL_SPACING_PX, y }
        : { x: labelX, y: labelY };
    return renderLabel(label, {
      ...position,
      color: printTones[tone].foreground,
      isStrong: true,
      hasHalo: true,
    });
  });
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
    thresholds.map(({ y, tone }) =>
      renderPath(
        `M${plot.left} ${y}H${plot.right}`,
        printTones[tone].foreground,
        THRESHOLD_STROKES[tone],
      ),
    ),
    renderMarkers(geometry),
    renderThresholdLabels(geometry),
    geometry.timeTicks.map(({ t, x, anchor }) => [
      renderPath(`M${x} ${plot.bottom}v4`, printColors.textSecondary),
      renderLabel(formatTime(t), { x, y: timeLabelY, anchor }),
    ]),
  ]);
}
