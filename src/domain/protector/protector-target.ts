import type { StandardId } from '@/domain/exposure/standard';

import type { ProtectorMethod } from './attenuation';

export type ProtectorTarget = { levelDb: number; isInclusive: boolean; citation: string };

/** EN 458: below this level a protector masks speech and warning signals. */
export const OVER_PROTECTION_DB = 70;

const TARGETS: Record<StandardId, ProtectorTarget> = {
  // Paragraph (j) accepts 90 dB, but requires 85 dB after a standard threshold shift.
  // The wearer's audiogram is unknown, so the target is the level that satisfies both.
  osha: { levelDb: 85, isInclusive: true, citation: '29 CFR 1910.95(j)' },
  niosh: { levelDb: 85, isInclusive: false, citation: 'NIOSH 98-126' },
  // The guidance aims for 70 to 80 dB, well under the limit of 2003/10/EC Article 7.
  eu: { levelDb: 80, isInclusive: true, citation: 'HSE (UK)' },
  // CLT Article 191 II: protection must bring the exposure within the tolerance limit of NR-15.
  nr15: { levelDb: 85, isInclusive: true, citation: 'CLT Art. 191, NR-15' },
  // Article 512 of the MOEL safety and health rules defines noise work from 85 dB.
  kosha: { levelDb: 85, isInclusive: false, citation: 'MOEL Art. 512' },
};

/** The SNR method is HSE's, so it keeps HSE's target, the strictest, under every standard. */
export function getProtectorTarget(standardId: StandardId, method: ProtectorMethod) {
  return TARGETS[method === 'snr' ? 'eu' : standardId];
}

export function meetsTarget(levelDb: number, target: ProtectorTarget): boolean {
  return target.isInclusive ? levelDb <= target.levelDb : levelDb < target.levelDb;
}
