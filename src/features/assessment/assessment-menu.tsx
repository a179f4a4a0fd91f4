import { useState } from 'react';

import { ActionSheet } from '@/design-system/action-sheet';
import { useConfirm } from '@/design-system/use-confirm';
import { useToast } from '@/design-system/use-toast';
import type { Assessment } from '@/domain/assessment/assessment';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';

import { RenameDialog } from './rename-dialog';

type AssessmentMenuProps = { assessment: Assessment; isVisible: boolean; onClose: () => void };

export function AssessmentMenu({ assessment, ...sheetProps }: AssessmentMenuProps) {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const confirm = useConfirm();
  const save = useSave();
  const showToast = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteAssessment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('assessment:delete.title'),
      message: t('assessment:delete.message', { name: assessment.name }),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await save(() => assessments.deleteAssessment(assessment.id)))) return;
    showToast(t('assessment:delete.done'));
    goBack();
  }

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={assessment.name}
        actions={[
          { icon: 'edit', label: t('assessment:rename'), onPress: () => setIsRenaming(true) },
          { icon: 'delete', label: t('delete'), isDestructive: true, onPress: deleteAssessment },
        ]}
      />
      {isRenaming && <RenameDialog assessment={assessment} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
