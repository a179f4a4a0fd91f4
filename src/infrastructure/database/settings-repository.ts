import type { SettingsRepository } from '@/application/ports/storage';
import { type Settings, settingsSchema } from '@/domain/settings';

import type { Database } from './database';
import type { SqlConnection } from './sql-driver';
import { upsertRows } from './sql-helpers';

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.query<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)])),
  );
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    loadSettings: () => database.runTask(readSettings),

    saveSettings(changes) {
      const rows = Object.entries(changes).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      return database.runTransaction((connection) => upsertRows(connection, 'settings', rows));
    },
  };
}
