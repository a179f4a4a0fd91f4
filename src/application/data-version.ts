import { createStore } from 'zustand/vanilla';

export type DataVersion = ReturnType<typeof createDataVersion>;

/** A counter that every change to saved data increments, so that open queries reload. */
export function createDataVersion() {
  const store = createStore(() => 0);
  return { store, increment: () => store.setState((version) => version + 1) };
}
