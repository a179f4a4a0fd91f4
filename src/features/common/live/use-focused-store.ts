import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Like zustand's `useStore`, for state that changes several times a second. It listens to `key`
 * alone, and only while the screen is showing: a hidden tab stays mounted and would otherwise
 * render every update. `select` must return a stable value.
 */
export function useFocusedStore<State, Key extends keyof State, Value = State[Key]>(
  store: StoreApi<State>,
  key: Key,
  select = (slice: State[Key]) => slice as Value,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      store.subscribe((state, previous) => {
        if (isFocused && state[key] !== previous[key]) onChange();
      }),
    [store, key, isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()[key]));
}
