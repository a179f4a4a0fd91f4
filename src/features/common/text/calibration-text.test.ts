import { expect, test } from 'vitest';

import { createFormatter } from '@/application/localization/formatter';

import { describeActiveCalibration } from './calibration-text';

const formatter = createFormatter('en');

test('distinguishes a calibration of 0 dB from no calibration', () => {
  const calibration = { offsetDb: 0, createdAt: '2027-01-08T09:15:00.000Z' };
  expect(describeActiveCalibration(calibration, 0, formatter)).toBe(
    'Offset 0.0 dB · 8 January 2027',
  );
  expect(describeActiveCalibration(null, 0, formatter)).toBe('Not calibrated');
});
