import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import type { Services } from '@/application/ports/services';
import { createLauncher } from '@/features/shell/launcher';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';

import { DevPanel } from './panel/dev-panel';
import { createDevHandle } from './simulator/dev-handle';
import { createSimulator } from './simulator/simulator';

const simulator = createSimulator();
const services: Services = {
  clock: simulator.clock,
  device: simulator.device,
  levelSource: simulator.levelSource,
  storageProvider: createStorageProvider(simulator.sqlDriver),
};
const launcher = createLauncher(services);
const devHandle = createDevHandle(launcher, simulator);
window.decimark = devHandle;

registerRootComponent(() => (
  <>
    <DevPanel devHandle={devHandle} />
    <AppRoot launcher={launcher} />
  </>
));
