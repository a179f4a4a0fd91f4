import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const subscribeToNothing = () => () => {};

/**
 * Like zustand's `useStore`, but subscribed only while the screen is showing: a hidden tab stays
 * mounted and would otherwise render every update. `select` must return a stable value.
 */
export function useFocusedStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
