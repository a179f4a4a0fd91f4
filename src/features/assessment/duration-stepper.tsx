import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design-system/app-text';
import { IconButton } from '@/design-system/icon-button';
import { spacing } from '@/design-system/tokens';
import type { Assessment, Task } from '@/domain/assessment/assessment';
import { type StepDirection, stepDurationSec } from '@/domain/assessment/duration-step';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { useFormatter } from '@/features/common/use-formatter';

/** Fits "10 h 45 min", so that the buttons stay under the thumb as the value changes. */
const VALUE_MIN_WIDTH = 92;

export function DurationStepper({ assessment, task }: { assessment: Assessment; task: Task }) {
  const { assessments } = useApplication();
  const { t, formatDuration } = useFormatter();
  const save = useSave();

  function getButtonProps(direction: StepDirection) {
    return {
      isOutlined: true,
      isRepeatable: true,
      accessibilityLabel: t(`assessment:task.${direction}`, { name: task.name }),
      isDisabled: stepDurationSec(task, assessment.tasks, direction) === task.durationSec,
      onPress: () => save(() => assessments.stepTaskDuration(assessment.id, task.id, direction)),
    };
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" {...getButtonProps('decrease')} />
      <AppText variant="label" align="center" isTabular aria-live="polite" style={styles.value}>
        {formatDuration(task.durationSec)}
      </AppText>
      <IconButton icon="add" {...getButtonProps('increase')} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: VALUE_MIN_WIDTH, flexGrow: 1, flexShrink: 1 },
});
