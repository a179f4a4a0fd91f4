import { Dialog } from '@/design-system/dialog';
import { TextField } from '@/design-system/text-field';
import type { Assessment } from '@/domain/assessment/assessment';
import { nameFormSchema } from '@/domain/assessment/assessment-forms';
import { useApplication } from '@/features/common/application-context';
import { useConfirmDiscard } from '@/features/common/forms/use-confirm-discard';
import { useForm } from '@/features/common/forms/use-form';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

type RenameDialogProps = { assessment: Assessment; onClose: () => void };

/** Render it only while it is open, so that it starts from the saved name. */
export function RenameDialog({ assessment, onClose }: RenameDialogProps) {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const save = useSave();
  const form = useForm(nameFormSchema, { name: assessment.name });
  const confirmDiscard = useConfirmDiscard(form.hasChanges);

  async function saveName(): Promise<void> {
    const values = form.submit();
    if (values && (await save(() => assessments.updateSetup(assessment.id, values)))) onClose();
  }

  return (
    <Dialog
      isVisible
      title={t('assessment:rename')}
      confirmLabel={t('save')}
      onConfirm={saveName}
      onCancel={() => void confirmDiscard(onClose)}
    >
      <TextField label={t('assessment:nameLabel')} autoFocus {...form.getFieldProps('name')} />
    </Dialog>
  );
}
