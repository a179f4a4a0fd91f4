import {
  type Bar,
  type ChartBand,
  layoutBandChart,
} from '@/design-system/charts/band-chart-geometry';
import { CHART_LINE_HEIGHT } from '@/design-system/charts/level-axis';
import { printColors, printTones } from '@/design-system/tokens';

import { html, type Html } from './html';
import { type ChartSize, renderLabel, renderLevelGrid, renderPath, renderSvg } from './svg-parts';

/** A bar above the target is the darkest, so that it stands out in greyscale too. */
function renderBar({ x, y, width, height, isAboveTarget }: Bar, seriesIndex: number): Html {
  const color = printTones[isAboveTarget ? 'action' : 'primary'].foreground;
  const opacity = isAboveTarget ? 0.8 : 0.35;
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    stroke="${color}"
    fill="${color}"
    fill-opacity="${seriesIndex === 0 ? opacity : 0}"
  />`;
}

/** A legend symbol for the filled bars (index 0) or the outlined bars (index 1). */
export function renderBarSymbol(seriesIndex: number): Html {
  return renderBar({ x: 6, y: 2, width: 12, height: 12, isAboveTarget: false }, seriesIndex);
}

/** The band chart of the screens, in print colours. `targetLabel` names the curve. */
export function renderBandChart(
  bands: readonly ChartBand[],
  size: ChartSize,
  targetLabel?: string,
): Html {
  const geometry = layoutBandChart(bands, size);
  const { plot, targetPath, targetPoints } = geometry;
  const { text, background } = printColors;
  const bandLabelY = size.height - CHART_LINE_HEIGHT / 2;

  return renderSvg(size, [
    renderLevelGrid(plot, geometry.levelTicks),
    geometry.bands.map(({ label, centreX: x, isLessCertain, bar, secondBar }) => [
      bar && renderBar(bar, 0),
      secondBar && renderBar(secondBar, 1),
      renderLabel(isLessCertain ? `${label}*` : label, { x, y: bandLabelY, anchor: 'middle' }),
    ]),
    renderPath(targetPath, background, { width: 3 }),
    renderPath(targetPath, text, { width: 1.4, dashArray: '5 3' }),
    targetPoints.map(
      ({ x, y }) =>
        html`<circle cx="${x}" cy="${y}" r="3" fill="${text}" stroke="${background}" />`,
    ),
    targetLabel &&
      renderLabel(`– – ${targetLabel}`, {
        x: plot.right,
        y: CHART_LINE_HEIGHT / 2 - 1,
        anchor: 'end',
        color: text,
        isStrong: true,
      }),
  ]);
}
