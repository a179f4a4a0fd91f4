import type { Formatter } from '@/application/localization/formatter';
import { isTooShortForTwa } from '@/domain/exposure/shift-exposure';
import { getStandard } from '@/domain/exposure/standard';
import { getResultStatus } from '@/domain/exposure/verdict';
import { calculateRoomRating } from '@/domain/room-rating/room-rating';
import type { Session } from '@/domain/session/session';
import { getFigure } from '@/features/common/text/figures';
import { formatRoomRating } from '@/features/common/text/room-rating-text';
import { describeTarget } from '@/features/common/text/room-text';

const ROW_FIGURE_IDS = ['leq', 'peak', 'twaShort'] as const;

function joinDetails(details: readonly (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** The rating on the target's scale, or NC without a target. */
function describeRoomResult({ octaveBandLevelsDb, roomTarget }: Session, formatter: Formatter) {
  if (octaveBandLevelsDb === null) return null;
  const rating = calculateRoomRating(roomTarget?.scale ?? 'NC', octaveBandLevelsDb);
  const target = roomTarget && describeTarget(roomTarget, octaveBandLevelsDb, formatter);
  return {
    text: joinDetails([formatRoomRating(rating, formatter), target && target.result]),
    tone: target?.tone,
  };
}

export function describeSessionRow(session: Session, formatter: Formatter) {
  const { t } = formatter;
  const status = getResultStatus(session);
  const statusLabel = t(`exposure:status.${status}`);
  const caption = joinDetails([
    formatter.formatTime(Date.parse(session.startedAt), session.utcOffsetMin),
    formatter.formatShortDuration(session.durationSec),
    getStandard(session.standardId).label,
    // An auto-name already holds one of these.
    ...[session.site, session.room, session.machine].filter(
      (location) => location && !session.name.includes(location),
    ),
    isTooShortForTwa(session.durationSec) ? t('exposure:tooShort') : null,
  ]);
  const figures = ROW_FIGURE_IDS.map((id) => getFigure(id, session, formatter));
  const room = describeRoomResult(session, formatter);
  const accessibilityLabel = [
    session.name,
    statusLabel,
    caption,
    ...figures.map(({ label, value }) => `${label} ${value}`),
    ...(room ? [room.text] : []),
  ].join(', ');

  return { status, statusLabel, caption, figures, room, accessibilityLabel };
}
