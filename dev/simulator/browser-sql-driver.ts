import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import { expoSqlDriver } from '@/infrastructure/database/expo-sql-driver';
import { MEMORY_FILE_NAME, type SqlDriver } from '@/infrastructure/database/sql-driver';

const PATHS_KEY = 'decimark.databasePaths';

/** Returns the bytes of a database that VACUUM INTO wrote to `path`, and deletes it. */
export async function takeSnapshotContent(path: string): Promise<Blob> {
  const database = await openDatabaseAsync(path, { useNewConnection: true });
  const bytes = await database.serializeAsync().finally(() => database.closeAsync());
  await deleteDatabaseAsync(path);
  return new Blob([bytes.slice()]);
}

/**
 * expo-sqlite's browser files cannot be listed or renamed, so a table in localStorage maps each
 * file name to a generated path. Blob URLs stand in for file URIs.
 */
export function createBrowserSqlDriver(): SqlDriver {
  const paths = new Map<string, string>(JSON.parse(localStorage.getItem(PATHS_KEY) ?? '[]'));
  const importedSizesBytes = new Map<string, number>();

  function setPath(fileName: string, path: string | null): void {
    if (path === null) paths.delete(fileName);
    else paths.set(fileName, path);
    localStorage.setItem(PATHS_KEY, JSON.stringify([...paths]));
  }

  function getPath(fileName: string): string {
    const path = paths.get(fileName) ?? `${crypto.randomUUID()}.db`;
    setPath(fileName, path);
    return path;
  }

  return {
    openConnection: (fileName) =>
      expoSqlDriver.openConnection(fileName === MEMORY_FILE_NAME ? fileName : getPath(fileName)),
    directory: {
      getPath,
      getSizeBytes: (fileName) => importedSizesBytes.get(fileName) ?? 0,
      listFileNames: () => [...paths.keys()],
      async importFile(sourceUri, fileName) {
        const bytes = new Uint8Array(await (await fetch(sourceUri)).arrayBuffer());
        importedSizesBytes.set(fileName, bytes.length);
        const sourceDatabase = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
        const destDatabase = await openDatabaseAsync(getPath(fileName), { useNewConnection: true });
        try {
          // The backup API does not report why a source is unreadable; a query does.
          await sourceDatabase.execAsync('SELECT 1 FROM sqlite_schema');
          await backupDatabaseAsync({ sourceDatabase, destDatabase });
        } finally {
          await sourceDatabase.closeAsync();
          await destDatabase.closeAsync();
        }
      },
      renameFile(fileName, newFileName) {
        setPath(newFileName, getPath(fileName));
        setPath(fileName, null);
      },
      async deleteFile(fileName) {
        await deleteDatabaseAsync(getPath(fileName));
        setPath(fileName, null);
      },
    },
  };
}
