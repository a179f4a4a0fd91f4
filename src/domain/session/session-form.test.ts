import { expect, test } from 'vitest';

import { parseForm } from '@/domain/input/field-schemas';

import { sessionFormSchema } from './session-form';

const INPUT = {
  name: 'Press',
  site: '',
  machine: '',
  room: '',
  client: '',
  notes: '',
  shiftHours: '8',
};
const parseSessionForm = (overrides: Record<string, string>) =>
  parseForm(sessionFormSchema, { ...INPUT, ...overrides });

test.each([
  ['site', '  Plant B ', 'Plant B'],
  ['site', '   ', null],
  ['site', 'Plant\0 B', 'Plant B'],
  ['site', 'Plant \uD83DB', 'Plant B'],
  ['site', '\u202E Plant B', 'Plant B'],
  ['notes', 'Guard\topen\nFan on', 'Guard\topen\nFan on'],
  ['shiftHours', '\u200E7,5', 7.5],
  ['shiftHours', '7,5', 7.5],
  ['shiftHours', '0.5', 0.5],
  ['shiftHours', '16', 16],
  ['name', '👷🏽‍♀️'.repeat(80), '👷🏽‍♀️'.repeat(80)],
])('accepts %s %#', (field, text, expected) => {
  expect(parseSessionForm({ [field]: text })).toHaveProperty(['values', field], expected);
});

test.each([
  ['name', '  ', { code: 'required' }],
  ['name', '\u200B\0', { code: 'required' }],
  ['name', 'x'.padEnd(1_000_000, '\u0301'), { code: 'tooLong', maxLength: 80 }],
  ['shiftHours', 'h'.padStart(1_000_000, '1'), { code: 'notANumber' }],
  ['name', 'x'.repeat(81), { code: 'tooLong', maxLength: 80 }],
  ['notes', 'x'.repeat(201), { code: 'tooLong', maxLength: 200 }],
  ['shiftHours', '', { code: 'required' }],
  ['shiftHours', 'eight', { code: 'notANumber' }],
  ['shiftHours', '0.4', { code: 'outOfRange', min: 0.5, max: 16 }],
  ['shiftHours', '16.1', { code: 'outOfRange', min: 0.5, max: 16 }],
])('rejects %s %#', (field, text, expectedError) => {
  expect(parseSessionForm({ [field]: text })).toHaveProperty('errors', { [field]: expectedError });
});
