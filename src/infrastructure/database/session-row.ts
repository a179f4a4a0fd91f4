import { normalizeForSearch } from '@/domain/input/text';
import {
  type OpenSession,
  openSessionSchema,
  type Session,
  sessionSchema,
} from '@/domain/session/session';

import { fromJsonColumn, type SqlRow, toJsonColumn } from './sql-helpers';

export function toSessionRow(session: OpenSession | Session): SqlRow {
  const { name, site, client, machine, room } = session;
  const encodedColumns = {
    hasOctaveBands: Number(session.hasOctaveBands),
    roomTarget: toJsonColumn(session.roomTarget),
    searchText: normalizeForSearch([name, site, client, machine, room].join(' ')),
  };
  if (session.status !== 'completed') return { ...session, ...encodedColumns };
  return {
    ...session,
    ...encodedColumns,
    isInconclusive: Number(session.isInconclusive),
    wasRecovered: Number(session.wasRecovered),
    octaveBandLevelsDb: toJsonColumn(session.octaveBandLevelsDb),
  };
}

function decodeColumns(row: SqlRow) {
  return {
    ...row,
    hasOctaveBands: row.hasOctaveBands === 1,
    isInconclusive: row.isInconclusive === 1,
    wasRecovered: row.wasRecovered === 1,
    roomTarget: fromJsonColumn(row.roomTarget),
    octaveBandLevelsDb: fromJsonColumn(row.octaveBandLevelsDb),
  };
}

export function parseSessionRow(row: SqlRow): Session {
  return sessionSchema.parse(decodeColumns(row));
}

export function parseOpenSessionRow(row: SqlRow): OpenSession {
  return openSessionSchema.parse(decodeColumns(row));
}
