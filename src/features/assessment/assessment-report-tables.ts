import type { Formatter } from '@/application/localization/formatter';
import type { Task } from '@/domain/assessment/assessment';
import { type DailyExposure, getDoseShare } from '@/domain/assessment/daily-exposure';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { html, type Html } from '@/features/report/html';
import {
  type Column,
  renderNote,
  renderShareBar,
  renderTable,
} from '@/features/report/report-parts';

import {
  describeTaskLevel,
  describeTaskOrigin,
  formatPoints,
  formatShare,
  getShareTone,
  listTaskWarnings,
  type PriorityText,
} from './assessment-text';

export function renderTaskTable(
  exposure: DailyExposure,
  priority: PriorityText | null,
  formatter: Formatter,
): Html {
  const { t, formatDuration, formatPct } = formatter;
  const hasPoints = exposure.standard.id === 'eu';
  const columns: Column[] = [
    { heading: t('assessment:task.name') },
    { heading: t('exposure:figure.leq'), kind: 'number' },
    { heading: t('exposure:figure.duration'), kind: 'number' },
    { heading: t(hasPoints ? 'assessment:figure.points' : 'exposure:figure.dose'), kind: 'number' },
    { heading: t('assessment:figure.share'), kind: 'number' },
    { heading: '', kind: 'label' },
  ];
  const rows = exposure.tasks.map((taskExposure) => {
    const { task, dosePct, exposurePoints } = taskExposure;
    const share = getDoseShare(taskExposure, exposure);
    const notes = [
      describeTaskOrigin(task.source, formatter),
      ...listTaskWarnings(taskExposure, formatter),
    ];
    return [
      html`<b>${task.name}</b>${renderNote(notes.join(' · '))}`,
      describeTaskLevel(task.source, formatter),
      formatDuration(task.durationSec),
      hasPoints ? formatPoints(exposurePoints, formatter) : formatPct(dosePct),
      formatShare(share, formatter),
      renderShareBar(100 * share, getShareTone(task, priority)),
    ];
  });
  return renderTable(columns, rows);
}

/** The measurement behind each recorded task. Null when every level was typed. */
export function renderRecordingTable(tasks: readonly Task[], formatter: Formatter): Html | null {
  const { t, formatDateTime, formatDb, formatDuration } = formatter;
  const columns: Column[] = [
    { heading: t('assessment:task.recorded') },
    { heading: t('report:date'), kind: 'label' },
    { heading: t('exposure:figure.duration'), kind: 'number' },
    { heading: t('exposure:figure.max'), kind: 'number' },
    { heading: t('exposure:figure.peak'), kind: 'number' },
    { heading: t('exposure:figure.lcPeak'), kind: 'number' },
  ];
  const rows = tasks
    .map((task) => task.source)
    .filter((source) => source.type === 'recorded')
    .map((source) => [
      html`${source.sessionName}${renderNote(describeCalibration(source, formatter))}`,
      formatDateTime(Date.parse(source.startedAt), source.utcOffsetMin),
      formatDuration(source.durationSec),
      `${formatDb(source.maxDb)} ${t('units.dbA')}`,
      `${formatDb(source.peakDb)} ${t('units.dbA')}`,
      `${formatDb(source.lcPeakDb)} ${t('units.dbC')}`,
    ]);
  return rows.length === 0 ? null : renderTable(columns, rows);
}
