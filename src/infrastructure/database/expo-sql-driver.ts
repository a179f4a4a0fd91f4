import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseDirectory, SqlDriver } from './sql-driver';

/** expo-sqlite reports a path, and expo-file-system accepts only URIs. */
function getDirectory(): Directory {
  const directory = new Directory(`file://${encodeURI(defaultDatabaseDirectory)}`);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

/**
 * Android's picker returns the user's own file. The iOS picker returns a copy in the temporary
 * directory, where it would outlive "Delete all data".
 */
function importFile(sourceUri: string, fileName: string): Promise<void> {
  const source = new File(sourceUri);
  return Platform.OS === 'ios' ? source.move(getFile(fileName)) : source.copy(getFile(fileName));
}

const directory: DatabaseDirectory = {
  getPath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
  getSizeBytes: (fileName) => getFile(fileName).size,
  listFileNames: () =>
    getDirectory()
      .list()
      .map((entry) => entry.name),
  importFile,
  renameFile: (fileName, newFileName) => getFile(fileName).rename(newFileName),
  deleteFile: async (fileName) => getFile(fileName).delete(),
};

export const expoSqlDriver: SqlDriver = {
  directory,
  async openConnection(fileName) {
    // Without `useNewConnection`, expo-sqlite returns a cached connection for the same name.
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
