import { screen } from '@testing-library/react-native';

import type { StandardId } from '@/domain/exposure/standard';
import { navigate, press } from '@test/support/interactions';
import { listSavedEvents, listSavedSessions, stopRecording } from '@test/support/meter-actions';
import { renderApp } from '@test/support/render-app';

async function startSession(defaultStandardId: StandardId) {
  const app = await renderApp({ url: '/meter', settings: { defaultStandardId } });
  await press('Start inspection');
  await press('Start');
  return app;
}

test('check 4: 88 dB for 60 s under NIOSH shows 4 h allowed and a dose of 0.42%', async () => {
  const app = await startSession('niosh');
  await app.feed(88, 60);

  expect(screen.getByLabelText('Allowed time 4 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose 0.42%')).toBeOnTheScreen();
});

test('check 5: 95 dB for 8 h under KOSHA gives TWA 95 and "Limit exceeded"', async () => {
  const app = await startSession('kosha');
  // A visible Meter would format its figures for each of the 28,800 seconds.
  await navigate('/knowledge');
  await app.feed(95, 8 * 3600 - 60);
  await navigate('/meter');
  await app.feed(95, 60);
  await stopRecording();

  expect(screen.getByText('Limit exceeded')).toBeOnTheScreen();
  expect(screen.getByLabelText('TWA, 8 h 95.0 dB(A)')).toBeOnTheScreen();
});

test('check 7: 92 dB for 10 s and then 70 dB under OSHA is one breach', async () => {
  const app = await startSession('osha');
  await app.feed(92, 10);
  await app.feed(70, 5);
  expect(screen.getByText(/^1 breach ·/)).toBeOnTheScreen();
  await stopRecording();

  expect(screen.getByLabelText(/^Above the limit.*10 s/)).toBeOnTheScreen();
  expect(await listSavedSessions(app)).toMatchObject([{ breachCount: 1 }]);
  expect(await listSavedEvents(app, ['breachStart', 'breachEnd'])).toMatchObject([
    { type: 'breachStart', startT: 0 },
    { type: 'breachEnd', startT: 10 },
  ]);
});
