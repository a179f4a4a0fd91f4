import { Platform } from 'react-native';

import { expoSqlDriver } from './expo-sql-driver';

const mockTransfer = jest.fn();

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite' }));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((uri) => ({
    copy: () => mockTransfer('copy', uri),
    move: () => mockTransfer('move', uri),
  })),
}));

test("moves the iOS picker's copy, and leaves the user's own file in place on Android", async () => {
  await expoSqlDriver.directory.importFile('picked-uri', 'import.db');

  expect(mockTransfer.mock.calls).toEqual([
    [Platform.OS === 'ios' ? 'move' : 'copy', 'picked-uri'],
  ]);
});
