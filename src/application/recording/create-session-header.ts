import { getCurrentIsoTime } from '@/application/current-time';
import type { Services } from '@/application/ports/services';
import type { Calibration } from '@/domain/calibration/calibration';
import type { SessionHeader, SessionSetup } from '@/domain/session/session';
import type { Settings } from '@/domain/settings';

/** Copies everything that a session's results and report depend on. */
export function createSessionHeader(
  setup: SessionSetup,
  settings: Settings,
  calibration: Calibration | null,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
): SessionHeader {
  return {
    ...setup,
    ...device.info,
    id: device.generateUuid(),
    businessMode: settings.businessMode,
    doseThreshold: settings.doseThreshold,
    sustainedAboveDb: settings.sustainedAboveDb,
    sustainedMinSec: settings.sustainedMinSec,
    deviceReferenceDb: settings.deviceReferenceDb,
    inspectorName: settings.inspectorName,
    companyName: settings.companyName,
    calibrationOffsetDb: calibration?.offsetDb ?? 0,
    calibratedAt: calibration?.createdAt ?? null,
    referenceMeter: calibration?.referenceMeter ?? null,
    startedAt: getCurrentIsoTime(clock),
    utcOffsetMin: clock.getUtcOffsetMin(),
  };
}
