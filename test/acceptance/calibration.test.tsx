import { screen } from '@testing-library/react-native';

import { fill, press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test('check 8: reference 82.5 against 80.0 saves +2.5, and a new session reads 82.5', async () => {
  const app = await renderApp({ url: '/meter' });
  await press(/^Calibration/);
  await app.feed(80, 5);
  expect(screen.getByLabelText('80.0 dB(A)')).toBeOnTheScreen();
  await fill('Reference reading', '82.5');
  await press('Save');

  await press('Start inspection');
  await press('Start');
  await app.feed(80, 2);

  expect(screen.getByLabelText('82.5 dB(A)')).toBeOnTheScreen();
  expect(screen.getByText('0 breaches · Offset +2.5 dB')).toBeOnTheScreen();
});

test('check 9: an offset of 25 shows an error and is not saved', async () => {
  const app = await renderApp({ url: '/calibration' });
  await press('Manual offset');
  await fill('Offset', '25');
  await press('Save');

  expect(screen.getByText('Enter a value between −20 and 20.')).toBeOnTheScreen();
  expect(await app.application.storage.calibrations.findActiveCalibration()).toBeNull();
});
