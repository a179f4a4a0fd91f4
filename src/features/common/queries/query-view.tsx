import { type ReactNode, use } from 'react';

import { LoadingView } from '@/design-system/loading-view';
import { StateView } from '@/design-system/state-view';
import { ShowRecoveryOptionsContext } from '@/features/common/recovery/recovery-context';
import { useFormatter } from '@/features/common/use-formatter';

import type { Query } from './use-query';

type QueryViewProps<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** Shows the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { t } = useFormatter();
  const showRecoveryOptions = use(ShowRecoveryOptionsContext);
  if (query.status === 'ready') return children(query.data);
  if (query.status === 'loading') return <LoadingView />;
  const isCorrupt = query.failure === 'corrupt';
  return (
    <StateView
      kind="error"
      title={t('loadError.title')}
      message={t(isCorrupt ? 'storage:damaged' : 'loadError.message')}
      action={{ label: t('retry'), onPress: query.reload }}
      secondaryAction={
        isCorrupt
          ? { label: t('storage:recoveryOptions'), onPress: showRecoveryOptions }
          : undefined
      }
    />
  );
}
