import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useApplication } from '@/features/common/application-context';
import { useFormatter } from '@/features/common/use-formatter';

export function OnboardingScreen() {
  const { t } = useFormatter();
  const { updateSettings } = useApplication().settings;
  return (
    <Screen>
      <StateView
        icon="meter"
        title={t('appName')}
        action={{
          label: t('continue'),
          onPress: () => updateSettings({ disclaimerAccepted: true }),
        }}
      />
    </Screen>
  );
}
