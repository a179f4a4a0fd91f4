import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/support/render-component';

import { AppPressable, DOUBLE_TAP_INTERVAL_MS } from './app-pressable';
import { Button } from './button';

jest.useFakeTimers();

async function pressAndWait(durationMs: number) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test.each([
  { intervalMs: 200, isRepeatable: false, expectedCount: 1 },
  { intervalMs: DOUBLE_TAP_INTERVAL_MS, isRepeatable: false, expectedCount: 2 },
  { intervalMs: 200, isRepeatable: true, expectedCount: 2 },
])(
  'acts $expectedCount time(s) on two taps $intervalMs ms apart when isRepeatable is $isRepeatable',
  async ({ intervalMs, isRepeatable, expectedCount }) => {
    const onPress = jest.fn();
    renderComponent(
      <AppPressable accessibilityLabel="Save" isRepeatable={isRepeatable} onPress={onPress} />,
    );

    await pressAndWait(intervalMs);
    await pressAndWait(0);

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

test('ignores taps until the promise from onPress settles', async () => {
  const onPress = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 3000)));
  renderComponent(<Button label="Save" onPress={onPress} />);

  await pressAndWait(2000);
  await pressAndWait(1000);
  expect(onPress).toHaveBeenCalledTimes(1);

  await pressAndWait(0);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores taps while busy', async () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isBusy onPress={onPress} />);

  await pressAndWait(0);

  expect(onPress).not.toHaveBeenCalled();
});
