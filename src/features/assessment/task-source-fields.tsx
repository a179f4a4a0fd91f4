import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Gutter } from '@/design-system/gutter';
import { MenuRow } from '@/design-system/menu-row';
import { Note } from '@/design-system/note';
import { Section } from '@/design-system/section';
import { SegmentedControl } from '@/design-system/segmented-control';
import { TextField } from '@/design-system/text-field';
import { spacing } from '@/design-system/tokens';
import { useAnnouncement } from '@/design-system/use-announcement';
import type { Session } from '@/domain/session/session';
import { useApplication } from '@/features/common/application-context';
import { useSave } from '@/features/common/forms/use-save';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { useFormatter } from '@/features/common/use-formatter';

import { describeTaskLevel } from './assessment-text';
import { SessionPicker } from './session-picker';
import type { TaskForm } from './use-task-form';

const SOURCE_TYPES = ['recorded', 'typed'] as const;

/** Chooses between a recorded session and a typed level, and takes the chosen one. */
export function TaskSourceFields({ form }: { form: TaskForm }) {
  const { t } = useFormatter();

  return (
    <>
      <Gutter>
        <SegmentedControl
          accessibilityLabel={t('assessment:task.source')}
          options={SOURCE_TYPES.map((value) => ({ value, label: t(`assessment:task.${value}`) }))}
          value={form.sourceType}
          onChange={form.setSourceType}
        />
        {form.sourceType === 'typed' && (
          <TextField
            label={t('assessment:task.level')}
            hint={t('assessment:task.levelHint')}
            unit={t('units.dbA')}
            keypad="decimal"
            {...form.levelForm.getFieldProps('levelDb')}
          />
        )}
      </Gutter>
      {form.sourceType === 'recorded' && <RecordingField form={form} />}
    </>
  );
}

function RecordingField({ form }: { form: TaskForm }) {
  const { assessments } = useApplication();
  const formatter = useFormatter();
  const { t } = formatter;
  const save = useSave();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { recording, recordingError } = form;
  useAnnouncement(recordingError);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  async function selectSession(session: Session): Promise<void> {
    setIsPickerOpen(false);
    await save(async () => form.setRecording(await assessments.loadRecordedSource(session)));
  }

  const details = recording && [
    describeTaskLevel(recording, formatter),
    formatter.formatShortDuration(recording.durationSec),
    describeCalibration(recording, formatter),
  ];

  return (
    <View style={styles.field}>
      <Section footnote={recording ? t('assessment:task.sessionHint') : undefined}>
        <MenuRow
          icon="waveform"
          title={recording?.sessionName ?? t('assessment:task.chooseSession')}
          caption={details?.join(' · ')}
          onPress={openPicker}
        />
      </Section>
      {recordingError && (
        <Gutter>
          <Note icon="error" color="overLimit" text={recordingError} />
        </Gutter>
      )}
      {isPickerOpen && (
        <SessionPicker onSelect={selectSession} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
