import standards from '@/content/standards.json';

export const STANDARD_IDS = ['osha', 'niosh', 'eu', 'nr15', 'kosha'] as const;
export type StandardId = (typeof STANDARD_IDS)[number];

export const DOSE_THRESHOLDS = ['published', 'actionLevel'] as const;
type DoseThreshold = (typeof DOSE_THRESHOLDS)[number];

export type Standard = {
  id: StandardId;
  label: string;
  citation: string;
  /** Level that gives a 100% dose in 8 h. */
  criterionDb: number;
  /** Level increase that halves the allowed time. */
  exchangeDb: number;
  actionDb: number;
  upperActionDb: number | null;
  limitDb: number;
  peakActionDb: number | null;
  upperPeakActionDb: number | null;
  peakCeilingDb: number;
  /** Highest permitted one-second LAeq, regardless of dose. */
  levelCeilingDb: number | null;
  /** Published level below which sound adds no dose; null integrates every level. */
  thresholdDb: number | null;
};

export function getStandard(id: StandardId): Standard {
  return { ...standards[id], id };
}

/** OSHA keeps 80 dB in both modes: 29 CFR 1910.95(d)(2)(i) defines its action level with it. */
export function getThresholdDb(standard: Standard, doseThreshold: DoseThreshold): number | null {
  const usesPublishedThreshold = doseThreshold === 'published' || standard.id === 'osha';
  return usesPublishedThreshold ? standard.thresholdDb : standard.actionDb;
}
