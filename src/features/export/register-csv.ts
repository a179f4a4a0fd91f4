import type { SessionFilter } from '@/application/ports/storage';
import type { SessionLibrary } from '@/application/sessions/session-library';
import { calculateShiftDosePct } from '@/domain/exposure/shift-exposure';
import { getStandard, getThresholdDb } from '@/domain/exposure/standard';
import { getResultStatus, isFollowUpRecommended } from '@/domain/exposure/verdict';
import { calculateRoomRating, compareWithTarget } from '@/domain/room-rating/room-rating';
import type { RoomTarget } from '@/domain/room-rating/room-target';
import type { Session } from '@/domain/session/session';

import { createCsv, type CsvColumns, type CsvValue, formatIsoTime } from './csv';
import { createBandColumns } from './session-csv';

const RATING_BOUND_PREFIXES = { below: '<', above: '>' };

function roundDosePct(dosePct: number): number {
  return Number(dosePct.toFixed(2));
}

function getShiftDosePct(session: Session): number | null {
  const shiftDosePct = calculateShiftDosePct(session.dosePct, session);
  return shiftDosePct === null ? null : roundDosePct(shiftDosePct);
}

/** A number, or a bound such as `<15` beyond the published curves. */
function getRatingValue(scale: RoomTarget['scale'], { octaveBandLevelsDb }: Session): CsvValue {
  if (octaveBandLevelsDb === null) return null;
  const { range, value } = calculateRoomRating(scale, octaveBandLevelsDb);
  return range === 'within' ? value : `${RATING_BOUND_PREFIXES[range]}${value}`;
}

const REGISTER_COLUMNS: CsvColumns<Session> = {
  start_time: (session) => formatIsoTime(Date.parse(session.startedAt), session.utcOffsetMin),
  end_time: (session) => formatIsoTime(Date.parse(session.endedAt), session.utcOffsetMin),
  inspection: (session) => session.name,
  client: (session) => session.client,
  site: (session) => session.site,
  room: (session) => session.room,
  machine: (session) => session.machine,
  inspector: (session) => session.inspectorName,
  company: (session) => session.companyName,
  standard: (session) => getStandard(session.standardId).label,
  verdict: getResultStatus,
  follow_up: (session) => isFollowUpRecommended(session, getStandard(session.standardId)),
  duration_s: (session) => session.durationSec,
  shift_h: (session) => session.shiftHours,
  twa_dba: (session) => session.twaDb,
  dose_pct: (session) => roundDosePct(session.dosePct),
  shift_dose_pct: getShiftDosePct,
  dose_threshold_dba: (session) =>
    getThresholdDb(getStandard(session.standardId), session.doseThreshold),
  leq_dba: (session) => session.leqDb,
  lceq_dbc: (session) => session.lceqDb,
  max_dba: (session) => session.maxDb,
  min_dba: (session) => session.minDb,
  peak_dba: (session) => session.peakDb,
  lcpeak_dbc: (session) => session.lcPeakDb,
  breach_count: (session) => session.breachCount,
  overload_s: (session) => session.overloadSec,
  calibrated: (session) => session.calibratedAt !== null,
  calibration_offset_db: (session) => session.calibrationOffsetDb,
  ...createBandColumns<Session>((session) => session.octaveBandLevelsDb),
  nc_rating: (session) => getRatingValue('NC', session),
  nr_rating: (session) => getRatingValue('NR', session),
  room_target: ({ roomTarget }) => roomTarget && `${roomTarget.scale} ${roomTarget.value}`,
  meets_target: ({ roomTarget, octaveBandLevelsDb }) =>
    roomTarget &&
    octaveBandLevelsDb &&
    compareWithTarget(roomTarget, octaveBandLevelsDb).status === 'meets',
  notes: (session) => session.notes,
};

export async function loadRegisterCsv(
  library: SessionLibrary,
  filter: SessionFilter,
): Promise<string> {
  return createCsv(REGISTER_COLUMNS, await library.listSessions(filter));
}
