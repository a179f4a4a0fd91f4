import type { Formatter } from '@/application/localization/formatter';
import { getBandLevelDb, OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import { calculateCurveLevelsDb } from '@/domain/room-rating/rating-curves';
import { calculateRoomRating, compareWithTarget } from '@/domain/room-rating/room-rating';
import { ROOM_RATING_SCALES, type RoomTarget } from '@/domain/room-rating/room-target';

import {
  describeTargetComparison,
  formatBand,
  formatBandRowHeading,
  formatRoomRating,
  formatRoomTarget,
} from './room-rating-text';

export function describeTarget(
  target: RoomTarget,
  bandLevelsDb: readonly number[],
  formatter: Formatter,
) {
  const comparison = compareWithTarget(target, bandLevelsDb);
  return {
    label: formatter.t('bands:target', { target: formatRoomTarget(target, formatter) }),
    result: describeTargetComparison(comparison, formatter),
    tone: comparison.status === 'meets' ? ('ok' as const) : ('action' as const),
  };
}

function createBandTable(
  bandLevelsDb: readonly number[],
  target: RoomTarget | null,
  formatter: Formatter,
) {
  const { t, formatDb } = formatter;
  const levelColumns = target ? [bandLevelsDb, calculateCurveLevelsDb(target)] : [bandLevelsDb];
  return {
    headings: [
      t('bands:column.band'),
      t('bands:column.level'),
      ...(target ? [t('bands:column.target')] : []),
    ],
    rows: OCTAVE_BANDS_HZ.map((bandHz) => [
      formatBandRowHeading(bandHz, formatter),
      ...levelColumns.map((levelsDb) => formatDb(getBandLevelDb(levelsDb, bandHz))),
    ]),
  };
}

/** The room rating as Detail and the PDF present it. */
export function describeRoom(
  bandLevelsDb: readonly number[],
  target: RoomTarget | null,
  formatter: Formatter,
) {
  const ratings = ROOM_RATING_SCALES.map((scale) => calculateRoomRating(scale, bandLevelsDb));
  return {
    ratings: ratings.map((rating) => ({
      value: formatRoomRating(rating, formatter),
      governingBand: formatter.t('bands:governingBand', {
        band: formatBand(rating.governingBandHz, formatter),
      }),
    })),
    target: target && describeTarget(target, bandLevelsDb, formatter),
    table: createBandTable(bandLevelsDb, target, formatter),
  };
}
