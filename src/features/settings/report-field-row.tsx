import { useState } from 'react';
import * as z from 'zod';

import { Dialog } from '@/design-system/dialog';
import type { IconName } from '@/design-system/icon';
import { MenuRow } from '@/design-system/menu-row';
import { TextField } from '@/design-system/text-field';
import { optionalTextFieldSchema } from '@/domain/input/field-schemas';
import { useApplication, useSettings } from '@/features/common/application-context';
import { useDialogForm } from '@/features/common/forms/use-dialog-form';
import { useFormatter } from '@/features/common/use-formatter';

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
  const { settings } = useApplication();
  const form = useDialogForm(reportFieldSchema, {
    initialInput: { text: useSettings()[name] ?? '' },
    onSave: ({ text }) => settings.updateSettings({ [name]: text }),
    onClose,
  });

  return (
    <Dialog
      isVisible
      title={t(`exposure:field.${name}`)}
      confirmLabel={t('save')}
      onConfirm={form.saveAndClose}
      onCancel={form.discardAndClose}
    >
      <TextField
        {...form.getFieldProps('text')}
        label={t('exposure:field.name')}
        hint={t('settings:reportField.hint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.saveAndClose}
      />
    </Dialog>
  );
}
