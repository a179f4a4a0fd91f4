import { screen } from '@testing-library/react-native';

import { press } from '@test/support/interactions';
import { renderApp } from '@test/support/render-app';

async function renderRecordingMeter() {
  const app = await renderApp({ url: '/meter' });
  await app.startSession();
  await app.feed(88, 2);
  return app;
}

test.each([
  [/^Leq/, 'Leq: equivalent level'],
  [/^Peak/, 'Peak'],
  [/^Projected TWA/, 'TWA: time-weighted average'],
  [/^Dose/, 'Dose'],
])('explains %s while the recording goes on', async (label, expectedTitle) => {
  const app = await renderRecordingMeter();

  await press(label);
  await app.feed(88, 3);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(app.application.recorder.liveStore.getState().summary?.durationSec).toBe(5);
});

test('opens the article on terms while the recording goes on', async () => {
  const app = await renderRecordingMeter();

  await press(/^Leq/);
  await press('Read about all terms');
  await app.feed(88, 3);

  expect(screen.getByRole('heading', { name: 'dB(A), Leq, peak, dose and TWA' })).toBeOnTheScreen();
  expect(app.application.recorder.liveStore.getState().summary?.durationSec).toBe(5);
});
