import { router } from 'expo-router';
import { useStore } from 'zustand';

import { MenuRow } from '@/design-system/menu-row';
import { describeActiveCalibration } from '@/features/common/text/calibration-text';

import { useApplication } from './application-context';
import { useFormatter } from './use-formatter';

/** Shows the active calibration and opens its screen. */
export function CalibrationRow() {
  const formatter = useFormatter();
  const application = useApplication();
  const { calibration } = useStore(application.calibration.store);
  const utcOffsetMin = application.services.clock.getUtcOffsetMin();

  return (
    <MenuRow
      icon="calibration"
      iconTone={calibration === null ? 'action' : undefined}
      title={formatter.t('calibration:title')}
      caption={describeActiveCalibration(calibration, utcOffsetMin, formatter)}
      onPress={() => router.push('/calibration')}
    />
  );
}
