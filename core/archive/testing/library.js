import { kindsThatAre, recordKey, toStoredText } from '../../records/index.js';
import { createDevice } from '../../records/testing/device.js';
import { exportLibrary, exportSharedRecipe, prepareImport } from '../index.js';

export const fileOf = (bytes) => ({
  size: bytes.length,
  read: (at, length) => Uint8Array.from(bytes.subarray(at, at + length)),
});

async function collect(writeArchive) {
  const pieces = [];
  const leftOut = await writeArchive((piece) => pieces.push(piece));
  return { leftOut, bytes: Buffer.concat(pieces) };
}

/** A device in memory that holds `stored` (`{ kind: [record] }`) and `storedFiles` (bytes by path), and can export and import. */
export async function createLibrary(stored = {}, storedFiles = {}) {
  const device = createDevice();
  for (const [kind, list] of Object.entries(stored))
    for (const record of list) device.texts.set(recordKey(kind, record.id), toStoredText(kind, record));
  for (const [path, bytes] of Object.entries(storedFiles)) device.files.set(path, bytes);
  const database = await device.open();
  const { collections } = database;
  await collections.history.load();
  const preview = (bytes) => prepareImport(database, fileOf(bytes));
  return {
    device,
    database,
    preview,
    files: device.files,
    records: () => Object.fromEntries(kindsThatAre('exported').map((kind) => [kind, collections[kind].all()])),
    export: () => collect((write) => exportLibrary(database, { backups: collections.backup.all(), write })),
    share: (id) => collect((write) => exportSharedRecipe(database, collections.recipe.get(id), { write })),
    import: async (bytes) => (await preview(bytes)).run(),
  };
}
