import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useApplication, useSettings } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { describeActiveCalibration } from '@/features/common/text/calibration-text';
import { useFormatter } from '@/features/common/use-formatter';

import { CalibrationForm } from './calibration-form';

export function CalibrationScreen() {
  const application = useApplication();
  const formatter = useFormatter();
  const { t } = formatter;
  const { deviceReferenceDb } = useSettings();
  const { calibration } = useStore(application.calibration.store);
  const isRecording = useStore(application.recorder.store, ({ session }) => session !== null);

  const utcOffsetMin = application.services.clock.getUtcOffsetMin();
  const caption = describeActiveCalibration(calibration, utcOffsetMin, formatter);
  const header = <Header title={t('calibration:title')} caption={caption} onBack={goBack} />;

  if (isRecording) {
    return (
      <Screen header={header}>
        <StateView
          icon="calibration"
          title={t('calibration:recording.title')}
          message={t('calibration:recording.message')}
          action={{
            label: t('setup:openMeter'),
            onPress: () => router.dismissTo('/meter'),
          }}
        />
      </Screen>
    );
  }

  // A reset or a new device reference invalidates what was typed and held, so the form restarts.
  const formKey = `${calibration?.id}:${deviceReferenceDb}`;
  return <CalibrationForm key={formKey} header={header} calibration={calibration} />;
}
