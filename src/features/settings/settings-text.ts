import type { Formatter } from '@/application/localization/formatter';
import type { Choice } from '@/design-system/choice';

const SUSTAINED_DURATIONS_SEC = [5, 10, 30, 60, 120, 300, 600, 900];

/** Includes `currentSec`, which a restored backup can set to any duration. */
export function listSustainedDurationOptions(
  currentSec: number,
  { formatDuration }: Formatter,
): Choice<number>[] {
  return [...new Set([...SUSTAINED_DURATIONS_SEC, currentSec])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
}

export function describeLastBackup(
  lastBackupAt: string | null,
  utcOffsetMin: number,
  { t, formatDate }: Formatter,
): string {
  if (lastBackupAt === null) return t('settings:backup.never');
  return t('settings:backup.last', { date: formatDate(Date.parse(lastBackupAt), utcOffsetMin) });
}
