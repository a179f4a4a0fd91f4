import type { SessionLibrary } from '@/application/sessions/session-library';
import { OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import { getStandard } from '@/domain/exposure/standard';
import { createSessionClock } from '@/domain/session/clock-time';
import type { Sample } from '@/domain/session/sample';
import type { Session } from '@/domain/session/session';
import { EVENT_TYPES, getEventDurationSec } from '@/domain/session/session-event';

import { createCsv, createCsvLines, type CsvColumns, formatIsoTime } from './csv';

/** Bounds the rows in memory, and lets the screen update between pages. */
const SAMPLES_PER_PAGE = 1000;

export function createBandColumns<Row>(
  getBandLevelsDb: (row: Row) => readonly number[] | null,
): CsvColumns<Row> {
  return Object.fromEntries(
    OCTAVE_BANDS_HZ.map((bandHz, bandIndex) => [
      `leq_${bandHz}hz_db`,
      (row: Row) => getBandLevelsDb(row)?.[bandIndex] ?? null,
    ]),
  );
}

export async function loadEventsCsv(library: SessionLibrary, session: Session): Promise<string> {
  const events = await library.listEvents(session.id, EVENT_TYPES);
  const { getEventEpochMs } = createSessionClock(session, events);
  const standardLabel = getStandard(session.standardId).label;

  return createCsv(
    {
      time: (event) => formatIsoTime(getEventEpochMs(event), session.utcOffsetMin),
      elapsed_s: (event) => event.startT,
      type: (event) => event.type,
      duration_s: getEventDurationSec,
      level_db: (event) => event.levelDb,
      note: (event) => event.note,
      inspection: () => session.name,
      site: () => session.site,
      standard: () => standardLabel,
    },
    events,
  );
}

export async function loadSamplesCsv(library: SessionLibrary, session: Session): Promise<string> {
  const pauses = await library.listEvents(session.id, ['pause']);
  const { getSampleEpochMs } = createSessionClock(session, pauses);

  const columns: CsvColumns<Sample> = {
    time: (sample) => formatIsoTime(getSampleEpochMs(sample.t), session.utcOffsetMin),
    elapsed_s: (sample) => sample.t,
    laeq_dba: (sample) => sample.laeq1s,
    lceq_dbc: (sample) => sample.lceq1s,
    peak_dba: (sample) => sample.peak,
    lcpeak_dbc: (sample) => sample.lcPeak,
    overloaded: (sample) => sample.isOverloaded,
    ...(session.hasOctaveBands && createBandColumns<Sample>((sample) => sample.bandLevelsDb)),
  };

  let csv = createCsv(columns, []);
  for (let offset = 0; offset < session.durationSec; offset += SAMPLES_PER_PAGE) {
    const samples = await library.listSamples(session.id, { offset, limit: SAMPLES_PER_PAGE });
    csv += createCsvLines(columns, samples);
  }
  return csv;
}
