import type { Translate } from '@/application/localization/create-i18n';
import type { Formatter } from '@/application/localization/formatter';
import { calculateAllowedTimeSec } from '@/domain/exposure/dose';
import { calculateShiftDosePct, isTooShortForTwa } from '@/domain/exposure/shift-exposure';
import { getStandard, getThresholdDb } from '@/domain/exposure/standard';
import type { SessionHeader, SessionSummary } from '@/domain/session/session';

export const NO_VALUE = '—';

export type Figure = { label: string; value: string; unit?: string };

/** A completed session, or a live summary combined with its session's rules. */
export type SessionResult = SessionSummary &
  Pick<SessionHeader, 'standardId' | 'doseThreshold' | 'shiftHours'>;

const LEVEL_FIGURES = {
  leq: { property: 'leqDb', unit: 'dbA' },
  max: { property: 'maxDb', unit: 'dbA' },
  min: { property: 'minDb', unit: 'dbA' },
  peak: { property: 'peakDb', unit: 'dbA' },
  lceq: { property: 'lceqDb', unit: 'dbC' },
  lcPeak: { property: 'lcPeakDb', unit: 'dbC' },
} as const;

export type FigureId =
  | keyof typeof LEVEL_FIGURES
  | 'twa'
  | 'twaShort'
  | 'projectedTwa'
  | 'dose'
  | 'shiftDose'
  | 'allowedTime'
  | 'duration';

/** `isExact` is false for a placeholder or a bound, which "at least" must not qualify. */
type FigureValue = Omit<Figure, 'label'> & { isExact: boolean };

/** Appends "at least" to `label` where the true value may be higher, as after an overload. */
export function qualifyLabel(label: string, isLowerBound: boolean, t: Translate): string {
  return isLowerBound ? t('exposure:atLeast', { label }) : label;
}

/** "88.0 dB(A)". */
export function formatValueWithUnit({ value, unit }: Figure): string {
  return unit ? `${value} ${unit}` : value;
}

/** "TWA 88.0 dB(A)". */
export function describeFigure(figure: Figure): string {
  return `${figure.label} ${formatValueWithUnit(figure)}`;
}

/**
 * A TWA under the dose threshold says nothing about the real level, so only the bound is shown.
 * After an overload that upper bound does not hold.
 */
export function formatTwa(
  { twaDb, isOverloaded }: { twaDb: number | null; isOverloaded: boolean },
  thresholdDb: number | null,
  { t, formatDb }: Formatter,
): FigureValue {
  if (!isOverloaded && thresholdDb !== null && (twaDb === null || twaDb < thresholdDb)) {
    return { value: t('exposure:belowThreshold', { thresholdDb }), isExact: false };
  }
  if (twaDb === null) return { value: NO_VALUE, isExact: false };
  return { value: formatDb(twaDb), unit: t('units.dbA'), isExact: true };
}

export function getPelDoseLabel(isOverloaded: boolean, t: Translate): string {
  return qualifyLabel(t('exposure:figure.pelDose'), isOverloaded, t);
}

function formatFigureValue(id: FigureId, result: SessionResult, formatter: Formatter): FigureValue {
  const { t } = formatter;
  const standard = getStandard(result.standardId);
  const formatDose = (dosePct: number) => ({
    value: formatter.formatPctValue(dosePct),
    unit: t('units.percent'),
    isExact: true,
  });

  switch (id) {
    case 'twa':
    case 'twaShort':
    case 'projectedTwa':
      if (isTooShortForTwa(result.durationSec)) return { value: NO_VALUE, isExact: false };
      return formatTwa(
        { twaDb: result.twaDb, isOverloaded: result.overloadSec > 0 },
        getThresholdDb(standard, result.doseThreshold),
        formatter,
      );
    case 'shiftDose': {
      const shiftDosePct = calculateShiftDosePct(result.dosePct, result);
      return shiftDosePct === null ? { value: NO_VALUE, isExact: false } : formatDose(shiftDosePct);
    }
    case 'dose':
      return formatDose(result.dosePct);
    case 'allowedTime':
      return {
        value: formatter.formatAllowedTime(calculateAllowedTimeSec(result.leqDb, standard)),
        isExact: true,
      };
    case 'duration':
      return { value: formatter.formatDuration(result.durationSec), isExact: false };
    default: {
      const { property, unit } = LEVEL_FIGURES[id];
      return {
        value: formatter.formatDb(result[property]),
        unit: t(`units.${unit}`),
        isExact: true,
      };
    }
  }
}

/**
 * One figure as every screen and report shows it. After an overload the true levels are higher,
 * so the label says "at least". A null `result` (no second measured yet) gives a placeholder.
 */
export function getFigure(
  id: FigureId,
  result: SessionResult | null,
  formatter: Formatter,
): Figure {
  const label = formatter.t(`exposure:figure.${id}`);
  if (result === null) return { label, value: NO_VALUE };

  const { isExact, ...figure } = formatFigureValue(id, result, formatter);
  if (!isExact || result.overloadSec === 0 || id === 'min') return { label, ...figure };
  const qualifier = id === 'allowedTime' ? 'atMost' : 'atLeast';
  return { label: formatter.t(`exposure:${qualifier}`, { label }), ...figure };
}
