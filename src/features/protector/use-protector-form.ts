import { useState } from 'react';

import { getDefaultMethod, type RatedProtector } from '@/domain/protector/attenuation';
import type { ProtectorCheck } from '@/domain/protector/protector-check';
import { createProtectorFormSchema } from '@/domain/protector/protector-form';
import type { ProtectorNoise } from '@/domain/protector/protector-noise';
import { useForm } from '@/features/common/forms/use-form';
import { useFormatter } from '@/features/common/use-formatter';

type Choices = Pick<RatedProtector, 'method' | 'protectorType'>;

export type ProtectorForm = ReturnType<typeof useProtectorForm>;

export function useProtectorForm(savedCheck: ProtectorCheck | null, noise: ProtectorNoise) {
  const { formatNumber } = useFormatter();
  const initialChoices: Choices = {
    method: savedCheck?.method ?? getDefaultMethod(noise.standardId),
    // The type that NIOSH credits least, so that an overlooked choice errs on the safe side.
    protectorType: savedCheck?.protectorType ?? 'otherPlugs',
  };
  const [choices, setChoices] = useState(initialChoices);
  const savedLceqDb = savedCheck?.typedLeqDb === noise.typedLeqDb ? savedCheck.typedLceqDb : null;
  const schema = createProtectorFormSchema(choices.method, noise);
  const form = useForm(schema, {
    protectorName: savedCheck?.protectorName ?? '',
    ratingDb: savedCheck ? formatNumber(savedCheck.ratingDb) : '',
    typedLceqDb: savedLceqDb === null ? '' : formatNumber(savedLceqDb),
  });
  const ratingDb = schema.shape.ratingDb.safeParse(form.input.ratingDb).data;

  // Without a rating, the draft still gives the noise level and the lowest sufficient rating.
  const draft: ProtectorCheck = {
    ...choices,
    protectorName: null,
    ratingDb: ratingDb ?? 0,
    typedLceqDb: schema.shape.typedLceqDb.safeParse(form.input.typedLceqDb).data ?? null,
    typedLeqDb: noise.typedLeqDb,
  };

  /** Returns the check to save, or null after revealing the errors. */
  function submit(): ProtectorCheck | null {
    const values = form.submit();
    return values && { ...draft, ...values };
  }

  return {
    draft,
    hasRating: ratingDb !== undefined,
    hasChanges:
      form.hasChanges ||
      choices.method !== initialChoices.method ||
      choices.protectorType !== initialChoices.protectorType,
    getFieldProps: form.getFieldProps,
    updateChoices: (changes: Partial<Choices>) => setChoices({ ...choices, ...changes }),
    submit,
  };
}
