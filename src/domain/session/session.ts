import * as z from 'zod';

import { OCTAVE_BANDS_HZ } from '@/domain/acoustics/octave-bands';
import { BUSINESS_MODES } from '@/domain/business-mode';
import { SECONDS_PER_HOUR } from '@/domain/exposure/dose';
import { DOSE_THRESHOLDS, STANDARD_IDS } from '@/domain/exposure/standard';
import { VERDICTS } from '@/domain/exposure/verdict';
import { ROOM_RATING_SCALES } from '@/domain/room-rating/room-target';

import { SUSTAINED_LEVELS } from './session-event';

export const MAX_SESSION_DURATION_SEC = 12 * SECONDS_PER_HOUR;

/** Editable after the recording. */
const metadataSchema = z.object({
  name: z.string(),
  site: z.string().nullable(),
  machine: z.string().nullable(),
  room: z.string().nullable(),
  client: z.string().nullable(),
  notes: z.string().nullable(),
  shiftHours: z.number().positive(),
  roomTarget: z.object({ scale: z.enum(ROOM_RATING_SCALES), value: z.number() }).nullable(),
});

/** Chosen on the New Session screen. */
const setupSchema = metadataSchema.extend({
  standardId: z.enum(STANDARD_IDS),
  hasOctaveBands: z.boolean(),
});

/** Copied at the start, so that later changes to settings or calibration never alter a session. */
const conditionsSchema = z.object({
  businessMode: z.enum(BUSINESS_MODES),
  doseThreshold: z.enum(DOSE_THRESHOLDS),
  sustainedAboveDb: z.enum(SUSTAINED_LEVELS),
  sustainedMinSec: z.int(),
  deviceReferenceDb: z.number(),
  calibrationOffsetDb: z.number(),
  /** Null when the phone was not calibrated. */
  calibratedAt: z.iso.datetime().nullable(),
  referenceMeter: z.string().nullable(),
  inspectorName: z.string().nullable(),
  companyName: z.string().nullable(),
  deviceModel: z.string(),
  osVersion: z.string(),
  appVersion: z.string(),
  startedAt: z.iso.datetime(),
  utcOffsetMin: z.int(),
});

/** Derived from the samples. */
const summarySchema = z.object({
  durationSec: z.int(),
  leqDb: z.number(),
  lceqDb: z.number(),
  maxDb: z.number(),
  minDb: z.number(),
  peakDb: z.number(),
  lcPeakDb: z.number(),
  dosePct: z.number(),
  twaDb: z.number().nullable(),
  breachCount: z.int(),
  overloadSec: z.int(),
  verdict: z.enum(VERDICTS),
  isInconclusive: z.boolean(),
  octaveBandLevelsDb: z.array(z.number()).length(OCTAVE_BANDS_HZ.length).nullable(),
});

const headerSchema = z.object({ id: z.string(), ...setupSchema.shape, ...conditionsSchema.shape });

/** A session that is being recorded, or that a crash interrupted. */
export const openSessionSchema = headerSchema.extend({ status: z.enum(['recording', 'paused']) });

/** A completed session. It has at least one sample. */
export const sessionSchema = headerSchema.extend({
  ...summarySchema.shape,
  status: z.literal('completed'),
  endedAt: z.iso.datetime(),
  wasRecovered: z.boolean(),
});

export type SessionMetadata = z.infer<typeof metadataSchema>;
export type SessionSetup = z.infer<typeof setupSchema>;
export type SessionSummary = z.infer<typeof summarySchema>;
export type SessionHeader = z.infer<typeof headerSchema>;
export type OpenSession = z.infer<typeof openSessionSchema>;
export type Session = z.infer<typeof sessionSchema>;

export function getSessionSetup(session: SessionSetup): SessionSetup {
  return setupSchema.parse(session);
}
