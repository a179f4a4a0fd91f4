import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Services } from '@/application/ports/services';
import { createStorageProvider } from '@/infrastructure/database/storage-provider';

import { createFakeClock } from './fake-clock';
import { createFakeDevice } from './fake-device';
import { createFakeFilePicker } from './fake-file-picker';
import { createFaultySqlDriver } from './faulty-sql-driver';
import { createNodeExportServices } from './node-export-services';
import { createNodeSqlDriver } from './node-sql-driver';
import { createScriptedLevelSource } from './scripted-level-source';

export type NodeServices = ReturnType<typeof createNodeServices>;

/** Services for tests and scripts: real SQLite in `directory` (or in memory), a fake device. */
export function createNodeServices(directory?: string) {
  const sqlDriver = createFaultySqlDriver(createNodeSqlDriver(directory));
  const { exportState, ...exportServices } = createNodeExportServices(
    path.join(directory ?? path.join(tmpdir(), `decimark-${crypto.randomUUID()}`), 'exports'),
  );
  const services = {
    ...exportServices,
    clock: createFakeClock(),
    device: createFakeDevice(),
    filePicker: createFakeFilePicker(),
    levelSource: createScriptedLevelSource(),
    storageProvider: createStorageProvider(sqlDriver),
  } satisfies Services;
  return { ...services, sqlDriver, exportState };
}
