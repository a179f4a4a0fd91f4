import type * as z from 'zod';

import type { Formatter } from '@/application/localization/formatter';
import type { SessionMetadata } from '@/domain/session/session';
import type { sessionFormSchema } from '@/domain/session/session-form';
import type { useForm } from '@/features/common/forms/use-form';

export type SessionForm = ReturnType<typeof useForm<typeof sessionFormSchema>>;

/** The text that the fields of `SessionFields` show for `metadata`. */
export function createSessionFormInput(
  metadata: SessionMetadata,
  { formatNumber }: Formatter,
): z.input<typeof sessionFormSchema> {
  return {
    name: metadata.name,
    site: metadata.site ?? '',
    machine: metadata.machine ?? '',
    room: metadata.room ?? '',
    client: metadata.client ?? '',
    notes: metadata.notes ?? '',
    shiftHours: formatNumber(metadata.shiftHours),
  };
}
