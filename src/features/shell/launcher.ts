import { createStore } from 'zustand/vanilla';

import { type Application, openApplication } from '@/application/application';
import { createRestore } from '@/application/backup/restore';
import type { Services } from '@/application/ports/services';
import type { SessionChanges } from '@/application/ports/storage';
import { getStorageFailure, type StorageFailure } from '@/application/ports/storage-error';

type LaunchState =
  | { status: 'opening' }
  /** `application` is present, and still running, when the failure showed after the launch. */
  | { status: 'failed'; failure: StorageFailure; application?: Application }
  | { status: 'open'; application: Application };

export type Launcher = ReturnType<typeof createLauncher>;

/**
 * Starts opening the application. Entry points call this outside React: Android can recreate the
 * activity and mount the root again, and a second application would recover the running session.
 */
export function createLauncher(services: Services) {
  const store = createStore<LaunchState>(() => ({ status: 'opening' }));
  /** Sessions that a replaced database could not store. The next database receives them. */
  const unsavedChanges: SessionChanges[] = [];

  async function launchApplication(): Promise<void> {
    store.setState({ status: 'opening' }, true);
    try {
      const application = await openApplication(services);
      unsavedChanges.splice(0).forEach(application.writer.enqueue);
      await application.writer.flush();
      store.setState({ status: 'open', application }, true);
    } catch (error) {
      store.setState({ status: 'failed', failure: getStorageFailure(error) }, true);
    }
  }

  async function retry(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'failed') return;
    if (state.application === undefined) return launchApplication();
    store.setState({ status: 'open', application: state.application }, true);
  }

  /** Sets the unusable database aside and opens a new one. */
  async function replaceDatabase(source: 'empty' | 'backup'): Promise<void> {
    const state = store.getState();
    if (state.status !== 'failed') return;
    if (state.application) {
      store.setState({ status: 'failed', failure: state.failure }, true);
      unsavedChanges.push(...(await state.application.close()));
    }
    await services.storageProvider.replaceDatabase(source);
    await launchApplication();
  }

  const restore = createRestore(services, async (onProgress) => {
    const addedCounts = await services.storageProvider.buildReplacement(onProgress);
    await replaceDatabase('backup');
    return addedCounts;
  });

  /** For corruption that a query finds. The application stays open until the user replaces it. */
  function showRecoveryOptions(): void {
    const state = store.getState();
    if (state.status !== 'open') return;
    void restore.dismiss();
    store.setState({ status: 'failed', failure: 'corrupt', application: state.application }, true);
  }

  void launchApplication();
  return {
    services,
    store,
    restore,
    retry,
    startFresh: () => replaceDatabase('empty'),
    showRecoveryOptions,
  };
}
