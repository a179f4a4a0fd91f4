import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createRecordedSource, type Task } from '@/domain/assessment/assessment';
import { STANDARD_IDS, type StandardId } from '@/domain/exposure/standard';
import { parseForm } from '@/domain/input/field-schemas';
import { createProtectorCheck } from '@dev/fakes/protector-check';
import type { Segment } from '@dev/fakes/scripted-level-source';
import { createTypedTask } from '@test/support/create-task';
import { openTestApplication } from '@test/support/open-test-application';

import {
  calculateAttenuationDb,
  getDefaultMethod,
  PROTECTOR_METHODS,
  PROTECTOR_TYPES,
} from './attenuation';
import { createProtectorFormSchema } from './protector-form';
import { getAssessmentNoise, getSessionNoise, type ProtectorNoise } from './protector-noise';
import { assessProtector } from './protector-result';

function createNoise(leqDb: number, overrides: Partial<ProtectorNoise> = {}): ProtectorNoise {
  return {
    standardId: 'osha',
    leqDb,
    loudestTaskName: null,
    measuredLceqDb: leqDb,
    typedLeqDb: null,
    longDayAllowanceDb: 0,
    caveats: [],
    ...overrides,
  };
}

async function recordSession(segments: Segment[], setup = {}) {
  return (await openTestApplication()).recordSession(segments, setup);
}

async function assessSession(segments: Segment[], setup = {}, check = createProtectorCheck()) {
  return assessProtector(check, getSessionNoise(await recordSession(segments, setup)));
}

function getTaskNoise(standardId: StandardId, tasks: Task[]): ProtectorNoise {
  const noise = getAssessmentNoise({ standardId, tasks });
  if (noise === null) throw new RangeError('tasks must not be empty');
  return noise;
}

describe('published examples', () => {
  test.each([
    ['oshaAppendixB', 'earmuffs', 98, 25, 80],
    ['oshaField', 'earmuffs', 98, 25, 89],
    ['niosh', 'earmuffs', 98, 25, 86.25],
    ['niosh', 'formablePlugs', 98, 25, 92.5],
    ['niosh', 'otherPlugs', 98, 25, 97.5],
    ['snr', 'earmuffs', 97, 28, 73],
    ['nrrsf', 'earmuffs', 98, 16, 82],
  ] as const)(
    '%s, %s: %d dB, rated %d, gives %d',
    (method, type, levelDb, ratingDb, expectedDb) => {
      const check = createProtectorCheck({ method, protectorType: type, ratingDb });
      expect(levelDb - calculateAttenuationDb(check)).toBe(expectedDb);
      expect(assessProtector(check, createNoise(levelDb))?.protectedLevelDb).toBe(
        Math.round(expectedDb * 10) / 10,
      );
    },
  );

  test('gives the Appendix B level beside the field derating', () => {
    expect(assessProtector(createProtectorCheck(), createNoise(98))?.appendixBLevelDb).toBe(80);
  });

  test('never credits a negative attenuation', () => {
    const check = createProtectorCheck({
      method: 'niosh',
      protectorType: 'otherPlugs',
      ratingDb: 10,
    });
    expect(calculateAttenuationDb(check)).toBe(0);
  });
});

describe('status', () => {
  test.each([
    [69.9, 'overProtection'],
    [70, 'adequate'],
    [80, 'adequate'],
    [80.1, 'insufficient'],
  ])('by SNR, %d dB under the protector is %s', (protectedDb, status) => {
    const noise = createNoise(90, { measuredLceqDb: protectedDb + 24 });
    expect(
      assessProtector(createProtectorCheck({ method: 'snr', ratingDb: 28 }), noise)?.status,
    ).toBe(status);
  });

  test.each([
    ['osha', 'adequate'],
    ['nr15', 'adequate'],
    ['niosh', 'insufficient'],
    ['kosha', 'insufficient'],
    ['eu', 'insufficient'],
  ] as const)('under %s, exactly 85 dB is %s', (standardId, status) => {
    expect(assessProtector(createProtectorCheck(), createNoise(94, { standardId }))?.status).toBe(
      status,
    );
  });

  test('defaults to the method of the standard', () => {
    expect(STANDARD_IDS.map((id) => getDefaultMethod(id))).toEqual([
      'oshaField',
      'niosh',
      'snr',
      'nrrsf',
      'oshaField',
    ]);
  });
});

