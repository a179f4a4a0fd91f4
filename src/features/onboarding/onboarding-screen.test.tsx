import { screen } from '@testing-library/react-native';

import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

const FIRST_LAUNCH = { settings: { disclaimerAccepted: false } };

test('requires a mode before it continues', async () => {
  await renderApp(FIRST_LAUNCH);
  await press('I understand');
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

test('keeps the chosen mode after going back to the disclaimer', async () => {
  await renderApp(FIRST_LAUNCH);
  await press('I understand');
  await press(/^Facility/);

  await press('Back');
  await press('I understand');

  expect(screen.getByLabelText(/^Facility/)).toBeChecked();
});

test("stores the standard of the device's region as the default", async () => {
  const app = await renderApp({
    ...FIRST_LAUNCH,
    beforeLaunch: ({ device }) => (device.state.locale.regionCode = 'BR'),
  });
  await press('I understand');
  await press(/^Construction/);
  await press('Continue');

  expect(app.application.settings.store.getState().defaultStandardId).toBe('nr15');
});
