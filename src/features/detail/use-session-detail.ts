import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useApplication, useSettings } from '@/features/common/application-context';
import {
  loadSessionDetail,
  type SessionDetail,
} from '@/features/common/queries/load-session-detail';
import { type Query, useQuery } from '@/features/common/queries/use-query';

/** Loads the session that the route's `id` parameter names. */
export function useSessionDetail(): Query<SessionDetail | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { library } = useApplication();
  const { chartResolution } = useSettings();

  return useQuery(
    useCallback(
      () => loadSessionDetail(library, id, chartResolution),
      [library, id, chartResolution],
    ),
  );
}
