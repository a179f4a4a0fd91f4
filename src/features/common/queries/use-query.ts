import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getStorageFailure, type StorageFailure } from '@/application/ports/storage-error';
import { useApplication } from '@/features/common/application-context';

type QueryState<Data> =
  | { status: 'loading' }
  | { status: 'error'; failure: StorageFailure }
  | { status: 'ready'; data: Data };

export type Query<Data> = QueryState<Data> & { reload: () => void };

/**
 * Runs `load` again whenever it or any saved data changes. The previous result stays visible
 * meanwhile. `load` must be memoized.
 */
export function useQuery<Data>(load: () => Promise<Data>): Query<Data> {
  const dataVersion = useStore(useApplication().dataVersion.store);
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setState({ status: 'ready', data }),
      (error: unknown) =>
        isCurrent && setState({ status: 'error', failure: getStorageFailure(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, dataVersion, attemptCount]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...state, reload };
}
