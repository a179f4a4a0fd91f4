import type { Clock, Device } from './device';
import type { LevelSource } from './level-source';
import type { StorageProvider } from './storage';

/** Everything that the app needs from outside. An entry point supplies the implementations. */
export type Services = {
  clock: Clock;
  device: Device;
  levelSource: LevelSource;
  storageProvider: StorageProvider;
};
