import * as z from 'zod';

import type { Segment } from '@dev/fakes/scripted-level-source';

import { parseInput } from './parse-input';

const levelSchema = z.number().min(-100).max(200);

const fileSchema = z.object({
  segments: z.array(
    z.strictObject({
      levelDb: levelSchema,
      durationSec: z.number().nonnegative(),
      lcPeakDb: levelSchema.optional(),
      isOverloaded: z.boolean().optional(),
    }),
  ),
});

export function readSegments(bytes: Uint8Array): Segment[] {
  return parseInput(fileSchema, JSON.parse(new TextDecoder().decode(bytes))).segments;
}
