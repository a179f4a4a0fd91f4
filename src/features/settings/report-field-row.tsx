import { useState } from 'react';
import * as z from 'zod';

import { Dialog } from '@/design-system/dialog';
import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { TextField } from '@/design-system/text-field';
import { optionalTextFieldSchema } from '@/domain/input/field-schemas';
import { useSettings } from '@/features/common/application-context';
import { useConfirmDiscard } from '@/features/common/forms/use-confirm-discard';
import { useForm } from '@/features/common/forms/use-form';
import { useFormatter } from '@/features/common/use-formatter';

import { useUpdateSettings } from './use-update-settings';

type ReportFieldName = 'inspectorName' | 'companyName';

const reportFieldSchema = z.object({ text: optionalTextFieldSchema });

/** A name that reports print, with a dialog that edits it. */
export function ReportFieldRow({ name, icon }: { name: ReportFieldName; icon: IconName }) {
  const { t } = useFormatter();
  const value = useSettings()[name];
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <MenuRow
        icon={icon}
        title={t(`exposure:field.${name}`)}
        caption={value ?? t('settings:reportField.empty')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <ReportFieldDialog name={name} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function ReportFieldDialog({ name, onClose }: { name: ReportFieldName; onClose: () => void }) {
  const { t } = useFormatter();
  const form = useForm(reportFieldSchema, { text: useSettings()[name] ?? '' });
  const confirmDiscard = useConfirmDiscard(form.hasChanges);
  const updateSettings = useUpdateSettings();

  async function saveField(): Promise<void> {
    const values = form.submit();
    if (values && (await updateSettings({ [name]: values.text }))) onClose();
  }

  return (
    <Dialog
      isVisible
      title={t(`exposure:field.${name}`)}
      confirmLabel={t('save')}
      onConfirm={saveField}
      onCancel={() => void confirmDiscard(onClose)}
    >
      <TextField
        {...form.getFieldProps('text')}
        label={t('exposure:field.name')}
        hint={t('settings:reportField.hint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveField}
      />
    </Dialog>
  );
}
