import type { Formatter } from '@/application/localization/formatter';
import { listComparisonCaveats } from '@/domain/comparison/session-comparison';
import { getStandard } from '@/domain/exposure/standard';
import { getResultStatus } from '@/domain/exposure/verdict';
import type { Session } from '@/domain/session/session';
import { listThresholds } from '@/features/common/charts/thresholds';
import { describeCalibration } from '@/features/common/text/calibration-text';
import { getFigure } from '@/features/common/text/figures';

import { describeBandChanges, describeLeqChange } from './change-text';
import type { Comparison } from './load-comparison';
import { getSessionLetter } from './session-letter';

export type ComparisonText = ReturnType<typeof describeComparison>;

const QUIET_MARGIN_DB = 20;

const FIGURE_UNITS = [
  ['leq', 'dbA'],
  ['max', 'dbA'],
  ['min', 'dbA'],
  ['peak', 'dbA'],
  ['lcPeak', 'dbC'],
  ['twaShort', 'dbA'],
  ['shiftDose', 'percent'],
  ['allowedTime', null],
  ['duration', null],
] as const;

function describeSession(session: Session, sessionIndex: number, formatter: Formatter) {
  const { t, formatDateTime, formatNumber } = formatter;
  return {
    id: session.id,
    title: `${getSessionLetter(sessionIndex)} · ${session.name}`,
    status: getResultStatus(session),
    startedAt: formatDateTime(Date.parse(session.startedAt), session.utcOffsetMin),
    conditions: [
      getStandard(session.standardId).label,
      t('compare:shift', { hours: formatNumber(session.shiftHours) }),
      describeCalibration(session, formatter),
      session.deviceModel,
    ].join(' · '),
  };
}

function createMetricTable(sessions: readonly Session[], formatter: Formatter) {
  const { t } = formatter;
  const rows = FIGURE_UNITS.map(([id, unit]) => {
    const label = t(`exposure:figure.${id}`);
    const values = sessions.map((session) => {
      // The columns share one label, so an asterisk replaces its "at least" or "at most".
      const isBound = session.overloadSec > 0 && id !== 'min' && id !== 'duration';
      return getFigure(id, session, formatter).value + (isBound ? '*' : '');
    });
    return [unit === null ? label : `${label}, ${t(`units.${unit}`)}`, ...values];
  });
  const isOverloaded = sessions.some((session) => session.overloadSec > 0);

  return {
    headings: ['', ...sessions.map((_, index) => getSessionLetter(index))],
    rows: [
      ...rows,
      [t('compare:breaches'), ...sessions.map((session) => String(session.breachCount))],
    ],
    note: isOverloaded ? t('compare:overloadNote') : null,
  };
}

/** None across different standards, nor for quiet rooms, whose lines they would flatten. */
function listSharedThresholds(sessions: readonly Session[], { t }: Formatter) {
  const [standardId, ...otherIds] = new Set(sessions.map((session) => session.standardId));
  if (standardId === undefined || otherIds.length > 0) return [];
  const standard = getStandard(standardId);
  const isQuiet = sessions.every(({ maxDb }) => maxDb < standard.actionDb - QUIET_MARGIN_DB);
  return isQuiet ? [] : listThresholds(standard, t);
}

/** A comparison as the screen and the PDF present it. */
export function describeComparison(comparison: Comparison, formatter: Formatter) {
  const { sessions, timelines, missingCount } = comparison;
  const { t, formatDb } = formatter;
  const [before, after] = sessions;
  const pair = before && after && sessions.length === 2 ? ([before, after] as const) : null;
  const caveats = listComparisonCaveats(sessions);
  const levelRanges = sessions.map((session, index) =>
    t('compare:levelRange', {
      letter: getSessionLetter(index),
      minDb: formatDb(session.minDb),
      maxDb: formatDb(session.maxDb),
    }),
  );

  return {
    sessions: sessions.map((session, index) => describeSession(session, index, formatter)),
    missingNote: missingCount > 0 ? t('compare:missing', { count: missingCount }) : null,
    caveats: caveats.map((caveat) => t(`compare:caveat.${caveat}`)),
    leqChange: pair && describeLeqChange(...pair, formatter),
    bandChanges: pair && describeBandChanges(...pair, formatter),
    metrics: createMetricTable(sessions, formatter),
    chart: {
      series: timelines,
      thresholds: listSharedThresholds(sessions, formatter),
    },
    chartSummary: levelRanges.join(' '),
  };
}
