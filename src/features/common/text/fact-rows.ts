import type { Formatter } from '@/application/localization/formatter';
import type { Tone } from '@/design-system/tokens';
import { calculateShiftDosePct } from '@/domain/exposure/shift-exposure';
import { getStandard } from '@/domain/exposure/standard';
import type { Session } from '@/domain/session/session';
import type { SessionDetail } from '@/features/common/queries/load-session-detail';

import { describeCalibration } from './calibration-text';
import {
  type FigureId,
  formatValueWithUnit,
  getFigure,
  getPelDoseLabel,
  qualifyLabel,
} from './figures';

export type FactRow = { label: string; value: string; tone?: Tone };

/** Omits the rows that have no value. */
function keepFilledRows(rows: (Omit<FactRow, 'value'> & { value: string | null })[]): FactRow[] {
  return rows.flatMap(({ value, ...row }) => (value === null ? [] : [{ ...row, value }]));
}

/** The value is null unless the standard is OSHA and the session is long enough to project. */
export function getPelDoseRow({ session, pelDosePct }: SessionDetail, formatter: Formatter) {
  const { t, formatPct } = formatter;
  const shiftDosePct = pelDosePct === null ? null : calculateShiftDosePct(pelDosePct, session);
  return {
    label: getPelDoseLabel(session.overloadSec > 0, t),
    value:
      shiftDosePct === null
        ? null
        : t('detail:measurement.perShift', { dose: formatPct(shiftDosePct) }),
  };
}

export function describeTimeRange(
  { startedAt, endedAt, utcOffsetMin }: Session,
  { t, formatTime, formatUtcOffset }: Formatter,
): string {
  return t('detail:metadata.timeRange', {
    startTime: formatTime(Date.parse(startedAt), utcOffsetMin),
    endTime: formatTime(Date.parse(endedAt), utcOffsetMin),
    utcOffset: formatUtcOffset(utcOffsetMin),
  });
}

/** The figures that the hero and the metrics above the timeline leave out. */
export function listMeasurementRows(detail: SessionDetail, formatter: Formatter): FactRow[] {
  const { session } = detail;
  const { t, formatPct } = formatter;
  const createFigureRow = (id: FigureId) => {
    const figure = getFigure(id, session, formatter);
    return { label: figure.label, value: formatValueWithUnit(figure) };
  };

  return keepFilledRows([
    createFigureRow('duration'),
    createFigureRow('min'),
    createFigureRow('lceq'),
    {
      label: qualifyLabel(t('detail:measurement.dose'), session.overloadSec > 0, t),
      value: formatPct(session.dosePct),
    },
    getPelDoseRow(detail, formatter),
  ]);
}

export function listMetadataRows(session: Session, formatter: Formatter): FactRow[] {
  const { t, formatDate } = formatter;
  const { utcOffsetMin } = session;
  const startEpochMs = Date.parse(session.startedAt);
  const createFieldRow = (
    field: 'name' | 'client' | 'site' | 'room' | 'machine' | 'notes' | 'inspectorName',
  ) => ({
    label: t(`exposure:field.${field}`),
    value: session[field],
  });

  return keepFilledRows([
    ...(['name', 'client', 'site', 'room', 'machine', 'notes'] as const).map(createFieldRow),
    { label: t('detail:metadata.date'), value: formatDate(startEpochMs, utcOffsetMin) },
    { label: t('detail:metadata.time'), value: describeTimeRange(session, formatter) },
    { label: t('exposure:parameter.standard'), value: getStandard(session.standardId).citation },
    {
      label: t('exposure:field.shiftHours'),
      value: t('duration.hours', { hours: formatter.formatNumber(session.shiftHours) }),
    },
    createFieldRow('inspectorName'),
  ]);
}

export function listQualityRows(
  { session, pauses }: SessionDetail,
  formatter: Formatter,
): FactRow[] {
  const { t, formatDate, formatDuration } = formatter;
  const { calibratedAt, overloadSec } = session;
  const pausedSec = pauses.reduce((sum, { pauseSec }) => sum + (pauseSec ?? 0), 0);

  return keepFilledRows([
    {
      label: t('detail:quality.calibration'),
      value: describeCalibration(session, formatter),
      tone: calibratedAt === null ? 'action' : undefined,
    },
    {
      label: t('detail:quality.calibratedOn'),
      value: calibratedAt && formatDate(Date.parse(calibratedAt), session.utcOffsetMin),
    },
    { label: t('detail:quality.referenceMeter'), value: session.referenceMeter },
    {
      label: t('exposure:event.overload'),
      value: overloadSec > 0 ? formatDuration(overloadSec) : t('detail:quality.none'),
      tone: overloadSec > 0 ? 'action' : undefined,
    },
    {
      label: t('exposure:event.pause'),
      value: pauses.length > 0 ? formatDuration(pausedSec) : null,
    },
    { label: t('detail:quality.phone'), value: session.deviceModel },
  ]);
}
