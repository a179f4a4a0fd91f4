import { roundDb } from '@/domain/acoustics/decibels';
import type { Language } from '@/domain/language';

import type { Translate } from './create-i18n';

const MINUS_SIGN = '\u2212';

export function createNumberFormatter(language: Language, t: Translate) {
  // Constructing an Intl.NumberFormat is slow on Hermes, and the meter formats continuously.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  /** With the defaults: 8, 7.5, 0.25. Negative values get a true minus sign. */
  function formatNumber(
    value: number,
    { minimumFractionDigits = 0, maximumFractionDigits = 2 } = {},
  ): string {
    const cacheKey = `${minimumFractionDigits}:${maximumFractionDigits}`;
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(cacheKey, numberFormat);
    const magnitude = numberFormat.format(Math.abs(value));
    return value < 0 && /[1-9]/.test(magnitude) ? MINUS_SIGN + magnitude : magnitude;
  }

  function formatFixed(value: number, fractionDigits: number): string {
    return formatNumber(value, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  /** One decimal and no unit: 87.4, 90.0. */
  function formatDb(levelDb: number): string {
    return formatFixed(roundDb(levelDb), 1);
  }

  /** For offsets and differences: +2.5, −2.5, 0.0. */
  function formatSignedDb(differenceDb: number): string {
    return (roundDb(differenceDb) > 0 ? '+' : '') + formatDb(differenceDb);
  }

  /** A percentage without its sign, for layouts that set the unit apart: 0, <0.01, 0.42, 143. */
  function formatPctValue(valuePct: number): string {
    if (valuePct > 0 && valuePct < 0.005) return `<${formatFixed(0.01, 2)}`;
    if (valuePct === 0 || valuePct >= 9.95) return formatFixed(valuePct, 0);
    return formatFixed(valuePct, valuePct >= 0.995 ? 1 : 2);
  }

  /** 0%, 0.42%, 1.6%, 143%. */
  function formatPct(valuePct: number): string {
    return t('percentage', { value: formatPctValue(valuePct) });
  }

  return { formatNumber, formatDb, formatSignedDb, formatPctValue, formatPct };
}
