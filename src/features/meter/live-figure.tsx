import { useShallow } from 'zustand/react/shallow';

import type { LiveState, LiveStore } from '@/application/recording/measurement';
import type { SessionHeader } from '@/domain/session/session';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { ExplainedMetric } from '@/features/common/results/figure-metric';
import { type FigureId, getFigure } from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

export type LiveSource = {
  liveStore: LiveStore;
  rules: Pick<SessionHeader, 'standardId' | 'doseThreshold' | 'shiftHours'>;
};

type LiveFigureProps = LiveSource & { id: FigureId; hasUnit?: boolean };

/** Renders only when its formatted text changes. */
export function LiveFigure({ id, liveStore, rules, hasUnit }: LiveFigureProps) {
  const formatter = useFormatter();
  const figure = useFocusedStore(
    liveStore,
    'summary',
    useShallow((summary: LiveState['summary']) =>
      getFigure(id, summary && { ...rules, ...summary }, formatter),
    ),
  );
  return <ExplainedMetric id={id} {...figure} hasUnit={hasUnit} />;
}
