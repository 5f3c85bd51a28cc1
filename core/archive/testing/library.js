import { randomUUID } from 'node:crypto';
import { validateRecipe } from '../../recipe/index.js';
import { importArchive, openArchive, writeArchive } from '../index.js';

const CHECKS = {
  recipe: (recipe) => Array.isArray(recipe.photoIds) && Object.keys(validateRecipe(recipe)).length === 0,
  photo: ({ id, localUri }) => !localUri || localUri === `photos/${id}.jpg`,
  palette: ({ slots }) => slots.length === 7,
  plan: ({ recipeIds }) => Array.isArray(recipeIds),
  backup: ({ id, path }) => path === `backups/${id}.zlib`,
};

function createShelf(records, isWhole) {
  const byId = new Map(records.map((record) => [record.id, record]));
  return {
    isWhole,
    isReadable: () => true,
    all: () => [...byId.values()],
    get: (id) => byId.get(id),
    swap: async (swaps) => swaps.forEach(({ id, expected, next }) => byId.get(id) === expected && byId.set(id, next)),
  };
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  read: (at, length) => Uint8Array.from(bytes.subarray(at, at + length)),
});

/** A library in memory that can export and import. `storedFiles` maps paths to bytes. */
export function createLibrary(stored = {}, storedFiles = {}) {
  const shelves = Object.fromEntries(
    Object.entries(CHECKS).map(([kind, check]) => [kind, createShelf(stored[kind] ?? [], check)]),
  );
  const files = new Map(Object.entries(storedFiles));
  const records = () => Object.fromEntries(Object.entries(shelves).map(([kind, shelf]) => [kind, shelf.all()]));
  const writeFile = async (path, bytes) => files.set(path, Buffer.from(bytes));
  const deleteFile = async (path) => files.delete(path);
  const readFile = async (path) => files.get(path) ?? Promise.reject(new Error('Missing'));
  return {
    shelves,
    files,
    records,
    async export() {
      const pieces = [];
      const outcome = await writeArchive({ records: records(), readFile, write: (piece) => pieces.push(piece) });
      return { ...outcome, bytes: Buffer.concat(pieces) };
    },
    import: async (bytes, overrides) =>
      importArchive(await openArchive(fileOf(bytes)), {
        shelves,
        newId: randomUUID,
        writeFile,
        deleteFile,
        ...overrides,
      }),
  };
}
