import { useState } from 'react';

import type { Formatter } from '@/application/localization/formatter';
import {
  type Assessment,
  getAvailableDurationSec,
  MAX_DAILY_DURATION_SEC,
  type RecordedSource,
  type Task,
  type TaskSource,
} from '@/domain/assessment/assessment';
import {
  durationFormSchema,
  levelFormSchema,
  nameFormSchema,
} from '@/domain/assessment/assessment-forms';
import { SECONDS_PER_HOUR } from '@/domain/exposure/dose';
import { parseForm } from '@/domain/input/field-schemas';
import { useApplication } from '@/features/common/application-context';
import { useForm } from '@/features/common/forms/use-form';
import { useFormatter } from '@/features/common/use-formatter';

export type TaskForm = ReturnType<typeof useTaskForm>;

function getDurationInput(durationSec: number, { formatNumber }: Formatter) {
  const formatPart = (value: number) => (value === 0 ? '' : formatNumber(value));
  return {
    hours: formatPart(Math.floor(durationSec / SECONDS_PER_HOUR)),
    minutes: formatPart((durationSec % SECONDS_PER_HOUR) / 60),
  };
}

/** The input for a new task, or for changes to `savedTask`. */
export function useTaskForm(assessment: Assessment, savedTask: Task | undefined) {
  const { device } = useApplication().services;
  const formatter = useFormatter();
  const { t, formatDuration } = formatter;
  const savedSource = savedTask?.source;
  const savedRecording = savedSource?.type === 'recorded' ? savedSource : null;
  const savedSourceType = savedSource?.type ?? 'recorded';

  const [taskId] = useState(() => savedTask?.id ?? device.generateUuid());
  const [sourceType, setSourceType] = useState<TaskSource['type']>(savedSourceType);
  const [chosenRecording, setRecording] = useState<RecordedSource | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const recording = chosenRecording ?? savedRecording;

  const nameForm = useForm(nameFormSchema, {
    name: savedTask?.name ?? chosenRecording?.sessionName ?? '',
  });
  const levelForm = useForm(levelFormSchema, {
    levelDb: savedSource?.type === 'typed' ? formatter.formatNumber(savedSource.levelDb) : '',
  });
  const durationForm = useForm(
    durationFormSchema,
    getDurationInput(savedTask?.durationSec ?? 0, formatter),
  );

  const duration = parseForm(durationFormSchema, durationForm.input);
  const durationSec = duration.isValid ? duration.values.hours + duration.values.minutes : null;
  const availableSec = getAvailableDurationSec(assessment.tasks, taskId);

  function getDurationError(): string | undefined {
    if (hasSubmitted && durationSec === 0) return t('assessment:task.durationMissing');
    if (durationSec === null || durationSec <= availableSec) return undefined;
    return t('assessment:task.durationTooLong', {
      maxDuration: formatDuration(MAX_DAILY_DURATION_SEC),
      available: formatDuration(availableSec),
    });
  }

  function submitSource(): TaskSource | null {
    if (sourceType === 'recorded') return recording;
    const values = levelForm.submit();
    return values && { type: 'typed', ...values };
  }

  /** Returns the task, or null after revealing every error. */
  function submit(): Task | null {
    setHasSubmitted(true);
    durationForm.submit();
    const values = nameForm.submit();
    const source = submitSource();
    if (!values || !source || !durationSec || durationSec > availableSec) return null;
    return { id: taskId, name: values.name, durationSec, source };
  }

  return {
    nameForm,
    levelForm,
    durationForm,
    durationSec,
    durationError: getDurationError(),
    sourceType,
    setSourceType,
    recording,
    setRecording,
    recordingError: hasSubmitted && !recording ? t('assessment:task.sessionRequired') : undefined,
    hasChanges:
      chosenRecording !== null ||
      (savedTask !== undefined && sourceType !== savedSourceType) ||
      [nameForm, levelForm, durationForm].some((form) => form.hasChanges),
    submit,
  };
}
