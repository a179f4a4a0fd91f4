import { Metric } from '@/design-system/metric';

import { type FigureId, getFigure, type SessionResult } from './text/figures';
import { useFormatter } from './use-formatter';

type FigureMetricProps = { id: FigureId; result: SessionResult | null; hasUnit?: boolean };

export function FigureMetric({ id, result, hasUnit = true }: FigureMetricProps) {
  const { label, value, unit } = getFigure(id, result, useFormatter());
  return <Metric label={label} value={value} unit={hasUnit ? unit : undefined} />;
}
