import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './use-is-keyboard-visible';

export function useIsInsideTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bottom safe-area inset, or 0 where the tab bar or the keyboard already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useIsInsideTabs();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isInsideTabs || isKeyboardVisible ? 0 : bottom;
}
