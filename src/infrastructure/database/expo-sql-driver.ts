import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './sql-driver';

export const expoSqlDriver: SqlDriver = {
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
