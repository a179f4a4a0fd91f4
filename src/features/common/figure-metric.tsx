import { useState } from 'react';

import { Metric } from '@/design-system/metric';
import { type Term, TermSheet } from '@/features/knowledge/term-sheet';

import { type FigureId, getFigure, type SessionResult } from './text/figures';
import { useFormatter } from './use-formatter';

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

type FigureMetricProps = { id: FigureId; result: SessionResult | null; hasUnit?: boolean };

/** One figure of `result`. A tap explains its term in a sheet, without leaving the screen. */
export function FigureMetric({ id, result, hasUnit = true }: FigureMetricProps) {
  const { label, value, unit } = getFigure(id, result, useFormatter());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const term = FIGURE_TERMS[id];

  return (
    <>
      <Metric
        label={label}
        value={value}
        unit={hasUnit ? unit : undefined}
        onPress={term && (() => setIsSheetOpen(true))}
      />
      {term && isSheetOpen && <TermSheet term={term} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
