export type DatabaseOpenFailure = 'newerVersion' | 'storageFull' | 'unreadable';

/** The database could not be opened. Its file is unchanged. */
export class DatabaseOpenError extends Error {
  readonly reason: DatabaseOpenFailure;

  constructor(reason: DatabaseOpenFailure, message: string) {
    super(message);
    this.name = 'DatabaseOpenError';
    this.reason = reason;
  }
}

/** Matches on the message, because the phone driver exposes no error code. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
