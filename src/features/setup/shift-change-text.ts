import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { getResultStatus } from '@/domain/exposure/verdict';
import type { Session } from '@/domain/session/session';
import { sessionFormSchema } from '@/domain/session/session-form';
import { applySessionMetadata } from '@/domain/session/session-lifecycle';
import { getStatusTone } from '@/features/common/results/status-tone';
import { getFigure } from '@/features/common/text/figures';

/** The result that saving `shiftHoursText` would give. Null while it is invalid or unchanged. */
export function describeShiftChange(
  session: Session,
  shiftHoursText: string,
  formatter: Formatter,
): { text: string; color: Tone } | null {
  const { data: shiftHours } = sessionFormSchema.shape.shiftHours.safeParse(shiftHoursText);
  if (shiftHours === undefined || shiftHours === session.shiftHours) return null;

  const { t } = formatter;
  const result = applySessionMetadata(session, { ...session, shiftHours });
  const status = getResultStatus(result);
  const { label, value, unit } = getFigure('twaShort', result, formatter);
  return {
    text: t('detail:edit.newResult', {
      verdict: t(`exposure:verdict.${status}`),
      twa: [label, value, unit].filter(Boolean).join(' '),
    }),
    color: getStatusTone(status),
  };
}
