import type { Tone } from '@/design-system/tokens';
import type { ResultStatus } from '@/domain/exposure/verdict';

export function getStatusTone(status: ResultStatus): Tone {
  return status === 'inconclusive' ? 'neutral' : status;
}
