import { createStore } from 'zustand/vanilla';

import {
  type BackupContents,
  type BackupDefect,
  BackupError,
  type ProgressListener,
  type RecordCounts,
} from '@/application/ports/backup';
import type { Services } from '@/application/ports/services';
import { getStorageFailure, type StorageFailure } from '@/application/ports/storage-error';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'checking' | 'restoring'; fraction: number }
  | { status: 'refused'; defect: BackupDefect }
  | { status: 'ready'; fileName: string; contents: BackupContents }
  | { status: 'failed'; failure: StorageFailure }
  | { status: 'done'; addedCounts: RecordCounts };

export type Restore = ReturnType<typeof createRestore>;

/**
 * The steps of a restore: pick a file, check it, and on confirmation call `applyBackup`. It lives
 * outside the screen, so that leaving and returning cannot start a second restore.
 */
export function createRestore(
  { filePicker, storageProvider }: Services,
  applyBackup: (onProgress: ProgressListener) => Promise<RecordCounts>,
) {
  const store = createStore<RestoreState>(() => ({ status: 'idle' }));
  const setState = (state: RestoreState) => store.setState(state, true);
  const isBusy = () => 'fraction' in store.getState();

  /** A copy that cannot be deleted now is deleted at the next launch. */
  async function finishRestore(state: RestoreState): Promise<void> {
    setState(state);
    await storageProvider.discardImportedBackup().catch(() => undefined);
  }

  function finishWithError(error: unknown): Promise<void> {
    return finishRestore(
      error instanceof BackupError
        ? { status: 'refused', defect: error.defect }
        : { status: 'failed', failure: getStorageFailure(error) },
    );
  }

  function startProgress(status: 'checking' | 'restoring'): ProgressListener {
    setState({ status, fraction: 0 });
    return (fraction) => setState({ status, fraction });
  }

  async function pickBackup(): Promise<void> {
    if (isBusy()) return;
    try {
      const file = await filePicker.pickFile();
      if (file === null || isBusy()) return;
      const contents = await storageProvider.importBackup(file, startProgress('checking'));
      setState({ status: 'ready', fileName: file.name, contents });
    } catch (error) {
      await finishWithError(error);
    }
  }

  async function confirmRestore(): Promise<void> {
    if (store.getState().status !== 'ready') return;
    try {
      await finishRestore({
        status: 'done',
        addedCounts: await applyBackup(startProgress('restoring')),
      });
    } catch (error) {
      await finishWithError(error);
    }
  }

  /** Discards a checked backup or a result. Work in progress continues. */
  async function dismiss(): Promise<void> {
    if (!isBusy()) await finishRestore({ status: 'idle' });
  }

  return { store, pickBackup, confirmRestore, dismiss };
}
