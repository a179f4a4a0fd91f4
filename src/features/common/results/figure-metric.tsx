import { useState } from 'react';

import { Metric } from '@/design-system/metric';
import { type Term, TermSheet } from '@/features/common/help/term-sheet';
import {
  type Figure,
  type FigureId,
  getFigure,
  type SessionResult,
} from '@/features/common/text/figures';
import { useFormatter } from '@/features/common/use-formatter';

/** Max, Min and Duration need no explanation. */
const FIGURE_TERMS: Partial<Record<FigureId, Term>> = {
  leq: 'leq',
  peak: 'peak',
  lceq: 'cWeighting',
  lcPeak: 'cWeighting',
  twa: 'twa',
  twaShort: 'twa',
  projectedTwa: 'twa',
  dose: 'dose',
  shiftDose: 'dose',
  allowedTime: 'allowedTime',
};

/** A formatted figure. A tap explains its term in a sheet, without leaving the screen. */
export function ExplainedMetric({ id, ...figure }: Figure & { id: FigureId }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const term = FIGURE_TERMS[id];

  return (
    <>
      <Metric {...figure} onPress={term && (() => setIsSheetOpen(true))} />
      {term && isSheetOpen && <TermSheet term={term} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

type FigureMetricProps = { id: FigureId; result: SessionResult | null; hasUnit?: boolean };

export function FigureMetric({ id, result, hasUnit = true }: FigureMetricProps) {
  const { unit, ...figure } = getFigure(id, result, useFormatter());
  return <ExplainedMetric id={id} {...figure} unit={hasUnit ? unit : undefined} />;
}
