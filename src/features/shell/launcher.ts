import { createStore } from 'zustand/vanilla';

import { openApplication, type Application } from '@/application/application';
import type { Services } from '@/application/ports/services';
import { getStorageFailure, type StorageFailure } from '@/application/ports/storage-error';

export type LaunchState =
  | { status: 'opening' }
  | { status: 'failed'; failure: StorageFailure }
  | { status: 'open'; application: Application };

export type Launcher = ReturnType<typeof createLauncher>;

/**
 * Starts opening the application. Entry points call this outside React: Android can recreate the
 * activity and mount the root again, and a second application would recover the running session.
 */
export function createLauncher(services: Services) {
  const store = createStore<LaunchState>(() => ({ status: 'opening' }));

  async function open(): Promise<void> {
    try {
      store.setState({ status: 'open', application: await openApplication(services) }, true);
    } catch (error) {
      store.setState({ status: 'failed', failure: getStorageFailure(error) }, true);
    }
  }

  async function retry(): Promise<void> {
    if (store.getState().status !== 'failed') return;
    store.setState({ status: 'opening' }, true);
    await open();
  }

  void open();
  return { services, store, retry };
}
