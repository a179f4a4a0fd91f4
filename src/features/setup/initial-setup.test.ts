import { expect, test } from 'vitest';

import { BUSINESS_MODES } from '@/domain/business-mode';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createSessionSetup } from '@dev/fakes/session-setup';

import { createInitialSetup } from './initial-setup';

test('starts with the default standard and an 8 h shift', () => {
  const setup = createInitialSetup({ ...DEFAULT_SETTINGS, defaultStandardId: 'kosha' }, null);
  expect(setup).toMatchObject({ standardId: 'kosha', shiftHours: 8 });
});

test('turns octave bands on in HVAC and Facility modes only', () => {
  const modes = BUSINESS_MODES.filter(
    (businessMode) =>
      createInitialSetup({ ...DEFAULT_SETTINGS, businessMode }, null).hasOctaveBands,
  );
  expect(modes).toEqual(['hvac', 'facility']);
});

test('copies a setup with its typed name', () => {
  const original = createSessionSetup({ name: 'Press line 2', standardId: 'eu', shiftHours: 6 });
  expect(createInitialSetup(DEFAULT_SETTINGS, original)).toEqual(original);
});

test('does not copy an auto-name', () => {
  const original = createSessionSetup({ name: 'HVAC – Plant B – 2027-01-08 09:15' });
  expect(createInitialSetup(DEFAULT_SETTINGS, original).name).toBe('');
});
