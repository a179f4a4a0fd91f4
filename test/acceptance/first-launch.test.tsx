import { screen } from '@testing-library/react-native';

import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test('check 1: shows an empty Home after the disclaimer and the HVAC mode', async () => {
  const app = await renderApp({ settings: { disclaimerAccepted: false } });
  expect(screen.getByText(/Readings are indicative only/)).toBeOnTheScreen();

  await press('I understand');
  await press(/^HVAC/);
  await press('Continue');

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  expect(await app.application.storage.settings.loadSettings()).toMatchObject({
    disclaimerAccepted: true,
    businessMode: 'hvac',
  });
});

test('check 2: explains a denied microphone and stores nothing', async () => {
  const app = await renderApp();
  app.services.levelSource.setStartFailure('permissionDenied');

  await press('Start inspection');
  await press('Start');
  await app.feed(88, 2);

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();
  // A sample's foreign key requires a session row.
  const { sessions } = app.application.storage;
  expect(await sessions.listOpenSessions()).toEqual([]);
  expect(await sessions.listSessions({})).toEqual([]);
});
