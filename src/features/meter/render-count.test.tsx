import { screen } from '@testing-library/react-native';

import * as appTextModule from '@/design-system/app-text';
import * as formatterModule from '@/features/common/use-formatter';
import { advanceTimers, navigate } from '@test/support/interactions';
import { renderRecording } from '@test/support/meter-actions';

const TAB_TRANSITION_MS = 500;

// Every feature component calls useFormatter once per render, and every text is an AppText.
const featureRenders = jest.spyOn(formatterModule, 'useFormatter');
const textRenders = jest.spyOn(appTextModule, 'AppText');

/** Records 12 s at 70 dB, where the dose stays zero, then starts counting at `url`. */
async function startCounting(url = '/meter') {
  const app = await renderRecording();
  await app.feed(70, 12);
  await navigate(url);
  await advanceTimers(TAB_TRANSITION_MS);
  featureRenders.mockClear();
  textRenders.mockClear();
  return app;
}

function listRenderedTexts() {
  return textRenders.mock.calls.map(([{ children }]) => [children].flat()[0]);
}

test('readings between two display updates render nothing', async () => {
  const app = await startCounting();
  await app.feed(72, 0.2);
  expect(featureRenders).not.toHaveBeenCalled();
  expect(listRenderedTexts()).toEqual([]);
});

test('a display update renders only the level readout', async () => {
  const app = await startCounting();
  await app.feed(72, 0.3);
  expect(featureRenders).toHaveBeenCalledTimes(1);
  expect(listRenderedTexts()).toEqual(['72.0', 'dB(A)']);
});

test('a second that changes no figure renders only the timer line and the chart', async () => {
  const app = await startCounting();
  await app.feed(70, 1);
  expect(featureRenders).toHaveBeenCalledTimes(2);
  expect(listRenderedTexts()).toEqual(['Below action level', 'Recording 0:13']);
});

test.each(['/knowledge', '/settings', '/calibration'])(
  'nothing renders while %s is showing',
  async (url) => {
    const app = await startCounting(url);
    await app.feed(95, 5);
    expect(featureRenders).not.toHaveBeenCalled();
    expect(listRenderedTexts()).toEqual([]);
  },
);

test('the Meter is up to date when it shows again', async () => {
  const app = await startCounting('/settings');
  await app.feed(95, 6);
  await navigate('/meter');
  expect(screen.getByLabelText('95.0 dB(A)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Max 95.0')).toBeOnTheScreen();
  expect(screen.getByText('Recording 0:18')).toBeOnTheScreen();
});
