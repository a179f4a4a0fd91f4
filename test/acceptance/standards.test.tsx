import { screen } from '@testing-library/react-native';

import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';
import { setFontScale } from '@test/support/set-font-scale';

beforeEach(() => setFontScale(1));

test('check 3: with OSHA selected, Standards shows 4 h at 95 dB and 2 h at 100 dB', async () => {
  await renderApp({ url: '/settings', settings: { defaultStandardId: 'osha' } });

  await press(/^Standards/);

  expect(screen.getByLabelText(/^Level 95 dB\(A\), .*, Allowed time 4 h$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Level 100 dB\(A\), .*, Allowed time 2 h$/)).toBeOnTheScreen();
});

test('check 6: with NR-15 selected, Standards shows criterion 85 and exchange rate 5', async () => {
  await renderApp({ url: '/settings' });
  await press(/^Default standard/);
  await press(/^NR-15/);

  await press(/^Standards/);

  expect(screen.getByLabelText('Criterion level 85 dB(A)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Exchange rate 5 dB')).toBeOnTheScreen();
});
