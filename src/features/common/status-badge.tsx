import { Badge } from '@/design-system/badge';
import type { ResultStatus } from '@/domain/exposure/verdict';

import { getStatusTone } from './status-tone';
import { useFormatter } from './use-formatter';

export function StatusBadge({ status }: { status: ResultStatus }) {
  const { t } = useFormatter();
  return <Badge tone={getStatusTone(status)} label={t(`exposure:status.${status}`)} />;
}
