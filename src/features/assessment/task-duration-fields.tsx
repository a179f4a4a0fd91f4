import { StyleSheet, View } from 'react-native';

import { Note } from '@/design-system/note';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { useAnnouncement } from '@/design-system/use-announcement';
import { useIsLargeText } from '@/design-system/use-is-stacked';
import { useFormatter } from '@/features/common/use-formatter';

import type { TaskForm } from './use-task-form';

const UNITS = ['hours', 'minutes'] as const;

/** One field per unit, so that no number is ambiguous, and their sum as the app understood it. */
export function TaskDurationFields({ form }: { form: TaskForm }) {
  const { t, formatDuration } = useFormatter();
  const isStacked = useIsLargeText();
  const { durationForm, durationSec, durationError } = form;
  useAnnouncement(durationError);

  return (
    <View style={styles.group}>
      <View style={[styles.fields, !isStacked && styles.inlineFields]}>
        {UNITS.map((unit) => (
          <View key={unit} style={!isStacked && styles.inlineField}>
            <TextField
              label={t(`assessment:task.${unit}`)}
              unit={t(`units.${unit}`)}
              keypad="decimal"
              {...durationForm.getFieldProps(unit)}
            />
          </View>
        ))}
      </View>
      {durationError && <Note icon="error" color="overLimit" text={durationError} />}
      {!durationError && durationSec ? (
        <Note
          icon="clock"
          color="secondary"
          text={t('assessment:perDay', { duration: formatDuration(durationSec) })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  fields: { gap: spacing.md },
  inlineFields: { flexDirection: 'row' },
  inlineField: { flex: 1 },
});
