import { Section } from '@/design-system/section';
import { SegmentedControl } from '@/design-system/segmented-control';
import { TextField } from '@/design-system/text-field';
import {
  getDefaultMethod,
  getRatingScale,
  NRR_METHODS,
  PROTECTOR_TYPES,
  RATING_SCALES,
} from '@/domain/protector/attenuation';
import { requiresTypedLceq } from '@/domain/protector/protector-form';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import { ChoiceRow } from '@/features/common/forms/choice-row';
import { useFormatter } from '@/features/common/use-formatter';

import { formatFormula } from './protector-text';
import type { ProtectorForm } from './use-protector-form';

export function RatingFields({ form, noise }: { form: ProtectorForm; noise: ProtectorNoise }) {
  const { t } = useFormatter();
  const { method } = form.draft;
  const scale = getRatingScale(method);

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('protector:scale')}
        options={RATING_SCALES.map((value) => ({ value, label: value }))}
        value={scale}
        onChange={(newScale) => {
          if (newScale === scale) return;
          form.updateChoices({ method: getDefaultMethod(noise.standardId, newScale) });
        }}
      />
      <TextField
        label={t('protector:ratingField', { scale })}
        unit={t('units.db')}
        keypad="decimal"
        {...form.getFieldProps('ratingDb')}
      />
      {requiresTypedLceq(method, noise) && (
        <TextField
          label={t('protector:lceqField')}
          hint={t('protector:lceqHint')}
          unit={t('units.dbC')}
          keypad="decimal"
          {...form.getFieldProps('typedLceqDb')}
        />
      )}
    </>
  );
}

/** Only NRR has several methods, and only an NRR method depends on the protector type. */
export function NrrChoices({ form }: { form: ProtectorForm }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { method, protectorType } = form.draft;
  if (getRatingScale(method) !== 'NRR') return null;

  return (
    <Section>
      <ChoiceRow
        icon="protector"
        title={t('protector:type.title')}
        options={PROTECTOR_TYPES.map((value) => ({ value, label: t(`protector:type.${value}`) }))}
        value={protectorType}
        onSelect={(value) => form.updateChoices({ protectorType: value })}
      />
      <ChoiceRow
        icon="standard"
        title={t('protector:method.title')}
        options={NRR_METHODS.map((value) => ({
          value,
          label: t(`protector:method.${value}`),
          caption: formatFormula({ method: value, protectorType }, formatter),
        }))}
        value={method}
        onSelect={(value) => form.updateChoices({ method: value })}
      />
    </Section>
  );
}
