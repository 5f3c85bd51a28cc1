import { deleteBackup } from '../../core/camera';
import { storing } from '../data/records';
import { deleteFile, readFile, writeFile } from '../device/files';
import { createCollection } from './collection';

// Records also arrive by import, and must not point at any other file.
const isWhole = ({ id, path, model, scope, slots, createdAt }) =>
  /^[\w-]+$/.test(id) &&
  path === `backups/${id}.zlib` &&
  typeof model === 'string' &&
  ['full', 'slot'].includes(scope) &&
  Object.values(slots).every((recipe) => typeof recipe.name === 'string') &&
  Number.isFinite(Date.parse(createdAt));

/** Never synced: a settings file holds the serial number and the Wi-Fi password. */
export const useBackups = createCollection('backup', { isWhole });

/** For each camera, the write whose outcome has not been read back yet. */
export const useJournal = createCollection('journal', {
  noun: 'transfer',
  isWhole: ({ request, targets }) => Boolean(request) && Array.isArray(targets),
});

/** What camera jobs store. */
export const jobStorage = {
  backups: useBackups,
  journal: useJournal,
  files: { readFile, deleteFile, writeFile: (path, bytes) => storing(() => writeFile(path, bytes)) },
};

export const removeBackup = (backup) => deleteBackup(jobStorage, backup);
