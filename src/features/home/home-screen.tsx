import { router } from 'expo-router';

import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useFormatter } from '@/features/common/use-formatter';

export function HomeScreen() {
  const { t } = useFormatter();
  return (
    <Screen header={<Header title={t('home:title')} />}>
      <StateView
        title={t('home:empty.title')}
        action={{ label: t('home:empty.action'), onPress: () => router.push('/new-session') }}
      />
    </Screen>
  );
}
