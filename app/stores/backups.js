import { deleteBackup } from '../../core/camera';
import { sweepFile } from '../../core/records';
import { database, storing } from '../data/records';
import { readFile, writeFile } from '../device/files';
import { createCollection } from './collection';

/** Never synced: a settings file holds the serial number and the Wi-Fi password. */
export const useBackups = createCollection('backup');

/** For each camera, the write whose outcome has not been read back yet. */
export const useJournal = createCollection('journal');

/** What camera jobs store. */
export const jobStorage = {
  backups: useBackups,
  journal: useJournal,
  files: {
    readFile,
    deleteFile: (path) => sweepFile(database, path),
    writeFile: (path, bytes) => storing(() => writeFile(path, bytes)),
  },
};

export const removeBackup = (backup) => deleteBackup(jobStorage, backup);
