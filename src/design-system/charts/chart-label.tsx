import { Text } from 'react-native-svg';

import { getForegroundColor, type ForegroundColor } from '../app-text';
import { colors } from '../tokens';
import { useTextStyle } from '../use-text-style';
import { CHART_FONT_SIZE } from './level-axis';

type ChartLabelProps = {
  x: number;
  /** The vertical centre. */
  y: number;
  text: string | number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ForegroundColor;
  isStrong?: boolean;
  /** Keeps the text legible where a trace or curve crosses it. */
  hasHalo?: boolean;
};

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'start',
  color = 'tertiary',
  isStrong = false,
  hasHalo = false,
}: ChartLabelProps) {
  const { fontFamily = 'system-ui', fontWeight } = useTextStyle(isStrong ? 'smallStrong' : 'small');
  const textProps = {
    x,
    y: y + CHART_FONT_SIZE * 0.35,
    textAnchor: anchor,
    fontFamily,
    fontWeight,
    fontSize: CHART_FONT_SIZE,
  };

  return (
    <>
      {hasHalo && (
        <Text
          {...textProps}
          fill={colors.background}
          stroke={colors.background}
          strokeWidth={4}
          strokeLinejoin="round"
        >
          {String(text)}
        </Text>
      )}
      <Text {...textProps} fill={getForegroundColor(color)}>
        {String(text)}
      </Text>
    </>
  );
}
