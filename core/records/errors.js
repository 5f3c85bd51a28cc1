// "QuotaExceededError", "database or disk is full (code 13 SQLITE_FULL)"
const STORAGE_FULL = /quota|full|no space|ENOSPC/i;

export class StorageError extends Error {
  constructor(cause) {
    super(
      STORAGE_FULL.test(`${cause?.name} ${cause?.message}`)
        ? 'Not saved: storage is full. Free some space and try again.'
        : 'Not saved: this device refused to store it. Try again.',
      { cause },
    );
  }
}

/** Runs a write, and words its failure for the user. */
export async function storing(write) {
  try {
    return await write();
  } catch (cause) {
    throw new StorageError(cause);
  }
}
