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

type ExplainedMetricProps = Figure & { id: FigureId; hasUnit?: boolean };

/** A formatted figure. A tap explains its term in a sheet, without leaving the screen. */
export function ExplainedMetric({ id, unit, hasUnit = true, ...figure }: ExplainedMetricProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const term = FIGURE_TERMS[id];

  return (
    <>
      <Metric
        {...figure}
        unit={hasUnit ? unit : undefined}
        onPress={term && (() => setIsSheetOpen(true))}
      />
      {term && isSheetOpen && <TermSheet term={term} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

type FigureMetricProps = { id: FigureId; result: SessionResult | null; hasUnit?: boolean };

export function FigureMetric({ id, result, hasUnit }: FigureMetricProps) {
  const figure = getFigure(id, result, useFormatter());
  return <ExplainedMetric id={id} {...figure} hasUnit={hasUnit} />;
}
