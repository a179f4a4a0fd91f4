import { createStore } from 'zustand/vanilla';

import { getCurrentIsoTime } from '@/application/current-time';
import {
  type Calibration,
  type CalibrationInput,
  DEFAULT_DEVICE_REFERENCE_DB,
  OFFSET_RANGE_DB,
} from '@/domain/calibration/calibration';
import { isInRange } from '@/domain/input/decimal';

import type { Services } from './ports/services';
import type { CalibrationRepository } from './ports/storage';
import type { SettingsService } from './settings-service';

export async function loadCalibrationService(
  repository: CalibrationRepository,
  settings: SettingsService,
  { clock, device }: Services,
) {
  const { deviceModel } = device.info;
  const storedCalibration = await repository.findActiveCalibration();
  const store = createStore<{ calibration: Calibration | null }>(() => ({
    calibration: storedCalibration,
  }));

  async function activateCalibration(calibration: Calibration | null): Promise<void> {
    await repository.setActiveCalibration(calibration);
    store.setState({ calibration });
  }

  async function saveCalibration(input: CalibrationInput): Promise<void> {
    if (!isInRange(input.offsetDb, OFFSET_RANGE_DB)) {
      const { min, max } = OFFSET_RANGE_DB;
      throw new RangeError(`offsetDb must be within [${min}, ${max}], received ${input.offsetDb}`);
    }
    const createdAt = getCurrentIsoTime(clock);
    await settings.updateSettings({ calibratedDeviceModel: deviceModel });
    await activateCalibration({ ...input, id: device.generateUuid(), createdAt });
  }

  /** An offset is only valid for the device reference that it was measured with. */
  async function changeDeviceReference(deviceReferenceDb: number): Promise<void> {
    await activateCalibration(null);
    await settings.updateSettings({ deviceReferenceDb, calibratedDeviceModel: deviceModel });
  }

  // A device-to-device transfer can bring the database to a phone with another microphone.
  const { calibratedDeviceModel } = settings.store.getState();
  if (calibratedDeviceModel !== null && calibratedDeviceModel !== deviceModel) {
    await changeDeviceReference(DEFAULT_DEVICE_REFERENCE_DB);
  }

  return {
    store,
    saveCalibration,
    resetCalibration: () => activateCalibration(null),
    changeDeviceReference,
  };
}
