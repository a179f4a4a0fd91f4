import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { RecordScreen } from './record-screen';
import { useQuery } from './use-query';

type SessionRouteProps = { title: string; children: (session: Session) => ReactNode };

/** Loads the completed session that the route's `id` parameter names. */
export function SessionRoute({ title, children }: SessionRouteProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { library } = useApplication();
  const { t } = useFormatter();
  const query = useQuery(useCallback(() => library.findSession(id), [library, id]));

  return (
    <RecordScreen query={query} title={title} notFoundTitle={t('sessionNotFound.title')}>
      {children}
    </RecordScreen>
  );
}
