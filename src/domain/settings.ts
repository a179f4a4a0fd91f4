import * as z from 'zod';

import { BUSINESS_MODES } from './business-mode';
import { DEFAULT_DEVICE_REFERENCE_DB } from './calibration/calibration';
import { DOSE_THRESHOLDS, STANDARD_IDS } from './exposure/standard';
import { LANGUAGES } from './language';
import { SUSTAINED_LEVELS } from './session/session-event';

/** The most points that a timeline may have. */
export const CHART_POINT_COUNTS = { low: 120, medium: 360, high: 1000 } as const;

/** A key that an earlier release did not store takes its default. */
export const settingsSchema = z.object({
  disclaimerAccepted: z.boolean().default(false),
  businessMode: z.enum(BUSINESS_MODES).default('general'),
  defaultStandardId: z.enum(STANDARD_IDS).default('osha'),
  sustainedAboveDb: z.enum(SUSTAINED_LEVELS).default('action'),
  sustainedMinSec: z.int().positive().default(60),
  chartResolution: z.enum(['low', 'medium', 'high']).default('medium'),
  doseThreshold: z.enum(DOSE_THRESHOLDS).default('published'),
  deviceReferenceDb: z.number().default(DEFAULT_DEVICE_REFERENCE_DB),
  /** The phone model that the calibration and `deviceReferenceDb` were set on. */
  calibratedDeviceModel: z.string().nullable().default(null),
  languageOverride: z.enum(LANGUAGES).nullable().default(null),
  inspectorName: z.string().nullable().default(null),
  companyName: z.string().nullable().default(null),
  lastBackupAt: z.iso.datetime().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
