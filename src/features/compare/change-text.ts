import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { getBandLevelDb } from '@/domain/acoustics/octave-bands';
import { areLevelsComparable, calculateLeqChange } from '@/domain/comparison/session-comparison';
import { getStandard } from '@/domain/exposure/standard';
import { calculateBandChanges, MIN_CLEAR_CHANGE_DB } from '@/domain/room-rating/band-changes';
import { calculateRoomRating } from '@/domain/room-rating/room-rating';
import { ROOM_RATING_SCALES } from '@/domain/room-rating/room-target';
import type { Session } from '@/domain/session/session';
import { listChartBands } from '@/features/common/charts/chart-bands';
import { type Figure, getFigure } from '@/features/common/text/figures';
import { formatBandRowHeading, formatRoomRating } from '@/features/common/text/room-rating-text';

import { getSessionLetter } from './session-letter';

export type LeqChangeText = ReturnType<typeof describeLeqChange>;
export type BandChangesText = NonNullable<ReturnType<typeof describeBandChanges>>;

function formatChange(changeDb: number, { t, formatDb }: Formatter): string {
  if (changeDb === 0) return t('compare:change.none');
  return t(`compare:change.${changeDb < 0 ? 'quieter' : 'louder'}`, {
    changeDb: formatDb(Math.abs(changeDb)),
  });
}

export function describeLeqChange(before: Session, after: Session, formatter: Formatter) {
  const { t } = formatter;
  const { changeDb, isClear, hasComparableAllowedTime } = calculateLeqChange(before, after);
  const isComparable = areLevelsComparable([before, after]);
  const listFigures = (id: 'leq' | 'allowedTime'): Figure[] =>
    [before, after].map((session, index) => {
      const figure = getFigure(id, session, formatter);
      return { ...figure, label: `${getSessionLetter(index)} · ${figure.label}` };
    });
  const { label: standard, exchangeDb } = getStandard(before.standardId);
  // Two quiet rooms would both read "Over 24 h", which says nothing about the change.
  const allowedTimes = listFigures('allowedTime');
  const shouldShowAllowedTime =
    hasComparableAllowedTime &&
    allowedTimes.some(({ value }) => value !== formatter.formatAllowedTime(Infinity));
  const messages = [
    !isComparable && t('compare:change.unsound'),
    isComparable && !isClear && t('compare:change.unclear', { minChangeDb: MIN_CLEAR_CHANGE_DB }),
    shouldShowAllowedTime && t('compare:change.exchangeRate', { standard, exchangeDb }),
  ];
  // The verdict tones are not used: a quieter session can still be over the limit.
  const tone: Tone = isComparable && isClear ? 'primary' : 'neutral';

  return {
    tone,
    caption: t('compare:change.caption'),
    title: formatChange(changeDb, formatter),
    messages: messages.filter((message) => message !== false),
    figures: [...listFigures('leq'), ...(shouldShowAllowedTime ? allowedTimes : [])],
  };
}

/** Null unless both sessions have octave band levels. */
export function describeBandChanges(before: Session, after: Session, formatter: Formatter) {
  const { t, formatDb, formatSignedDb } = formatter;
  const beforeLevelsDb = before.octaveBandLevelsDb;
  const afterLevelsDb = after.octaveBandLevelsDb;
  if (beforeLevelsDb === null || afterLevelsDb === null) return null;

  const levelColumns = [beforeLevelsDb, afterLevelsDb];
  return {
    chartBands: listChartBands(beforeLevelsDb, null).map((band, bandIndex) => ({
      ...band,
      secondLevelDb: afterLevelsDb[bandIndex],
    })),
    headings: [
      t('bands:column.band'),
      getSessionLetter(0),
      getSessionLetter(1),
      t('compare:bands.change'),
    ],
    rows: calculateBandChanges(beforeLevelsDb, afterLevelsDb).map(
      ({ bandHz, changeDb, direction }) => [
        formatBandRowHeading(bandHz, formatter),
        ...levelColumns.map((levelsDb) => formatDb(getBandLevelDb(levelsDb, bandHz))),
        direction === 'noClearDifference'
          ? t('compare:bands.noClearDifference')
          : formatSignedDb(changeDb),
      ],
    ),
    ratings: levelColumns.map((levelsDb, index) =>
      [
        getSessionLetter(index),
        ...ROOM_RATING_SCALES.map((scale) =>
          formatRoomRating(calculateRoomRating(scale, levelsDb), formatter),
        ),
      ].join(' · '),
    ),
    notes: [
      t('compare:change.unclear', { minChangeDb: MIN_CLEAR_CHANGE_DB }),
      `* ${t('bands:methodLimits')}`,
    ],
  };
}
