import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StateView } from '@/design-system/state-view';
import { useApplication, useSettings } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { RecordScreen } from '@/features/common/queries/record-screen';
import { useQuery } from '@/features/common/queries/use-query';
import { useFormatter } from '@/features/common/use-formatter';

import { createInitialSetup } from './initial-setup';
import { SetupFormScreen } from './setup-form-screen';

function DuplicateSetupScreen({ sessionId }: { sessionId: string }) {
  const { t } = useFormatter();
  const { library } = useApplication();
  const settings = useSettings();
  const query = useQuery(useCallback(() => library.findSession(sessionId), [library, sessionId]));

  return (
    <RecordScreen query={query} title={t('setup:title')} notFoundTitle={t('sessionNotFound.title')}>
      {(original) => <SetupFormScreen initialSetup={createInitialSetup(settings, original)} />}
    </RecordScreen>
  );
}

/** The `from` parameter names a session whose setup is copied. */
export function NewSessionScreen() {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { t } = useFormatter();
  const { recorder } = useApplication();
  const settings = useSettings();
  // Read once: the recording that this screen starts must not replace the form as it closes.
  const [wasRecording] = useState(recorder.isActive);

  if (wasRecording) {
    return (
      <Screen header={<Header title={t('setup:title')} backIcon="close" onBack={goBack} />}>
        <StateView
          icon="microphone"
          title={t('setup:alreadyRecording.title')}
          message={t('setup:alreadyRecording.message')}
          action={{ label: t('setup:openMeter'), onPress: () => router.dismissTo('/meter') }}
        />
      </Screen>
    );
  }
  if (from) return <DuplicateSetupScreen sessionId={from} />;
  return <SetupFormScreen initialSetup={createInitialSetup(settings, null)} />;
}
