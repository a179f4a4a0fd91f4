import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, seriesStyles, tones } from '../tokens';
import { type Bar, type ChartBand, layoutBandChart } from './band-chart-geometry';
import { ChartFrame, type ChartFrameProps, type ChartSize } from './chart-frame';
import { ChartLabel } from './chart-label';
import { CHART_LINE_HEIGHT } from './level-axis';
import { LevelGrid } from './level-grid';

type BandChartProps = ChartFrameProps & {
  /** A less certain band is fainter and has an asterisk, which the screen explains in a note. */
  bands: readonly ChartBand[];
  /** Names the target curve, such as "NC 35". */
  targetLabel?: string;
};

export function BandChart({ summary, height, ...plotProps }: BandChartProps) {
  return (
    <ChartFrame summary={summary} height={height}>
      {(size) => <BandPlot {...plotProps} size={size} />}
    </ChartFrame>
  );
}

function BandPlot({
  bands,
  targetLabel,
  size,
}: Omit<BandChartProps, keyof ChartFrameProps> & { size: ChartSize }) {
  const geometry = layoutBandChart(bands, size);
  const { plot, targetPath, targetPoints } = geometry;

  return (
    <Svg {...size}>
      <LevelGrid plot={plot} ticks={geometry.levelTicks} />
      {geometry.bands.map(({ label, centreX, isLessCertain, bar, secondBar }) => (
        <G key={label}>
          <G opacity={isLessCertain ? 0.5 : 1}>
            {bar && <BandBar bar={bar} color={seriesStyles[0].color} isFilled />}
            {secondBar && (
              <BandBar bar={secondBar} color={seriesStyles[1].color} isFilled={false} />
            )}
          </G>
          <ChartLabel
            x={centreX}
            y={size.height - CHART_LINE_HEIGHT / 2}
            text={isLessCertain ? `${label}*` : label}
            anchor="middle"
          />
        </G>
      ))}
      {targetPath !== '' && (
        <G>
          <Path
            d={targetPath}
            fill="none"
            stroke={colors.background}
            strokeWidth={4}
            strokeLinejoin="round"
          />
          <Path
            d={targetPath}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray="5 3"
          />
          {targetPoints.map(({ x, y }) => (
            <Circle key={x} cx={x} cy={y} r={3} fill={colors.text} stroke={colors.background} />
          ))}
          {targetLabel ? (
            <ChartLabel
              x={plot.right}
              y={CHART_LINE_HEIGHT / 2 - 1}
              text={`– – ${targetLabel}`}
              anchor="end"
              color="default"
              isStrong
            />
          ) : null}
        </G>
      )}
    </Svg>
  );
}

function BandBar({ bar, color, isFilled }: { bar: Bar; color: string; isFilled: boolean }) {
  const { x, y, width, height, isAboveTarget } = bar;
  const barColor = isAboveTarget ? tones.action.foreground : color;

  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={height}
      stroke={barColor}
      fill={isFilled ? barColor : 'none'}
    />
  );
}
