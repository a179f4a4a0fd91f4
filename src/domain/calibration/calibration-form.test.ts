import { expect, test } from 'vitest';

import { parseForm } from '@/domain/input/field-schemas';

import { offsetFormSchema } from './calibration-form';

test.each([
  [' +2.5 ', 2.5],
  ['−2,5', -2.5],
  ['2.54', 2.5],
  ['20', 20],
])('the typed offset "%s" is %s dB', (text, offsetDb) => {
  expect(parseForm(offsetFormSchema, { offsetDb: text })).toEqual({
    isValid: true,
    values: { offsetDb },
  });
});

test.each(['20.1', '-20.1'])('the typed offset "%s" is out of range', (text) => {
  expect(parseForm(offsetFormSchema, { offsetDb: text })).toMatchObject({
    errors: { offsetDb: { code: 'outOfRange', min: -20, max: 20 } },
  });
});
