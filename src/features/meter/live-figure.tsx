import type { LiveStore } from '@/application/recording/measurement';
import type { SessionHeader } from '@/domain/session/session';
import { FigureMetric } from '@/features/common/figure-metric';
import type { FigureId } from '@/features/common/text/figures';
import { useFocusedStore } from '@/features/common/use-focused-store';

export type LiveSource = {
  liveStore: LiveStore;
  rules: Pick<SessionHeader, 'standardId' | 'doseThreshold' | 'shiftHours'>;
};

export function LiveFigure({
  id,
  liveStore,
  rules,
  hasUnit,
}: LiveSource & { id: FigureId; hasUnit?: boolean }) {
  const summary = useFocusedStore(liveStore, (state) => state.summary);
  return <FigureMetric id={id} result={summary && { ...rules, ...summary }} hasUnit={hasUnit} />;
}
