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
const parseSessionForm = (overrides) => parseForm(sessionFormSchema, { ...INPUT, ...overrides });

test.each([
  ['site', '  Plant B ', 'Plant B'],
  ['site', '   ', null],
  ['shiftHours', '7,5', 7.5],
  ['shiftHours', '0.5', 0.5],
  ['shiftHours', '16', 16],
  ['name', '👷🏽‍♀️'.repeat(80), '👷🏽‍♀️'.repeat(80)],
])('accepts %s %#', (field, text, expected) => {
  expect(parseSessionForm({ [field]: text }).values[field]).toBe(expected);
});

test.each([
  ['name', '  ', { code: 'required' }],
  ['name', 'x'.repeat(81), { code: 'tooLong', maxLength: 80 }],
  ['notes', 'x'.repeat(201), { code: 'tooLong', maxLength: 200 }],
  ['shiftHours', '', { code: 'required' }],
  ['shiftHours', 'eight', { code: 'notANumber' }],
  ['shiftHours', '0.4', { code: 'outOfRange', min: 0.5, max: 16 }],
  ['shiftHours', '16.1', { code: 'outOfRange', min: 0.5, max: 16 }],
])('rejects %s %#', (field, text, expectedError) => {
  expect(parseSessionForm({ [field]: text }).errors).toEqual({ [field]: expectedError });
});
