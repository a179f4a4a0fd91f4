import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { getResultStatus } from '@/domain/exposure/verdict';
import type { Session } from '@/domain/session/session';
import { sessionFormSchema } from '@/domain/session/session-form';
import { applySessionMetadata } from '@/domain/session/session-lifecycle';
import { getStatusTone } from '@/features/common/results/status-tone';
import { describeFigure, getFigure } from '@/features/common/text/figures';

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
  return {
    text: t('detail:edit.newResult', {
      verdict: t(`exposure:verdict.${status}`),
      twa: describeFigure(getFigure('twaShort', result, formatter)),
    }),
    color: getStatusTone(status),
  };
}
