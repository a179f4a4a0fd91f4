import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';

import { describeLastBackup, listSustainedDurationOptions } from './settings-text';

const formatter = createFormatter('en');

test('offers a stored duration that is not a preset, in order', () => {
  const labels = listSustainedDurationOptions(45, formatter).map(({ label }) => label);
  expect(labels.slice(2, 5)).toEqual(['30 s', '45 s', '1 min']);
});

test('offers a preset duration once', () => {
  const options = listSustainedDurationOptions(60, formatter);
  expect(options.filter(({ value }) => value === 60)).toHaveLength(1);
});

test('dates the last backup in local time', () => {
  expect(describeLastBackup('2027-01-08T01:00:00.000Z', -180, formatter)).toBe(
    'Last backup: 7 January 2027',
  );
});
