import type { StandardId } from './standard';

/** The EU and the EEA, and the United Kingdom, whose 2005 regulations have the same values. */
const EU_DIRECTIVE_REGIONS =
  'AT BE BG CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK';

const STANDARDS_BY_REGION = new Map<string, StandardId>([
  ['US', 'osha'],
  ['BR', 'nr15'],
  ['KR', 'kosha'],
  ...EU_DIRECTIVE_REGIONS.split(' ').map((regionCode) => [regionCode, 'eu'] as const),
]);

/**
 * The default standard for an ISO 3166-1 `regionCode`. A region without a bundled standard gets
 * NIOSH, whose 85 dB criterion and 3 dB exchange rate most national rules share.
 */
export function getRegionalStandardId(regionCode: string | null): StandardId {
  if (regionCode === null) return 'osha';
  return STANDARDS_BY_REGION.get(regionCode) ?? 'niosh';
}
