import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/design-system/button';
import { Gutter } from '@/design-system/gutter';
import { Header } from '@/design-system/header';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { useConfirm } from '@/design-system/use-confirm';
import type { Assessment, Task } from '@/domain/assessment/assessment';
import { useApplication } from '@/features/common/application-context';
import { useSaveAndGoBack } from '@/features/common/forms/use-save-and-go-back';
import { goBack } from '@/features/common/go-back';
import { AssessmentRoute } from '@/features/common/queries/assessment-route';
import { useFormatter } from '@/features/common/use-formatter';

import { TaskDurationFields } from './task-duration-fields';
import { TaskSourceFields } from './task-source-fields';
import { useTaskForm } from './use-task-form';

/** Edits the task that the `taskId` parameter names; without one, it adds a task. */
export function TaskScreen() {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const { t } = useFormatter();
  return (
    <AssessmentRoute title={t(taskId ? 'assessment:task.edit' : 'assessment:task.add')}>
      {(assessment) => <TaskEditor assessment={assessment} taskId={taskId} />}
    </AssessmentRoute>
  );
}

function TaskEditor({ assessment, taskId }: { assessment: Assessment; taskId?: string }) {
  const { assessments } = useApplication();
  const { t } = useFormatter();
  const confirm = useConfirm();
  // Held in state, so that the form does not empty itself while it closes after a removal.
  const [savedTask] = useState(() => assessment.tasks.find((task) => task.id === taskId));
  const form = useTaskForm(assessment, savedTask);
  const saveAndGoBack = useSaveAndGoBack(form.hasChanges);

  async function saveTask(): Promise<void> {
    const task = form.submit();
    if (task) await saveAndGoBack(() => assessments.saveTask(assessment.id, task));
  }

  async function removeTask({ id, name }: Task): Promise<void> {
    const isConfirmed = await confirm({
      title: t('assessment:task.removeTitle'),
      message: t('assessment:task.removeMessage', { name }),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveAndGoBack(() => assessments.removeTask(assessment.id, id));
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <Header
          title={t(savedTask ? 'assessment:task.edit' : 'assessment:task.add')}
          caption={assessment.name}
          backIcon="close"
          onBack={goBack}
          action={
            savedTask && {
              icon: 'delete',
              accessibilityLabel: t('assessment:task.remove'),
              onPress: () => removeTask(savedTask),
            }
          }
        />
      }
      footer={
        <StickyActionBar>
          <Button label={t('save')} onPress={saveTask} />
        </StickyActionBar>
      }
    >
      <TaskSourceFields form={form} />
      <Gutter>
        <TextField label={t('assessment:task.name')} {...form.nameForm.getFieldProps('name')} />
        <TaskDurationFields form={form} />
      </Gutter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
