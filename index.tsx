import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { createLauncher } from '@/features/shell/launcher';
import { createDeviceLevelSource } from '@/infrastructure/audio/device-level-source';
import { expoSqlDriver } from '@/infrastructure/database/expo-sql-driver';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';
import { createExpoDevice } from '@/infrastructure/device/expo-device';
import { createSystemClock } from '@/infrastructure/device/system-clock';

const launcher = createLauncher({
  clock: createSystemClock(),
  device: createExpoDevice(),
  levelSource: createDeviceLevelSource(),
  storageProvider: createStorageProvider(expoSqlDriver),
});

registerRootComponent(() => <AppRoot launcher={launcher} />);
