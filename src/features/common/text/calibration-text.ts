import type { Formatter } from '@/application/localization/formatter';
import type { Calibration } from '@/domain/calibration/calibration';
import type { SessionHeader } from '@/domain/session/session';

/** "Offset +2.5 dB" or "Not calibrated". */
export function describeCalibration(
  session: Pick<SessionHeader, 'calibratedAt' | 'calibrationOffsetDb'>,
  { t, formatSignedDb }: Formatter,
): string {
  if (session.calibratedAt === null) return t('exposure:calibration.none');
  return t('exposure:calibration.offset', {
    offsetDb: formatSignedDb(session.calibrationOffsetDb),
  });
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
