import { router } from 'expo-router';

import { Button } from '@/design-system/button';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useFormatter } from '@/features/common/use-formatter';

import { DisclaimerFooter } from './disclaimer-footer';

export function IdleView() {
  const { t } = useFormatter();
  return (
    <Screen
      header={<Header title={t('tabs.meter')} />}
      footer={
        <StickyActionBar>
          <Button label={t('meter:startInspection')} onPress={() => router.push('/new-session')} />
          <DisclaimerFooter />
        </StickyActionBar>
      }
    >
      {null}
    </Screen>
  );
}
