import { Section } from '@/design-system/section';
import { DOSE_THRESHOLDS } from '@/domain/exposure/standard';
import { SUSTAINED_LEVELS } from '@/domain/session/session-event';
import { useSettings } from '@/features/common/application-context';
import { CalibrationRow } from '@/features/common/calibration-row';
import { ChoiceRow } from '@/features/common/forms/choice-row';
import { useFormatter } from '@/features/common/use-formatter';

import { listSustainedDurationOptions } from './settings-text';
import { useUpdateSettings } from './use-update-settings';

/** The settings that a session copies when it starts. */
export function MeasurementSection() {
  const formatter = useFormatter();
  const { t } = formatter;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings:section.measurement')} footnote={t('settings:appliesToNew')}>
      <CalibrationRow />
      <ChoiceRow
        icon="waveform"
        title={t('settings:sustainedLevel.title')}
        footnote={t('settings:sustainedFootnote')}
        options={SUSTAINED_LEVELS.map((value) => ({
          value,
          label: t(`settings:sustainedLevel.${value}`),
        }))}
        value={settings.sustainedAboveDb}
        onSelect={(sustainedAboveDb) => updateSettings({ sustainedAboveDb })}
      />
      <ChoiceRow
        icon="sustained"
        title={t('settings:sustainedDuration')}
        footnote={t('settings:sustainedFootnote')}
        options={listSustainedDurationOptions(settings.sustainedMinSec, formatter)}
        value={settings.sustainedMinSec}
        onSelect={(sustainedMinSec) => updateSettings({ sustainedMinSec })}
      />
      <ChoiceRow
        icon="filter"
        title={t('exposure:parameter.threshold')}
        footnote={`${t('settings:doseThreshold.footnote')}\n\n${t('settings:appliesToNew')}`}
        options={DOSE_THRESHOLDS.map((value) => ({
          value,
          label: t(`settings:doseThreshold.${value}.label`),
          caption: t(`settings:doseThreshold.${value}.caption`),
        }))}
        value={settings.doseThreshold}
        onSelect={(doseThreshold) => updateSettings({ doseThreshold })}
      />
    </Section>
  );
}
