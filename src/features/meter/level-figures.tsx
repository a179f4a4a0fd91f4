import { memo } from 'react';

import { MetricGrid } from '@/design-system/metric-grid';

import { LiveFigure, type LiveSource } from './live-figure';

const FIGURE_IDS = ['leq', 'max', 'peak'] as const;

export const LevelFigures = memo(function LevelFigures(source: LiveSource) {
  return (
    <MetricGrid>
      {FIGURE_IDS.map((id) => (
        <LiveFigure key={id} id={id} hasUnit={false} {...source} />
      ))}
    </MetricGrid>
  );
});