describe('lowest sufficient rating', () => {
  test('is rounded up', () => {
    expect(assessProtector(createProtectorCheck(), createNoise(94.1))?.lowestRatingDb).toBe(26);
  });

  test('does not exist when the scale ends first', () => {
    expect(assessProtector(createProtectorCheck(), createNoise(105))?.lowestRatingDb).toBeNull();
  });

  test('is 0 when only the C-weighted level is high', () => {
    const noise = createNoise(72, { measuredLceqDb: 92 });
    expect(assessProtector(createProtectorCheck({ method: 'snr' }), noise)?.lowestRatingDb).toBe(0);
  });

  test('separates the insufficient ratings from the others', () => {
    const checks = fc.record({
      method: fc.constantFrom(...PROTECTOR_METHODS),
      protectorType: fc.constantFrom(...PROTECTOR_TYPES),
      ratingDb: fc.integer({ min: 0, max: 30 }),
    });
    const tenthsDb = fc.integer({ min: 600, max: 1200 });
    fc.assert(
      fc.property(
        checks,
        tenthsDb,
        fc.constantFrom(...STANDARD_IDS),
        (check, tenths, standardId) => {
          const result = assessProtector(
            createProtectorCheck(check),
            createNoise(tenths / 10, { standardId }),
          );
          expect(result?.status === 'insufficient').toBe(
            check.ratingDb < (result?.lowestRatingDb ?? Infinity),
          );
        },
      ),
    );
  });
});

describe('noise of a session', () => {
  test('gives no credit for a short shift', async () => {
    const result = await assessSession([{ levelDb: 100, durationSec: 20 }], { shiftHours: 0.5 });
    expect(result).toMatchObject({ protectedLevelDb: 91, status: 'insufficient' });
  });

  test('counts the levels under the dose threshold in a long shift', async () => {
    const segments = [
      { levelDb: 85, durationSec: 10 },
      { levelDb: 79.9, durationSec: 10 },
    ];
    const result = await assessSession(
      segments,
      { shiftHours: 16 },
      createProtectorCheck({ ratingDb: 11 }),
    );
    expect(result).toMatchObject({ protectedLevelDb: 86.2, status: 'insufficient' });
  });

  test('adds one exchange rate for a shift of 16 h', async () => {
    const result = await assessSession([{ levelDb: 92, durationSec: 20 }], { shiftHours: 16 });
    expect(result).toMatchObject({ protectedLevelDb: 88, status: 'insufficient' });
  });

  test('has a level when the TWA is null', async () => {
    const result = await assessSession([{ levelDb: 75, durationSec: 20 }]);
    expect(result).toMatchObject({ protectedLevelDb: 66, lowestRatingDb: 0 });
  });

  test.each([
    ['an overload', { levelDb: 90, durationSec: 20, isOverloaded: true }],
    ['a short recording', { levelDb: 90, durationSec: 5 }],
    ['a peak over the ceiling', { levelDb: 90, durationSec: 20, lcPeakDb: 141 }],
  ])('is inconclusive after %s', async (_, segment) => {
    expect((await assessSession([segment]))?.status).toBe('inconclusive');
  });

  test('stays insufficient after an overload', async () => {
    const result = await assessSession([{ levelDb: 105, durationSec: 20, isOverloaded: true }]);
    expect(result?.status).toBe('insufficient');
  });
});

describe('noise of an assessment', () => {
  const snrCheck = createProtectorCheck({
    method: 'snr',
    ratingDb: 28,
    typedLceqDb: 97,
    typedLeqDb: 95,
  });

  test('is that of the loudest task, however short', () => {
    const noise = getTaskNoise('osha', [createTypedTask(70, 420), createTypedTask(104, 6)]);
    expect(noise).toMatchObject({ leqDb: 104, loudestTaskName: '104 dB' });
  });

  test('uses a typed LCeq only for the typed level that it was entered for', () => {
    const assessAt = (levelDb: number) =>
      assessProtector(snrCheck, getTaskNoise('eu', [createTypedTask(levelDb, 120)]));
    expect(assessAt(95)?.protectedLevelDb).toBe(73);
    expect(assessAt(99)).toBeNull();
  });

  test('uses a measured LCeq that is above the typed one', async () => {
    const session = await recordSession([{ levelDb: 88, lceqDb: 103, durationSec: 20 }]);
    const source = createRecordedSource(session, [{ levelDb: 88, durationSec: 20 }]);
    const tasks = [createTypedTask(95, 120), { ...createTypedTask(88, 120), source }];
    expect(assessProtector(snrCheck, getTaskNoise('eu', tasks))?.protectedLevelDb).toBe(79);
  });

  test('rejects an LCeq that the typed LAeq rules out', () => {
    const schema = createProtectorFormSchema('snr', getTaskNoise('eu', [createTypedTask(95, 120)]));
    expect(parseForm(schema, { protectorName: '', ratingDb: '28', typedLceqDb: '85' })).toEqual({
      isValid: false,
      errors: { typedLceqDb: { code: 'outOfRange', min: 93, max: 150 } },
    });
  });
});
