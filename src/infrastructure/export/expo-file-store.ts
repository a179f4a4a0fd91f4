import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/application/ports/export';
import { StorageError } from '@/application/ports/storage-error';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print writes to this cache directory on both platforms. */
export const PRINT_DIRECTORY_NAME = 'Print';

/** Android's figure includes the blocks reserved for the system, so it never reaches 0. */
const MIN_FREE_BYTES = 150 * 1024 * 1024;

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

/** expo-print discards the cause and iOS localizes it, so the free space identifies full storage. */
export function toFileError(error: unknown): StorageError {
  const isFull = /ENOSPC/.test(String(error)) || Paths.availableDiskSpace < MIN_FREE_BYTES;
  return new StorageError(isFull ? 'storageFull' : 'unavailable', String(error), { cause: error });
}

export const expoFileStore: FileStore = {
  async allocateFile(fileName) {
    try {
      const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
      directory.create({ intermediates: true });
      const { uri } = new File(directory, fileName);
      return { uri, path: decodeURIComponent(new URL(uri).pathname) };
    } catch (error) {
      throw toFileError(error);
    }
  },

  async writeText({ uri }, text) {
    try {
      // Bytes, so that no native string conversion can drop the byte order mark.
      new File(uri).write(new TextEncoder().encode(text));
    } catch (error) {
      throw toFileError(error);
    }
  },

  async deleteFile({ uri }) {
    new File(uri).parentDirectory.delete();
  },

  async deleteAllFiles() {
    [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME].forEach(deleteCacheDirectory);
  },
};
