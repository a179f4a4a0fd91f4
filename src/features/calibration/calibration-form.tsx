import { type ReactNode, useState } from 'react';

import { Gutter } from '@/design-system/gutter';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { SegmentedControl } from '@/design-system/segmented-control';
import { TextField } from '@/design-system/text-field';
import { useToast } from '@/design-system/use-toast';
import type { Calibration } from '@/domain/calibration/calibration';
import { offsetFormSchema, referenceMeterFormSchema } from '@/domain/calibration/calibration-form';
import { calculateLevelAverage } from '@/domain/calibration/level-average';
import { useApplication } from '@/features/common/application-context';
import { useForm } from '@/features/common/forms/use-form';
import { useSaveAndGoBack } from '@/features/common/forms/use-save-and-go-back';
import { useFocusedStore } from '@/features/common/live/use-focused-store';
import { useLevelMonitor } from '@/features/common/live/use-level-monitor';
import { useFormatter } from '@/features/common/use-formatter';

import { AverageHero } from './average-hero';
import { CalibrationActions } from './calibration-actions';
import { DeviceReferenceRow } from './device-reference-row';
import { MonitorFailureBanner } from './monitor-failure-banner';
import { OffsetFields } from './offset-fields';
import { ReferenceFields } from './reference-fields';
import { useReferenceReading } from './use-reference-reading';

const METHODS = ['reference', 'manual'] as const;

type CalibrationFormProps = { header: ReactNode; calibration: Calibration | null };

export function CalibrationForm({ header, calibration }: CalibrationFormProps) {
  const { saveCalibration } = useApplication().calibration;
  const { t, formatSignedDb } = useFormatter();
  const showToast = useToast();

  const monitor = useLevelMonitor(0);
  const recentSamples = useFocusedStore(monitor.liveStore, 'recentSamples');
  const samples = monitor.isRunning ? recentSamples : [];
  const average = calculateLevelAverage(samples);

  const [method, setMethod] = useState<(typeof METHODS)[number]>('reference');
  const reference = useReferenceReading(average);
  const offsetForm = useForm(offsetFormSchema, {
    offsetDb: formatSignedDb(calibration?.offsetDb ?? 0),
  });
  const meterForm = useForm(referenceMeterFormSchema, {
    referenceMeter: calibration?.referenceMeter ?? '',
  });
  const saveAndGoBack = useSaveAndGoBack(
    reference.hasChanges || offsetForm.hasChanges || meterForm.hasChanges,
  );

  async function submitCalibration(): Promise<void> {
    const offsetValues = method === 'reference' ? reference.submit() : offsetForm.submit();
    const meterValues = meterForm.submit();
    if (offsetValues === null || meterValues === null) return;

    const input = { referenceDb: null, ...offsetValues, ...meterValues };
    const isSaved = await saveAndGoBack(() => saveCalibration(input));
    if (isSaved) showToast(t('calibration:saved', { offsetDb: formatSignedDb(input.offsetDb) }));
  }

  return (
    <Screen
      header={header}
      footer={<CalibrationActions canReset={calibration !== null} onSave={submitCalibration} />}
    >
      <Gutter>
        {monitor.failure ? (
          <MonitorFailureBanner failure={monitor.failure} onRetry={monitor.restart} />
        ) : (
          <AverageHero average={average} measuredSec={samples.length} />
        )}
        <SegmentedControl
          accessibilityLabel={t('calibration:method.label')}
          options={METHODS.map((value) => ({ value, label: t(`calibration:method.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'reference' ? (
          <ReferenceFields reading={reference} />
        ) : (
          <OffsetFields average={average} {...offsetForm.getFieldProps('offsetDb')} />
        )}
        <TextField
          label={t('calibration:referenceMeter.label')}
          hint={t('calibration:referenceMeter.hint')}
          autoCorrect={false}
          {...meterForm.getFieldProps('referenceMeter')}
        />
      </Gutter>
      <Section title={t('calibration:advanced')} footnote={t('calibration:pastInspections')}>
        <DeviceReferenceRow />
      </Section>
    </Screen>
  );
}
