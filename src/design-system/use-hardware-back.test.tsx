import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useHardwareBack } from './use-hardware-back';

test('consumes the back button on Android only, and only while it is enabled', () => {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler as () => unknown);
    return { remove: () => handlers.delete(handler as () => unknown) };
  });
  const pressBack = () => [...handlers].some((handler) => handler());
  const onBack = jest.fn();
  const isAndroid = Platform.OS === 'android';

  const { rerender } = renderHook((isEnabled: boolean) => useHardwareBack(onBack, isEnabled), {
    initialProps: true,
  });
  expect(pressBack()).toBe(isAndroid);
  rerender(false);
  expect(pressBack()).toBe(false);

  expect(onBack).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
