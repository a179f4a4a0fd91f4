import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useApplication } from '@/features/common/application-context';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { useQuery } from '@/features/common/queries/use-query';
import { useFormatter } from '@/features/common/use-formatter';

import { type Comparison, loadComparison } from './load-comparison';

/** Loads the sessions that the route's `ids` parameter names. */
export function ComparisonRoute({ children }: { children: (comparison: Comparison) => ReactNode }) {
  // A repeated parameter arrives as an array, which converts to the same comma-separated text.
  const ids = String(useLocalSearchParams().ids ?? '');
  const { library } = useApplication();
  const { t } = useFormatter();
  const query = useQuery(useCallback(() => loadComparison(library, ids), [library, ids]));

  return (
    <RecordScreen
      query={query}
      title={t('compare:title')}
      notFoundTitle={t('sessionNotFound.title')}
    >
      {children}
    </RecordScreen>
  );
}
