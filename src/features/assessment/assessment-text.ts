import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { MAX_DAILY_DURATION_SEC, type Task, type TaskSource } from '@/domain/assessment/assessment';
import type { DailyExposure } from '@/domain/assessment/daily-exposure';
import { type DurationLimit, findPriorityTask } from '@/domain/assessment/priority-task';
import type { TaskExposure } from '@/domain/assessment/task-exposure';
import { CRITERION_DURATION_SEC } from '@/domain/exposure/dose';
import { MIN_TWA_DURATION_SEC } from '@/domain/exposure/shift-exposure';
import { type Figure, formatTwa, qualifyLabel } from '@/features/common/text/figures';
import { describeVerdictWithCaveats, type VerdictText } from '@/features/common/text/verdict-text';

export function describeDailyVerdict(
  exposure: DailyExposure,
  { t, formatDuration }: Formatter,
): VerdictText {
  const isPartialDay = exposure.verdict === 'ok' && exposure.durationSec < CRITERION_DURATION_SEC;
  const caveats = [
    exposure.hasShortRecording &&
      t('assessment:caveat.shortRecording', { minDurationSec: MIN_TWA_DURATION_SEC }),
    exposure.isOverloaded && t('exposure:reason.overload'),
    isPartialDay &&
      t('assessment:caveat.partialDay', { duration: formatDuration(exposure.durationSec) }),
  ].filter((caveat) => caveat !== false);
  return describeVerdictWithCaveats(exposure, exposure.standard, caveats, t);
}

export function formatPoints(points: number, { formatNumber }: Formatter): string {
  return formatNumber(points, { maximumFractionDigits: 0 });
}

/** The TWA, which the EU directive calls LEX,8h. */
export function getDailyLevelFigure(exposure: DailyExposure, formatter: Formatter): Figure {
  const { t } = formatter;
  const { id, thresholdDb } = exposure.standard;
  const label = t(id === 'eu' ? 'assessment:figure.lex' : 'exposure:figure.twa');
  const { isExact, ...figure } = formatTwa(exposure, thresholdDb, formatter);
  return { label: isExact ? qualifyLabel(label, exposure.isOverloaded, t) : label, ...figure };
}

/** The daily dose and, under the EU directive, exposure points. */
export function listDoseFigures(exposure: DailyExposure, formatter: Formatter): Figure[] {
  const { t } = formatter;
  const dose = {
    label: qualifyLabel(t('assessment:figure.dailyDose'), exposure.isOverloaded, t),
    value: formatter.formatPctValue(exposure.dosePct),
    unit: t('units.percent'),
  };
  const points = {
    label: qualifyLabel(t('assessment:figure.points'), exposure.isOverloaded, t),
    value: formatPoints(exposure.exposurePoints, formatter),
  };
  return exposure.standard.id === 'eu' ? [dose, points] : [dose];
}

export function listDailyFigures(exposure: DailyExposure, formatter: Formatter): Figure[] {
  return [getDailyLevelFigure(exposure, formatter), ...listDoseFigures(exposure, formatter)];
}

function describeDurationLimit(limit: DurationLimit, { t, formatShortDuration }: Formatter) {
  switch (limit.type) {
    case 'maxDuration':
      return t('assessment:priority.maxDuration', {
        duration: formatShortDuration(limit.durationSec),
      });
    case 'unrestricted':
      return t('assessment:priority.unrestricted', {
        duration: formatShortDuration(MAX_DAILY_DURATION_SEC),
      });
    default:
      return t(`assessment:priority.${limit.type}`);
  }
}

export type PriorityText = { taskId: string; tone: Tone; title: string; sentences: string[] };

export function describePriorityTask(
  exposure: DailyExposure,
  formatter: Formatter,
): PriorityText | null {
  const priority = findPriorityTask(exposure);
  if (priority === null) return null;

  const { t } = formatter;
  const { id, name } = priority.exposure.task;
  const { noActionDurationSec } = priority;
  const { verdict } = exposure;
  const hasAllowedDuration = ['maxDuration', 'unrestricted'].includes(priority.limit.type);
  const isUncertain = hasAllowedDuration && (exposure.isOverloaded || exposure.hasShortRecording);
  return {
    taskId: id,
    tone: verdict === 'ok' ? 'primary' : verdict,
    title: t(`assessment:priority.${verdict === 'ok' ? 'largestShare' : 'fixFirst'}`, { name }),
    sentences: [
      describeDurationLimit(priority.limit, formatter),
      noActionDurationSec !== null &&
        t('assessment:priority.noActionDuration', {
          duration: formatter.formatShortDuration(noActionDurationSec),
        }),
      isUncertain && t('assessment:priority.uncertain'),
    ].filter((sentence) => sentence !== false),
  };
}

/** `share` is a fraction from 0 to 1. */
export function formatShare(share: number, { t }: Formatter): string {
  return t('percentage', { value: Math.round(100 * share) });
}

/** Only the priority task's bar takes the verdict's colour. */
export function getShareTone(task: Task, priority: PriorityText | null): Tone {
  return task.id === priority?.taskId ? priority.tone : 'primary';
}

export function describeTaskLevel(source: TaskSource, { t, formatDb }: Formatter): string {
  return `${formatDb(source.type === 'typed' ? source.levelDb : source.leqDb)} ${t('units.dbA')}`;
}

/** The inspection's name, or "Typed level". */
export function describeTaskOrigin(source: TaskSource, { t }: Formatter): string {
  return source.type === 'typed' ? t('assessment:task.typed') : source.sessionName;
}

export function listTaskWarnings(task: TaskExposure, { t }: Formatter): string[] {
  return [
    task.isOverCeiling && t('assessment:task.overCeiling'),
    task.isOverloaded && t('exposure:event.overload'),
    task.isTooShort && t('exposure:tooShort'),
  ].filter((warning) => warning !== false);
}

/** What the calculation leaves out. */
export function listAssumptions({ standard, tasks }: DailyExposure, { t }: Formatter): string[] {
  const { thresholdDb } = standard;
  return [
    t('assessment:tasks.footnote'),
    thresholdDb !== null && t('assessment:tasks.thresholdNote', { thresholdDb }),
    tasks.some(({ task }) => task.source.type === 'typed') && t('assessment:tasks.typedNote'),
  ].filter((assumption) => assumption !== false);
}
