import { createStore } from 'zustand/vanilla';

import type { Settings } from '@/domain/settings';

import type { SettingsRepository } from './ports/storage';

export type SettingsService = Awaited<ReturnType<typeof loadSettingsService>>;

export async function loadSettingsService(repository: SettingsRepository) {
  const storedSettings = await repository.loadSettings();
  const store = createStore<Settings>(() => storedSettings);

  /** Rejects with a StorageError and changes nothing when the write fails. */
  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    await repository.saveSettings(changes);
    store.setState(changes);
  }

  async function reloadSettings(): Promise<void> {
    store.setState(await repository.loadSettings());
  }

  return { store, updateSettings, reloadSettings };
}
