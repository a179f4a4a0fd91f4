import type { Formatter } from '@/application/localization/formatter';
import type { Choice } from '@/design-system/choice';
import type { Calibration } from '@/domain/calibration/calibration';
import { describeCalibration } from '@/features/common/text/calibration-text';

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

/** "Offset +2.5 dB · 8 January 2027" or "Not calibrated". */
export function describeActiveCalibration(
  calibration: Pick<Calibration, 'offsetDb' | 'createdAt'> | null,
  utcOffsetMin: number,
  formatter: Formatter,
): string {
  if (calibration === null) return formatter.t('exposure:calibration.none');
  const { offsetDb, createdAt } = calibration;
  return [
    describeCalibration({ calibratedAt: createdAt, calibrationOffsetDb: offsetDb }, formatter),
    formatter.formatDate(Date.parse(createdAt), utcOffsetMin),
  ].join(' · ');
}

export function describeLastBackup(
  lastBackupAt: string | null,
  utcOffsetMin: number,
  { t, formatDate }: Formatter,
): string {
  if (lastBackupAt === null) return t('settings:backup.never');
  return t('settings:backup.last', { date: formatDate(Date.parse(lastBackupAt), utcOffsetMin) });
}
