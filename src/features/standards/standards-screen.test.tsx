import { screen } from '@testing-library/react-native';

import { navigate, press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';
import { setFontScale } from '@test/support/set-font-scale';

beforeEach(() => setFontScale(1));

test('opens on the standard that the route names', async () => {
  await renderApp({ url: '/standards/eu' });

  expect(screen.getByRole('heading', { name: 'EU 2003/10/EC' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Upper action value 85 dB(A)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Peak ceiling, 140 dB(C)')).toBeOnTheScreen();
  expect(screen.getByText(/^Act at once/)).toBeOnTheScreen();
});

test('opens on the standard of a recording in progress', async () => {
  const app = await renderApp();
  await app.startSession({ standardId: 'kosha' });

  await navigate('/standards');

  expect(screen.getByRole('radio', { name: 'KOSHA' })).toBeChecked();
});

test('switches standards without changing the default', async () => {
  const app = await renderApp({ url: '/standards' });

  await press('NIOSH');

  expect(screen.getByLabelText(/^Level 100 dB\(A\), .*, Allowed time 15 min$/)).toBeOnTheScreen();
  expect(app.application.settings.store.getState().defaultStandardId).toBe('osha');
});

test('says when the dose threshold differs from the published one', async () => {
  await renderApp({ url: '/standards/niosh', settings: { doseThreshold: 'actionLevel' } });
  expect(screen.getByLabelText('Dose threshold, 85 dB(A)')).toBeOnTheScreen();
  expect(screen.getByText(/differs from the published one/)).toBeOnTheScreen();

  await press('OSHA');

  expect(screen.queryByText(/differs from the published one/)).toBeNull();
});

test('shows a not-found state for an unknown standard', async () => {
  await renderApp({ url: '/standards/unknown' });
  expect(screen.getByText('Screen not found')).toBeOnTheScreen();
});
