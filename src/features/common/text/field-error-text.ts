import type { Formatter } from '@/application/localization/formatter';
import type { FieldError } from '@/domain/input/field-schemas';

export function describeFieldError(
  error: FieldError | undefined,
  { t, formatNumber }: Formatter,
): string | undefined {
  if (error === undefined) return undefined;
  switch (error.code) {
    case 'outOfRange':
      return t('fieldError.outOfRange', {
        min: formatNumber(error.min),
        max: formatNumber(error.max),
      });
    case 'tooLong':
      return t('fieldError.tooLong', { maxLength: error.maxLength });
    default:
      return t(`fieldError.${error.code}`);
  }
}
