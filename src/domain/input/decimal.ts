const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/**
 * Parses a typed number: decimal point or comma, spaces around it or after its sign, a typographic
 * minus, full-width digits. Returns null for anything else, including exponents.
 */
export function parseDecimal(text: string): number | null {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(',', '.');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}

/** Both bounds are inclusive. */
export type NumberRange = { min: number; max: number };

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
