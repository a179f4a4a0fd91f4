import { CHART_FONT_SIZE, type LevelTick } from '@/design-system/charts/level-axis';
import type { Rect } from '@/design-system/charts/scale';
import { printColors, seriesStyles } from '@/design-system/tokens';

import { html, type Html, type HtmlContent } from './html';

/** In CSS pixels. `getContentWidthPx` gives the full width of a page. */
export type ChartSize = { width: number; height: number };

type LabelOptions = {
  x: number;
  /** The vertical centre. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  isStrong?: boolean;
};

const LABEL_FONT_SIZE = CHART_FONT_SIZE - 2;

export function renderSvg({ width, height }: ChartSize, content: HtmlContent): Html {
  return html`<svg width="${width}" height="${height}" font-size="${LABEL_FONT_SIZE}">
    ${content}
  </svg>`;
}

export function renderLabel(text: string | number, options: LabelOptions): Html {
  const { x, y, anchor = 'start', color = printColors.textSecondary, isStrong } = options;
  return html`<text
    x="${x}"
    y="${y}"
    dy="0.35em"
    text-anchor="${anchor}"
    fill="${color}"
    font-weight="${isStrong ? 700 : 400}"
    >${text}</text
  >`;
}

export function renderPath(
  pathData: string,
  color: string,
  { width = 1, dashArray = 'none' } = {},
): Html {
  return html`<path
    d="${pathData}"
    fill="none"
    stroke="${color}"
    stroke-width="${width}"
    stroke-dasharray="${dashArray}"
    stroke-linejoin="round"
  />`;
}

export function renderLevelGrid(plot: Rect, ticks: readonly LevelTick[]): Html {
  return html`${ticks.map(({ levelDb, y }) => [
    renderPath(`M${plot.left} ${y}H${plot.right}`, printColors.hairline, { width: 0.6 }),
    renderLabel(levelDb, { x: plot.left - 6, y, anchor: 'end' }),
  ])}`;
}

export const SYMBOL_SIZE = { width: 24, height: 16 };

/** Each `symbol` is SVG content within SYMBOL_SIZE. */
export function renderLegend(entries: readonly { symbol: HtmlContent; label: string }[]): Html {
  const items = entries.map(
    ({ symbol, label }) => html`<span>${renderSvg(SYMBOL_SIZE, symbol)}${label}</span>`,
  );
  return html`<div class="legend note">${items}</div>`;
}

export function renderSeriesLine(pathData: string, seriesIndex: number): Html {
  const { printColor, dashArray } = seriesStyles[seriesIndex] ?? seriesStyles[0];
  return renderPath(pathData, printColor, { width: 1.2, dashArray });
}

/** A legend symbol for the level chart's series at `seriesIndex`. */
export function renderSeriesSymbol(seriesIndex: number): Html {
  return renderSeriesLine(`M0 ${SYMBOL_SIZE.height / 2}H${SYMBOL_SIZE.width}`, seriesIndex);
}
