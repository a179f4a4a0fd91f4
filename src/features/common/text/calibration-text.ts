import type { Formatter } from '@/application/localization/formatter';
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
