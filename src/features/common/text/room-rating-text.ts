import type { Formatter } from '@/application/localization/formatter';
import { isLessCertainBand, type OctaveBandHz } from '@/domain/acoustics/octave-bands';
import type { RoomRating, TargetComparison } from '@/domain/room-rating/room-rating';
import type { RoomTarget } from '@/domain/room-rating/room-target';

/** "125 Hz", "2 kHz". */
export function formatBand(bandHz: OctaveBandHz, { t }: Formatter): string {
  return bandHz < 1000
    ? t('bands:frequency.hz', { value: bandHz })
    : t('bands:frequency.khz', { value: bandHz / 1000 });
}

/** The asterisk refers to the note on less certain bands. */
export function formatBandRowHeading(bandHz: OctaveBandHz, formatter: Formatter): string {
  return formatBand(bandHz, formatter) + (isLessCertainBand(bandHz) ? ' *' : '');
}

/** "NC 35". */
export function formatRoomTarget({ scale, value }: RoomTarget, { t }: Formatter): string {
  return t('bands:rating.within', { scale, value });
}

/** "NC 46", "Below NC 15", "Above NC 70". */
export function formatRoomRating({ scale, value, range }: RoomRating, { t }: Formatter): string {
  return t(`bands:rating.${range}`, { scale, value });
}

export function describeTargetComparison(
  comparison: TargetComparison,
  formatter: Formatter,
): string {
  if (comparison.status === 'meets') return formatter.t('bands:meetsTarget');
  return formatter.t('bands:exceedsTarget', {
    excessDb: formatter.formatNumber(comparison.excessDb),
    band: formatBand(comparison.bandHz, formatter),
  });
}
