import type { ReactNode } from 'react';

import { LoadingView } from '@/design-system/loading-view';
import { StateView } from '@/design-system/state-view';

import { useFormatter } from './use-formatter';
import type { Query } from './use-query';

type QueryViewProps<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Shows the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useFormatter();
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') return <LoadingView />;
  return (
    <StateView
      kind="error"
      title={t('loadError.title')}
      message={t('loadError.message')}
      action={{ label: t('retry'), onPress: query.reload }}
    />
  );
}
