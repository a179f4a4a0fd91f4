import { screen } from '@testing-library/react-native';

import { addScriptedSession, expandSegments } from '@dev/sample-data/add-scripted-session';
import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

test('shows an inspection under every standard from Detail', async () => {
  const app = await renderApp({
    url: '/session/press',
    seed: (application) =>
      addScriptedSession(application, {
        id: 'press',
        levels: expandSegments([{ levelDb: 88, durationSec: 20 }]),
      }),
  });

  await press(/^Other standards/);

  expect(
    screen.getByLabelText(/^OSHA.*, Action, TWA 88.0 .*Shift dose 76 %, PEL dose .* 0 %/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^NIOSH.*, Over limit, TWA 88.0 .*Shift dose 200 %/),
  ).toBeOnTheScreen();
  expect(await app.application.library.findSession('press')).toMatchObject({ verdict: 'action' });
});
