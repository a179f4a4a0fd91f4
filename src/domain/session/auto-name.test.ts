import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { nameFieldSchema } from '@/domain/input/field-schemas';

import { createAutoName, isAutoName } from './auto-name';

const BLANK_FIELDS = { site: '', room: '', machine: '' };
const OPTIONS = {
  modeLabel: 'HVAC',
  fallbackSubject: 'Inspection',
  epochMs: Date.parse('2027-01-08T01:15:59Z'),
  utcOffsetMin: 0,
};

describe('createAutoName', () => {
  test.each([
    [{ site: ' Plant B ', room: 'Roof', machine: 'Fan' }, 'Plant B'],
    [{ site: '  ', room: 'Roof', machine: 'Fan' }, 'Roof'],
    [{ site: '', room: '', machine: 'Fan' }, 'Fan'],
    [{ site: '\u200B', room: 'Roof\0', machine: '' }, 'Roof'],
    [BLANK_FIELDS, 'Inspection'],
  ])('names %j after %s', (fields, expectedSubject) => {
    expect(createAutoName(fields, OPTIONS)).toBe(`HVAC – ${expectedSubject} – 2027-01-08 01:15`);
  });

  test('uses the date and time at the site', () => {
    const name = createAutoName(BLANK_FIELDS, { ...OPTIONS, utcOffsetMin: -180 });
    expect(name).toBe('HVAC – Inspection – 2027-01-07 22:15');
  });

  test('keeps a subject that fills exactly 80 characters', () => {
    const site = 'x'.repeat(54);
    expect(createAutoName({ ...BLANK_FIELDS, site }, OPTIONS)).toBe(
      `HVAC – ${site} – 2027-01-08 01:15`,
    );
  });

  test('shortens a long subject between emoji', () => {
    const name = createAutoName({ ...BLANK_FIELDS, site: '👷🏽‍♀️'.repeat(55) }, OPTIONS);
    expect(name).toBe(`HVAC – ${'👷🏽‍♀️'.repeat(53)}… – 2027-01-08 01:15`);
  });

  test('gives a valid name with its timestamp for any site', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (site) => {
        const name = createAutoName({ ...BLANK_FIELDS, site }, OPTIONS);
        expect(nameFieldSchema.safeParse(name).success).toBe(true);
        expect(name).toMatch(/ – 2027-01-08 01:15$/);
      }),
    );
  });
});

describe('isAutoName', () => {
  test('accepts a name created in another language', () => {
    expect(isAutoName(createAutoName(BLANK_FIELDS, { ...OPTIONS, modeLabel: '건설' }))).toBe(true);
  });

  test.each(['Press line 2', 'HVAC – Plant B – 2027-01-08 01:15 after repair'])(
    'rejects %s',
    (name) => expect(isAutoName(name)).toBe(false),
  );
});
