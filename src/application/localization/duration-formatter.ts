import type { Translate } from './create-i18n';

const MAX_ALLOWED_TIME_SEC = 24 * 3600;
/** Keeps a computed 14399.999999999998 s from reading as 3 h 59 min. */
const FLOAT_TOLERANCE_SEC = 1e-6;

function truncateToSeconds(durationSec: number): number {
  return Math.floor(durationSec + FLOAT_TOLERANCE_SEC);
}

function splitDuration(durationSec: number) {
  const totalSec = truncateToSeconds(durationSec);
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  };
}

/** Every duration is rounded down, because a rounded-up allowed time would permit an overdose. */
export function createDurationFormatter(t: Translate) {
  /** The two largest units: 7 s, 4 min 34 s, 18 min, 12 h 28 min, 32 h. */
  function formatDuration(durationSec: number): string {
    const parts = splitDuration(durationSec);
    if (parts.hours > 0) {
      return t(parts.minutes > 0 ? 'duration.hoursMinutes' : 'duration.hours', parts);
    }
    if (parts.minutes > 0) {
      return t(parts.seconds > 0 ? 'duration.minutesSeconds' : 'duration.minutes', parts);
    }
    return t('duration.seconds', parts);
  }

  /** For list rows; omits the seconds from one minute up: 7 s, 18 min, 1 h 5 min. */
  function formatShortDuration(durationSec: number): string {
    return formatDuration(durationSec < 60 ? durationSec : durationSec - (durationSec % 60));
  }

  /** As formatDuration, bounded by "Under 1 s" and "Over 24 h". Accepts Infinity. */
  function formatAllowedTime(allowedSec: number): string {
    const wholeSec = truncateToSeconds(allowedSec);
    if (wholeSec > MAX_ALLOWED_TIME_SEC) {
      return t('duration.over', { duration: formatDuration(MAX_ALLOWED_TIME_SEC) });
    }
    if (wholeSec < 1) return t('duration.under', { duration: formatDuration(1) });
    return formatDuration(allowedSec);
  }

  /** 0:07, 12:08, 1:02:03. */
  function formatStopwatch(elapsedSec: number): string {
    const { hours, minutes, seconds } = splitDuration(elapsedSec);
    const padToTwoDigits = (value: number) => String(value).padStart(2, '0');
    return hours > 0
      ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
      : `${minutes}:${padToTwoDigits(seconds)}`;
  }

  return { formatDuration, formatShortDuration, formatAllowedTime, formatStopwatch };
}
