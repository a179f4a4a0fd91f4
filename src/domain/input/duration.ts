import { parseDecimal } from './decimal';

const SECONDS_PER_UNIT = { hours: 3600, minutes: 60 } as const;

const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const HOURS_PATTERN = /^([\d.,]+)\s*(?:h|hrs?|hours?)(?:\s*([\d.,]+)\s*(?:m|mins?|minutes?)?)?$/;
const MINUTES_PATTERN = /^([\d.,]+)\s*(?:m|mins?|minutes?)$/;

export type DurationUnit = keyof typeof SECONDS_PER_UNIT;

function splitUnits(text: string, defaultUnit: DurationUnit): { hours?: string; minutes?: string } {
  const hoursMatch = CLOCK_PATTERN.exec(text) ?? HOURS_PATTERN.exec(text);
  if (hoursMatch) return { hours: hoursMatch[1], minutes: hoursMatch[2] };
  const minutesMatch = MINUTES_PATTERN.exec(text);
  return minutesMatch ? { minutes: minutesMatch[1] } : { [defaultUnit]: text };
}

/**
 * Parses `90 min`, `1.5 h`, `1,5 h`, `1 h 30` or `1:30` to whole seconds. A bare number is in
 * `defaultUnit`. Returns null for anything else, including a negative number.
 */
export function parseDurationSec(text: string, defaultUnit: DurationUnit): number | null {
  const parts = splitUnits(text.normalize('NFKC').trim().toLowerCase(), defaultUnit);
  const hours = parseDecimal(parts.hours ?? '0');
  const minutes = parseDecimal(parts.minutes ?? '0');
  if (hours === null || minutes === null || hours < 0 || minutes < 0) return null;
  return Math.round(hours * SECONDS_PER_UNIT.hours + minutes * SECONDS_PER_UNIT.minutes);
}
