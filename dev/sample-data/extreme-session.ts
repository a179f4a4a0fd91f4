import { MAX_SESSION_DURATION_SEC } from '@/domain/session/session';

import type { SessionScript } from './add-scripted-session';

const LONG_TEXT = 'Stamping line 4, north hall, beside the scrap conveyor and the hydraulic unit. ';

/** 12 h with thousands of events, and every text field filled with `text` to its maximum length. */
export function createExtremeScript(text = LONG_TEXT): SessionScript {
  const fillText = (length: number) => ''.padEnd(length, text);
  const fieldText = fillText(200);

  return {
    id: 'extreme',
    name: fillText(80),
    client: fieldText,
    site: fieldText,
    room: fieldText,
    machine: fieldText,
    notes: fieldText,
    inspectorName: fieldText,
    companyName: fieldText,
    referenceMeter: fieldText,
    calibratedAt: '2027-01-04T08:00:00.000Z',
    standardId: 'eu',
    shiftHours: 12,
    levels: Array.from({ length: MAX_SESSION_DURATION_SEC }, (_, t) => {
      const backgroundDb = 76 + 6 * Math.sin(t / 2300) + 2 * Math.sin(t / 170);
      const levelDb = backgroundDb + (t % 12 < 3 ? 18 : 0);
      return { levelDb, lcPeakDb: levelDb + 12, isOverloaded: levelDb > 101.9 };
    }),
    marks: Array.from({ length: 12 }, (_, index) => ({
      startT: 1800 + index * 3500,
      note: fieldText,
    })),
    pauses: [{ startT: 14_400, pauseSec: 1800 }],
  };
}
