import { useCallback } from 'react';

import type { ProtectorOwner } from '@/domain/protector/protector-check';
import { useApplication } from '@/features/common/application-context';
import { useQuery } from '@/features/common/queries/use-query';

export function useProtectorCheck({ type, id }: ProtectorOwner) {
  const { protectorChecks } = useApplication();
  return useQuery(
    useCallback(() => protectorChecks.findCheck({ type, id }), [protectorChecks, type, id]),
  );
}
