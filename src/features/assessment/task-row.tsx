import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/design-system/app-pressable';
import { AppText } from '@/design-system/app-text';
import { Icon } from '@/design-system/icon';
import { Note } from '@/design-system/note';
import { ProgressBar } from '@/design-system/progress-bar';
import { sizes, spacing, type Tone } from '@/design-system/tokens';
import { useIsStacked } from '@/design-system/use-is-stacked';
import type { Assessment } from '@/domain/assessment/assessment';
import type { TaskExposure } from '@/domain/assessment/task-exposure';
import { useFormatter } from '@/features/common/use-formatter';

import {
  describeTaskLevel,
  describeTaskOrigin,
  formatShare,
  listTaskWarnings,
} from './assessment-text';
import { DurationStepper } from './duration-stepper';

type TaskRowProps = { assessment: Assessment; exposure: TaskExposure; share: number; tone: Tone };

export function TaskRow({ assessment, exposure, share, tone }: TaskRowProps) {
  const formatter = useFormatter();
  const isStacked = useIsStacked();
  const { task } = exposure;
  const warnings = listTaskWarnings(exposure, formatter);
  const details = [
    describeTaskLevel(task.source, formatter),
    describeTaskOrigin(task.source, formatter),
  ];
  const shareText = formatter.t('assessment:task.share', {
    share: formatShare(share, formatter),
  });

  return (
    <View>
      <AppPressable
        accessibilityLabel={[task.name, ...details, ...warnings].join(', ')}
        accessibilityHint={formatter.t('assessment:task.edit')}
        feedback="highlight"
        onPress={() => router.push(`/assessment/${assessment.id}/task?taskId=${task.id}`)}
        style={styles.summary}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{task.name}</AppText>
          <AppText variant="caption" color="tertiary">
            {details.join(' · ')}
          </AppText>
          {warnings.length > 0 && (
            <Note
              icon="alert"
              color={exposure.isOverCeiling ? 'overLimit' : 'action'}
              text={warnings.join(' · ')}
            />
          )}
        </View>
        <Icon name="chevronRight" color="tertiary" size={sizes.iconSmall} />
      </AppPressable>
      <View style={[styles.controls, !isStacked && styles.inlineControls]}>
        <View style={[styles.share, !isStacked && styles.inlineShare]}>
          <AppText aria-hidden variant="captionStrong" color="secondary" isTabular>
            {shareText}
          </AppText>
          <ProgressBar isThick fraction={share} tone={tone} accessibilityLabel={shareText} />
        </View>
        <DurationStepper assessment={assessment} task={task} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  controls: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  inlineControls: { flexDirection: 'row', alignItems: 'center' },
  share: { gap: spacing.xs },
  inlineShare: { flex: 1 },
});
