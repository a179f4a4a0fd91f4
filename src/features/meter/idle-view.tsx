import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Button } from '@/design-system/button';
import { ButtonRow } from '@/design-system/button-row';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useIsStacked } from '@/design-system/use-is-stacked';
import { getStandard } from '@/domain/exposure/standard';
import { useSettings } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

import { DisclaimerFooter } from './disclaimer-footer';
import { IdleOverview } from './idle-overview';
import { QuickCheck } from './quick-check';

export function IdleView() {
  const { t } = useFormatter();
  const { citation } = getStandard(useSettings().defaultStandardId);
  // `top` is the compact button, which keeps both in one row at any text size.
  const iconPosition = useIsStacked() ? 'top' : 'start';
  const [isChecking, setIsChecking] = useState(false);
  // Coming back to the tab never opens the microphone unasked.
  useFocusEffect(useCallback(() => () => setIsChecking(false), []));

  return (
    <Screen
      header={
        isChecking ? (
          <Header title={t('meter:quickCheck.title')} caption={citation} />
        ) : (
          <Header title={t('tabs.meter')} />
        )
      }
      footer={
        <StickyActionBar>
          <ButtonRow canStack={false}>
            <Button
              variant="secondary"
              iconPosition={iconPosition}
              label={t(isChecking ? 'meter:quickCheck.end' : 'meter:quickCheck.title')}
              onPress={() => setIsChecking(!isChecking)}
            />
            <Button
              iconPosition={iconPosition}
              label={t('meter:startInspection')}
              onPress={() => router.push('/new-session')}
            />
          </ButtonRow>
          <DisclaimerFooter />
        </StickyActionBar>
      }
    >
      {isChecking ? <QuickCheck /> : <IdleOverview />}
    </Screen>
  );
}
