import { ZodError } from 'zod';

import { StorageError, type StorageFailure } from '@/application/ports/storage-error';

/** expo-sqlite exposes no result codes, so the text of sqlite3_errmsg identifies the failure. */
function classifyFailure(error: unknown): StorageFailure {
  if (error instanceof ZodError || error instanceof SyntaxError) return 'corrupt';
  // The last two are the file system's messages on Android and iOS.
  if (/disk is full|ENOSPC|enough space/.test(String(error))) return 'storageFull';
  if (/malformed|not a database/.test(String(error))) return 'corrupt';
  return 'unavailable';
}

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  return new StorageError(classifyFailure(error), String(error), { cause: error });
}
