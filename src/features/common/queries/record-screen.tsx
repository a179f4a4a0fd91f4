import type { ReactNode } from 'react';

import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

import { QueryView } from './query-view';
import type { Query } from './use-query';

type RecordScreenProps<Data> = {
  /** Resolves to null when the record does not exist. */
  query: Query<Data | null>;
  /** The header title until `children` render their own screen. */
  title: string;
  notFoundTitle: string;
  children: (data: Data) => ReactNode;
};

/** The loading, error and not-found screens of a route that shows one stored record. */
export function RecordScreen<Data>({
  query,
  title,
  notFoundTitle,
  children,
}: RecordScreenProps<Data>) {
  const { t } = useFormatter();
  if (query.status === 'ready' && query.data !== null) return children(query.data);
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      <QueryView query={query}>
        {() => (
          <StateView
            kind="notFound"
            title={notFoundTitle}
            message={t('sessionNotFound.message')}
            action={{ label: t('back'), onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
