import type { DatabaseDirectory } from './sql-driver';

export const DATABASE_FILE_NAME = 'decimark.db';

export const TEMPORARY_PREFIX = 'temporary-';
/** The validated and migrated copy of the backup that the user picked. */
export const IMPORT_FILE_NAME = `${TEMPORARY_PREFIX}import.db`;
/** A restored database, until it replaces one that cannot be used. */
export const REPLACEMENT_FILE_NAME = `${TEMPORARY_PREFIX}replacement.db`;

export const SET_ASIDE_PREFIX = 'set-aside-';

/** The name of a database is also the prefix of its -wal, -shm and -journal files. */
function listFilesWithPrefix(directory: DatabaseDirectory, prefix: string): string[] {
  return directory.listFileNames().filter((fileName) => fileName.startsWith(prefix));
}

export async function deleteFilesWithPrefix(
  directory: DatabaseDirectory,
  prefix: string,
): Promise<void> {
  for (const fileName of listFilesWithPrefix(directory, prefix)) {
    await directory.deleteFile(fileName);
  }
}

/** Renames a closed database. The main file goes last, so that a repeated call finishes the job. */
export function renameDatabase(
  directory: DatabaseDirectory,
  fileName: string,
  newFileName: string,
): void {
  for (const name of listFilesWithPrefix(directory, fileName).sort().reverse()) {
    directory.renameFile(name, name.replace(fileName, newFileName));
  }
}

/** Renames the app's closed database to an unused name, so that the next launch starts a new one. */
export function setAsideDatabase(directory: DatabaseDirectory): void {
  const fileNames = directory.listFileNames();
  let index = 1;
  while (fileNames.includes(`${SET_ASIDE_PREFIX}${index}.db`)) index += 1;
  renameDatabase(directory, DATABASE_FILE_NAME, `${SET_ASIDE_PREFIX}${index}.db`);
}
