import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { DeferredResize } from './deferred-resize';

const createElement = (restartKey: number) => (
  <DeferredResize restartKey={restartKey}>
    <View testID="content" />
  </DeferredResize>
);

function setContentHeight(height: number): void {
  fireEvent(screen.getByTestId('content'), 'layout', { nativeEvent: { layout: { height } } });
}

test('keeps its height until restartKey stops changing', () => {
  jest.useFakeTimers();
  render(createElement(0));
  setContentHeight(200);
  act(() => jest.advanceTimersByTime(2000));

  setContentHeight(300);
  act(() => jest.advanceTimersByTime(1000));
  screen.rerender(createElement(1));
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.root).toHaveStyle({ height: 200 });

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.root).toHaveStyle({ height: 300 });
});
