import { Text } from 'react-native-svg';

import { type ForegroundColor, getForegroundColor } from '../app-text';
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
};

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'start',
  color = 'tertiary',
  isStrong = false,
}: ChartLabelProps) {
  const { fontFamily = 'system-ui', fontWeight } = useTextStyle(isStrong ? 'smallStrong' : 'small');

  return (
    <Text
      x={x}
      y={y + CHART_FONT_SIZE * 0.35}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontWeight={fontWeight}
      fontSize={CHART_FONT_SIZE}
      fill={getForegroundColor(color)}
    >
      {String(text)}
    </Text>
  );
}
