import { createDatabase } from '../../core/records';
import { deleteFile, listFiles, readFile, readUri, writeFile } from '../device/files';
import { newId } from './ids';
import { storage, tabs } from './storage';

export { storing } from '../../core/records';

export const database = createDatabase({
  storage,
  tabs,
  newId,
  files: { deleteFile, listFiles, readFile, readUri, writeFile },
});

export const writeRecord = (kind, record) => database.collections[kind].save(record);
