import { describe, expect, onTestFinished, test } from 'vitest';

import { DEFAULT_DEVICE_REFERENCE_DB } from '@/domain/calibration/calibration';
import { createNodeServices } from '@dev/fakes/node-services';
import { createTemporaryDirectory } from '@test/support/open-test-application';

import { type Application, openApplication } from './application';

const CALIBRATION = { offsetDb: -4.5, referenceDb: null, referenceMeter: null };

function openOnDevice(directory: string, deviceModel: string): Promise<Application> {
  const services = createNodeServices(directory);
  services.device.info.deviceModel = deviceModel;
  return openApplication(services);
}

/** Runs `prepare` on an iPhone 12, and opens the same database on `deviceModel`. */
async function transferDatabase(
  deviceModel: string,
  prepare: (application: Application) => Promise<void>,
): Promise<Application> {
  const directory = createTemporaryDirectory();
  const source = await openOnDevice(directory, 'iPhone 12');
  await prepare(source);
  await source.close();
  const target = await openOnDevice(directory, deviceModel);
  onTestFinished(() => target.storage.close());
  return target;
}

describe('a database that the system restores', () => {
  const saveCalibration = ({ calibration }: Application) =>
    calibration.saveCalibration(CALIBRATION);

  test('keeps its calibration on the same phone model', async () => {
    const { calibration } = await transferDatabase('iPhone 12', saveCalibration);

    expect(calibration.store.getState().calibration).toMatchObject(CALIBRATION);
  });

  test('loses its calibration on another phone model', async () => {
    const { calibration } = await transferDatabase('iPhone 17', saveCalibration);

    expect(calibration.store.getState().calibration).toBeNull();
  });

  test('loses its device reference on another phone model', async () => {
    const { settings } = await transferDatabase('iPhone 17', ({ calibration }) =>
      calibration.changeDeviceReference(DEFAULT_DEVICE_REFERENCE_DB - 6),
    );

    expect(settings.store.getState().deviceReferenceDb).toBe(DEFAULT_DEVICE_REFERENCE_DB);
  });
});
