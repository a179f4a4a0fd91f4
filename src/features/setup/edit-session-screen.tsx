import { useState } from 'react';

import { Button } from '@/design-system/button';
import { Header } from '@/design-system/header';
import { Note } from '@/design-system/note';
import { Screen } from '@/design-system/screen';
import { Section } from '@/design-system/section';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useToast } from '@/design-system/use-toast';
import type { Session } from '@/domain/session/session';
import { sessionFormSchema } from '@/domain/session/session-form';
import { useApplication } from '@/features/common/application-context';
import { useForm } from '@/features/common/forms/use-form';
import { useSaveAndGoBack } from '@/features/common/forms/use-save-and-go-back';
import { goBack } from '@/features/common/go-back';
import { SessionRoute } from '@/features/common/queries/session-route';
import { useFormatter } from '@/features/common/use-formatter';

import { RoomTargetRow } from './room-target-row';
import { SessionFields } from './session-fields';
import { SessionFormError } from './session-form-error';
import { createSessionFormInput } from './session-form-input';
import { describeShiftChange } from './shift-change-text';

export function EditSessionScreen() {
  const { t } = useFormatter();
  return (
    <SessionRoute title={t('detail:edit.title')}>
      {(session) => <EditForm session={session} />}
    </SessionRoute>
  );
}

function EditForm({ session }: { session: Session }) {
  const { library } = useApplication();
  const formatter = useFormatter();
  const { t } = formatter;
  const showToast = useToast();
  const form = useForm(sessionFormSchema, createSessionFormInput(session, formatter));
  const [roomTarget, setRoomTarget] = useState(session.roomTarget);
  const hasNewTarget =
    roomTarget?.scale !== session.roomTarget?.scale ||
    roomTarget?.value !== session.roomTarget?.value;
  const saveAndGoBack = useSaveAndGoBack(form.hasChanges || hasNewTarget);
  const shiftChange = describeShiftChange(session, form.input.shiftHours, formatter);

  async function saveMetadata(): Promise<void> {
    const values = form.submit();
    if (values === null) return;
    const isSaved = await saveAndGoBack(() =>
      library.updateMetadata(session, { ...values, roomTarget }),
    );
    if (isSaved) showToast(t('detail:edit.saved'));
  }

  return (
    <Screen
      header={<Header title={t('detail:edit.title')} backIcon="close" onBack={goBack} />}
      footer={
        <StickyActionBar>
          <SessionFormError form={form} />
          {shiftChange && <Note {...shiftChange} maxFontSizeMultiplier={1.3} />}
          <Button label={t('save')} onPress={saveMetadata} />
        </StickyActionBar>
      }
    >
      <SessionFields form={form}>
        {session.hasOctaveBands && (
          <Section>
            <RoomTargetRow value={roomTarget} onSelect={setRoomTarget} />
          </Section>
        )}
      </SessionFields>
    </Screen>
  );
}
