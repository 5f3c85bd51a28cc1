import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { SetupError } from '../errors.js';
import { isBusy } from './faults.js';

export const folderInUse = (folder) =>
  `The data in ${folder} is in use by a running server. Stop that server and try again, or set DATA_DIR to another folder.`;

/**
 * Takes the folder's lock of that name, and returns the function that frees it. SQLite is the way to the system's own
 * file lock, which lasts exactly as long as its holder, suspended or not.
 */
export function lockFolder(folder, name) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new DatabaseSync(join(folder, `${name}.lock`));
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    throw isBusy(error) ? new SetupError(folderInUse(folder)) : error;
  }
  return () => lock.isOpen && lock.close();
}
