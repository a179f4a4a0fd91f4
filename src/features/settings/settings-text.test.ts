import { expect, it } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';

import {
  describeActiveCalibration,
  describeLastBackup,
  listSustainedDurationOptions,
} from './settings-text';

const formatter = createFormatter('en');

it('offers a stored duration that is not a preset, in order', () => {
  const labels = listSustainedDurationOptions(45, formatter).map(({ label }) => label);
  expect(labels.slice(2, 5)).toEqual(['30 s', '45 s', '1 min']);
});

it('offers a preset duration once', () => {
  const options = listSustainedDurationOptions(60, formatter);
  expect(options.filter(({ value }) => value === 60)).toHaveLength(1);
});

it('distinguishes a calibration of 0 dB from no calibration', () => {
  const calibration = { offsetDb: 0, createdAt: '2027-01-08T09:15:00.000Z' };
  expect(describeActiveCalibration(calibration, 0, formatter)).toBe(
    'Offset 0.0 dB · 8 January 2027',
  );
  expect(describeActiveCalibration(null, 0, formatter)).toBe('Not calibrated');
});

it('dates the last backup in local time', () => {
  expect(describeLastBackup('2027-01-08T01:00:00.000Z', -180, formatter)).toBe(
    'Last backup: 7 January 2027',
  );
});
