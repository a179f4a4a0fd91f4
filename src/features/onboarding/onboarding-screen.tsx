import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { Header } from '@/design-system/header';
import { ProgressBar } from '@/design-system/progress-bar';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { spacing } from '@/design-system/tokens';
import { useHardwareBack } from '@/design-system/use-hardware-back';
import type { BusinessMode } from '@/domain/business-mode';
import { getRegionalStandardId } from '@/domain/exposure/regional-standard';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

import { DisclaimerStep } from './disclaimer-step';
import { ModeStep } from './mode-step';

const STEP_COUNT = 2;

export function OnboardingScreen() {
  const { t } = useFormatter();
  const { settings, services } = useApplication();
  const save = useSave();
  const [isModeStep, setIsModeStep] = useState(false);
  const [businessMode, setBusinessMode] = useState<BusinessMode>();
  const defaultStandardId = getRegionalStandardId(services.device.getLocale().regionCode);
  const step = isModeStep ? 2 : 1;
  const showDisclaimer = () => setIsModeStep(false);
  useHardwareBack(showDisclaimer, isModeStep);

  // The root navigator opens Home as soon as `disclaimerAccepted` is stored.
  const completeOnboarding = () =>
    save(() =>
      settings.updateSettings({ disclaimerAccepted: true, businessMode, defaultStandardId }),
    );

  return (
    <Screen
      key={step}
      contentStyle={styles.content}
      header={
        <View>
          <Header title={t('appName')} onBack={isModeStep ? showDisclaimer : undefined} />
          <ProgressBar
            fraction={step / STEP_COUNT}
            accessibilityLabel={t('onboarding:progress', { step, stepCount: STEP_COUNT })}
          />
        </View>
      }
      footer={
        <StickyActionBar>
          {isModeStep ? (
            <Button label={t('continue')} isDisabled={!businessMode} onPress={completeOnboarding} />
          ) : (
            <Button label={t('onboarding:accept')} onPress={() => setIsModeStep(true)} />
          )}
        </StickyActionBar>
      }
    >
      {isModeStep ? (
        <ModeStep value={businessMode} onSelect={setBusinessMode} standardId={defaultStandardId} />
      ) : (
        <DisclaimerStep />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
});
