import { Dialog } from '@/design-system/dialog';
import { TextField } from '@/design-system/text-field';
import type { Assessment } from '@/domain/assessment/assessment';
import { nameFormSchema } from '@/domain/assessment/assessment-forms';
import { useApplication } from '@/features/common/application-context';
import { useDialogForm } from '@/features/common/forms/use-dialog-form';
import { useFormatter } from '@/features/common/use-formatter';

type RenameDialogProps = { assessment: Assessment; onClose: () => void };

/** Render it only while it is open, so that it starts from the saved name. */
export function RenameDialog({ assessment, onClose }: RenameDialogProps) {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const form = useDialogForm(nameFormSchema, {
    initialInput: { name: assessment.name },
    onSave: (values) => assessments.updateSetup(assessment.id, values),
    onClose,
  });

  return (
    <Dialog
      isVisible
      title={t('assessment:rename')}
      confirmLabel={t('save')}
      onConfirm={form.saveAndClose}
      onCancel={form.discardAndClose}
    >
      <TextField label={t('assessment:nameLabel')} autoFocus {...form.getFieldProps('name')} />
    </Dialog>
  );
}
