import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { MicrophoneFailure } from '@/application/ports/level-source';
import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { MenuRow } from '@/design-system/menu-row';
import { Note } from '@/design-system/note';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useHardwareBack } from '@/design-system/use-hardware-back';
import type { SessionSetup } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { StandardPicker } from '@/features/common/forms/standard-picker';
import { useDiscardGuard } from '@/features/common/forms/use-discard-guard';
import { goBack } from '@/features/common/go-back';
import { FieldTip } from '@/features/common/help/field-tip';
import { MicrophoneFailureView } from '@/features/common/live/microphone-failure-view';
import { useFormatter } from '@/features/common/use-formatter';

import { RoomTargetRow } from './room-target-row';
import { SessionFields } from './session-fields';
import { SessionFormError } from './session-form-error';
import { useSetupForm } from './use-setup-form';

export function SetupFormScreen({ initialSetup }: { initialSetup: SessionSetup }) {
  const { t } = useFormatter();
  const { recorder } = useApplication();
  const { form, hasAutoName, choices, updateChoices, submit } = useSetupForm(initialSetup);
  const allowLeaving = useDiscardGuard(form.hasChanges);
  const [failure, setFailure] = useState<MicrophoneFailure | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const returnToForm = () => setFailure(null);
  useHardwareBack(returnToForm, failure !== null);

  async function startRecording(): Promise<void> {
    const setup = submit();
    if (setup === null) return;
    Keyboard.dismiss();
    setIsStarting(true);
    const startFailure = await recorder.start(setup);
    setIsStarting(false);
    if (startFailure !== null && startFailure !== 'alreadyRecording') {
      return setFailure(startFailure);
    }
    allowLeaving();
    router.dismissTo('/meter');
  }

  if (failure !== null) {
    return (
      <Screen key="failure" header={<Header title={t('setup:title')} onBack={returnToForm} />}>
        <MicrophoneFailureView
          failure={failure}
          onRetry={startRecording}
          onPermissionGranted={returnToForm}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Header title={t('setup:title')} backIcon="close" onBack={goBack} />}
      footer={
        <StickyActionBar>
          <SessionFormError form={form} />
          <Button
            icon="microphone"
            label={t('setup:start')}
            isBusy={isStarting}
            onPress={startRecording}
          />
        </StickyActionBar>
      }
    >
      <Gutter>
        <Note icon="phone" color="secondary" text={t('setup:placement')} />
      </Gutter>
      <SessionFields form={form} nameHint={hasAutoName ? t('setup:autoNameHint') : undefined}>
        <Section>
          <StandardPicker
            title={t('exposure:parameter.standard')}
            value={choices.standardId}
            onSelect={(standardId) => updateChoices({ standardId })}
          />
          <MenuRow
            icon="info"
            title={t('setup:standardsLink')}
            onPress={() => router.push(`/standards/${choices.standardId}`)}
          />
          <MenuRow
            icon="bands"
            title={t('bands:title')}
            caption={t('setup:octaveBandsHint')}
            accessory="switch"
            isChecked={choices.hasOctaveBands}
            onPress={() => updateChoices({ hasOctaveBands: !choices.hasOctaveBands })}
          />
          {choices.hasOctaveBands && (
            <RoomTargetRow
              value={choices.roomTarget}
              onSelect={(roomTarget) => updateChoices({ roomTarget })}
            />
          )}
        </Section>
      </SessionFields>
      <Gutter>
        <FieldTip />
      </Gutter>
    </Screen>
  );
}
