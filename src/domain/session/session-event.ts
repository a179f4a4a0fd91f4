export const EVENT_TYPES = [
  'breachStart',
  'breachEnd',
  'sustained',
  'peak',
  'overload',
  'mark',
  'pause',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** `breachStart` describes the whole breach, so a list shows it and omits `breachEnd`. */
export const LISTED_EVENT_TYPES = EVENT_TYPES.filter((type) => type !== 'breachEnd');

export const SUSTAINED_LEVELS = ['action', 'limit'] as const;

export type SessionEvent = {
  id: string;
  sessionId: string;
  type: EventType;
  /** Measured seconds since the start. */
  startT: number;
  /** Exclusive end of a `breachStart`, `sustained` or `overload` period. */
  endT: number | null;
  /** Highest level of a period or peak, or the level at a mark. Null for a pause. */
  levelDb: number | null;
  note: string | null;
  /** Length of a `pause`. */
  pauseSec: number | null;
};

export type EventDraft = Pick<SessionEvent, 'type' | 'startT'> &
  Partial<Pick<SessionEvent, 'endT' | 'levelDb' | 'pauseSec'>>;

export function createEvent(id: string, sessionId: string, draft: EventDraft): SessionEvent {
  return { id, sessionId, endT: null, levelDb: null, note: null, pauseSec: null, ...draft };
}

/** Null for an instant: a peak, a mark or the end of a breach. */
export function getEventDurationSec(event: SessionEvent): number | null {
  return event.endT === null ? event.pauseSec : event.endT - event.startT;
}
