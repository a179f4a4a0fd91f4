import { router } from 'expo-router';

import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';

import { useFormatter } from './use-formatter';

export function NotFoundScreen() {
  const { t } = useFormatter();
  return (
    <Screen>
      <StateView
        kind="notFound"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
