import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { colors, seriesStyles, tones } from '../tokens';
import type { ChartSize } from './chart-frame';
import { ChartLabel } from './chart-label';
import { CHART_LINE_HEIGHT } from './level-axis';
import { type LevelChartGeometry, MARK_RADIUS } from './level-chart-geometry';
import { LevelGrid } from './level-grid';
import { THRESHOLD_DASH_ARRAYS } from './threshold-layout';

type LevelPlotProps = {
  geometry: LevelChartGeometry;
  size: ChartSize;
  formatTime: (t: number) => string;
};

export function LevelPlot({ geometry, size, formatTime }: LevelPlotProps) {
  const { plot, highlight, thresholds, timeTicks } = geometry;

  return (
    <Svg {...size}>
      <LevelGrid plot={plot} ticks={geometry.levelTicks} />
      {highlight && (
        <Rect
          {...highlight}
          y={plot.top}
          height={plot.bottom - plot.top}
          fill={colors.text}
          fillOpacity={0.16}
          stroke={colors.text}
        />
      )}
      {thresholds.map(({ label, y, tone }) => (
        <Line
          key={label}
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={tones[tone].foreground}
          strokeDasharray={THRESHOLD_DASH_ARRAYS[tone]}
        />
      ))}
      <Traces geometry={geometry} />
      <Markers geometry={geometry} />
      {timeTicks.map(({ t, x, anchor }, index) => (
        <ChartLabel
          key={index}
          x={x}
          y={size.height - CHART_LINE_HEIGHT / 2}
          text={formatTime(t)}
          anchor={anchor}
        />
      ))}
    </Svg>
  );
}

const TRACE_STROKE = { fill: 'none', strokeWidth: 1.75, strokeLinejoin: 'round' } as const;

function Traces({ geometry: { plot, traces, limitY } }: { geometry: LevelChartGeometry }) {
  const clipId = useId();
  const [trace] = traces;

  // In an overlay, colour identifies the series, so it cannot also mean "over the limit".
  if (traces.length > 1) {
    return seriesStyles.map(({ color, dashArray }, index) => {
      const linePath = traces[index]?.linePath;
      return linePath ? (
        <Path
          key={color}
          d={linePath}
          {...TRACE_STROKE}
          stroke={color}
          strokeDasharray={dashArray}
        />
      ) : null;
    });
  }
  if (!trace?.linePath) return null;

  return (
    <G>
      <Path d={trace.areaPath} fill={tones.primary.foreground} fillOpacity={0.1} />
      <Path d={trace.linePath} {...TRACE_STROKE} stroke={tones.primary.foreground} />
      {limitY !== null && (
        // Keyed, so that a new clip always redraws the path that refers to it.
        <G key={limitY}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect x={0} y={0} width={plot.right} height={limitY} />
            </ClipPath>
          </Defs>
          <Path
            d={trace.linePath}
            {...TRACE_STROKE}
            strokeWidth={2}
            stroke={tones.overLimit.foreground}
            clipPath={`url(#${clipId})`}
          />
        </G>
      )}
    </G>
  );
}

function Markers({ geometry: { plot, marks, pauseXs } }: { geometry: LevelChartGeometry }) {
  return (
    <G>
      {pauseXs.map((x, index) => (
        <G key={index} stroke={colors.textTertiary}>
          <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom - 14} strokeDasharray="1 3" />
          <Path
            d={`M${x - 2} ${plot.bottom - 12}v9M${x + 2} ${plot.bottom - 12}v9`}
            strokeWidth={2}
          />
        </G>
      ))}
      {marks.map(({ x, label, badge }, index) => (
        <G key={index}>
          <Line
            x1={x}
            x2={x}
            y1={MARK_RADIUS * 2}
            y2={plot.bottom}
            stroke={colors.textSecondary}
            strokeOpacity={0.5}
          />
          {badge && (
            <Circle cx={badge.x} cy={badge.y} r={MARK_RADIUS} fill={colors.textSecondary} />
          )}
          {badge && (
            <ChartLabel {...badge} text={label} anchor="middle" color="onPrimary" isStrong />
          )}
        </G>
      ))}
    </G>
  );
}
