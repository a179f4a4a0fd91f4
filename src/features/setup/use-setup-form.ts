import { useState } from 'react';

import { createAutoName, type NamingFields } from '@/domain/session/auto-name';
import type { SessionSetup } from '@/domain/session/session';
import { sessionFormSchema } from '@/domain/session/session-form';
import { useApplication, useSettings } from '@/features/common/application-context';
import { useForm } from '@/features/common/forms/use-form';
import { useFormatter } from '@/features/common/use-formatter';

import { createSessionFormInput } from './session-form-input';

type SetupChoices = Pick<SessionSetup, 'standardId' | 'hasOctaveBands' | 'roomTarget'>;

/** The typed fields and the choices of New Session. */
export function useSetupForm(initialSetup: SessionSetup) {
  const formatter = useFormatter();
  const { clock } = useApplication().services;
  const { businessMode } = useSettings();
  const [openedAtMs] = useState(clock.getEpochMs);
  const [changedChoices, setChangedChoices] = useState<Partial<SetupChoices>>({});
  const { standardId, hasOctaveBands, roomTarget } = { ...initialSetup, ...changedChoices };

  function createName(fields: NamingFields, epochMs: number): string {
    return createAutoName(fields, {
      modeLabel: formatter.t(`exposure:businessMode.${businessMode}`),
      fallbackSubject: formatter.t('setup:fallbackSubject'),
      epochMs,
      utcOffsetMin: clock.getUtcOffsetMin(),
    });
  }

  const initialInput = createSessionFormInput(initialSetup, formatter);
  const form = useForm(sessionFormSchema, initialInput, (input) => ({
    name: initialSetup.name || createName(input, openedAtMs),
  }));
  const hasAutoName = form.input.name === createName(form.input, openedAtMs);

  /** Returns the setup, or null after revealing the errors. An auto-name gets the current time. */
  function submit(): SessionSetup | null {
    const values = form.submit();
    if (values === null) return null;
    return {
      ...values,
      name: hasAutoName ? createName(form.input, clock.getEpochMs()) : values.name,
      standardId,
      hasOctaveBands,
      roomTarget: hasOctaveBands ? roomTarget : null,
    };
  }

  return {
    form,
    hasAutoName,
    choices: { standardId, hasOctaveBands, roomTarget },
    updateChoices: (changes: Partial<SetupChoices>) =>
      setChangedChoices((current) => ({ ...current, ...changes })),
    submit,
  };
}
