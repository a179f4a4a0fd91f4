import { useState } from 'react';

import type { Formatter } from '@/application/localization/formatter';
import { OFFSET_RANGE_DB } from '@/domain/calibration/calibration';
import { referenceFormSchema } from '@/domain/calibration/calibration-form';
import { AVERAGE_DURATION_SEC, type LevelAverage } from '@/domain/calibration/level-average';
import { type DerivedOffset, deriveOffset } from '@/domain/calibration/offset';
import { parseForm } from '@/domain/input/field-schemas';
import { useForm } from '@/features/common/forms/use-form';
import { useFormatter } from '@/features/common/use-formatter';

function describeRefusal(offset: DerivedOffset, { t, formatSignedDb }: Formatter) {
  switch (offset.status) {
    case 'valid':
      return undefined;
    case 'outOfRange':
      return t('calibration:refusal.outOfRange', {
        offsetDb: formatSignedDb(offset.offsetDb),
        maxDb: OFFSET_RANGE_DB.max,
      });
    default:
      return t(`calibration:refusal.${offset.status}`, { durationSec: AVERAGE_DURATION_SEC });
  }
}

export type ReferenceReading = ReturnType<typeof useReferenceReading>;

/**
 * The reference reading and the offset that follows from it. The phone's average is held from the
 * first typed digit, so that the offset on the screen is the one that is saved.
 */
export function useReferenceReading(liveAverage: LevelAverage | null) {
  const formatter = useFormatter();
  const form = useForm(referenceFormSchema, { referenceDb: '' });
  const [heldAverage, setHeldAverage] = useState<LevelAverage | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const averageToHold = form.hasChanges ? (heldAverage ?? liveAverage) : null;
  if (averageToHold !== heldAverage) setHeldAverage(averageToHold);

  const parsed = parseForm(referenceFormSchema, form.input);
  const offset = parsed.isValid ? deriveOffset(parsed.values.referenceDb, heldAverage) : null;
  const fieldProps = form.getFieldProps('referenceDb');
  // Half-typed numbers are often out of range, so only an overload is reported before a submit.
  const isRefusalShown = offset !== null && (hasSubmitted || offset.status === 'overloaded');

  /** Returns the values to save, or null after revealing the error. */
  function submit(): { offsetDb: number; referenceDb: number } | null {
    setHasSubmitted(true);
    const values = form.submit();
    return values && offset?.status === 'valid' ? { ...values, offsetDb: offset.offsetDb } : null;
  }

  return {
    fieldProps: {
      ...fieldProps,
      error: isRefusalShown ? describeRefusal(offset, formatter) : fieldProps.error,
    },
    hasChanges: form.hasChanges,
    heldAverage,
    offset,
    holdLiveAverage: () => setHeldAverage(liveAverage),
    submit,
  };
}
