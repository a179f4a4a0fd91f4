import { parseArgs } from 'node:util';

import * as z from 'zod';

import { OFFSET_RANGE_DB } from '@/domain/calibration/calibration';
import { DOSE_THRESHOLDS, STANDARD_IDS } from '@/domain/exposure/standard';
import {
  createNumberFieldSchema,
  nameFieldSchema,
  optionalTextFieldSchema,
} from '@/domain/input/field-schemas';
import { SHIFT_HOURS_RANGE } from '@/domain/session/session-form';

import { parseInput } from './parse-input';

const OPTIONS = {
  standard: { type: 'string', default: 'osha' },
  'shift-hours': { type: 'string', default: '8' },
  'offset-db': { type: 'string', default: '0' },
  'dose-threshold': { type: 'string', default: 'published' },
  'full-scale-db': { type: 'string', default: '94' },
  'octave-bands': { type: 'boolean', default: false },
  name: { type: 'string', default: 'Replay' },
  notes: { type: 'string', default: '' },
  'output-directory': { type: 'string' },
} as const;

const optionsSchema = z.object({
  standard: z.string().trim().toLowerCase().pipe(z.enum(STANDARD_IDS)),
  'shift-hours': createNumberFieldSchema(SHIFT_HOURS_RANGE),
  'offset-db': createNumberFieldSchema(OFFSET_RANGE_DB),
  'dose-threshold': z.enum(DOSE_THRESHOLDS),
  'full-scale-db': createNumberFieldSchema({ min: 0, max: 200 }),
  'octave-bands': z.boolean(),
  name: nameFieldSchema,
  notes: optionalTextFieldSchema,
  'output-directory': z.string().min(1).optional(),
});

export type ReplayOptions = z.output<typeof optionsSchema> & { filePath: string };

export function parseReplayOptions(args: string[]): ReplayOptions {
  // Strict parsing would reject a value that begins with "-", such as a negative offset.
  const { values, positionals } = parseArgs({ args, options: OPTIONS, strict: false });
  const options = parseInput(optionsSchema.strict(), { ...values });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(`expected one WAV or JSON file, received ${positionals.length} arguments`);
  }
  return { ...options, filePath };
}
