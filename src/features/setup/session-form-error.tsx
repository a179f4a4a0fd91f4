import { Note } from '@/design-system/note';
import { useFormatter } from '@/features/common/use-formatter';

import type { SessionForm } from './session-form-input';

/** Repeats the first error in the sticky footer, because its field may be scrolled out of view. */
export function SessionFormError({ form }: { form: SessionForm }) {
  const { t } = useFormatter();
  if (form.firstInvalidField === undefined) return null;

  const text = t('setup:errorSummary', {
    field: t(`exposure:field.${form.firstInvalidField}`),
    error: form.getFieldProps(form.firstInvalidField).error,
  });
  return <Note icon="error" color="overLimit" text={text} maxFontSizeMultiplier={1.3} />;
}
