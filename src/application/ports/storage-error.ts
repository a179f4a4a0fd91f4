export type StorageFailure = 'storageFull' | 'corrupt' | 'newerVersion' | 'unavailable';

export class StorageError extends Error {
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'StorageError';
    this.failure = failure;
  }
}

export function getStorageFailure(error: unknown): StorageFailure {
  return error instanceof StorageError ? error.failure : 'unavailable';
}
