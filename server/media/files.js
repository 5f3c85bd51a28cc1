import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { flushFolder } from '../flush.js';

const BUNDLED = fileURLToPath(new URL('../starters/photos', import.meta.url));
const SUFFIXES = { full: '.jpg', thumb: '.thumb.jpg' };
const SIZES = Object.keys(SUFFIXES);

const draftOf = (path) => `${path}.draft`;
const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** The media folder: each photo is two JPEG files, `full` and `thumb`. */
export function createMediaFiles(dataDir) {
  const storedPath = (id, size) => join(dataDir, 'media', id.slice(0, 2), id + SUFFIXES[size]);

  const pathOf = ({ id, bundledName }, size) =>
    bundledName ? join(BUNDLED, bundledName + SUFFIXES[size]) : storedPath(id, size);

  // Through a draft, so that a file is whole or absent, whatever happens to the disk or the power.
  async function writeWhole(path, bytes) {
    const draft = draftOf(path);
    try {
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, path);
    } finally {
      await rm(draft, { force: true });
    }
  }

  return {
    /** The bytes, or null if the file is lost. */
    read: (photo, size) => readFile(pathOf(photo, size)).catch(nullIfMissing),

    exist: async (photo) =>
      (await Promise.all(SIZES.map((size) => stat(pathOf(photo, size)).catch(nullIfMissing)))).every(Boolean),

    async write({ id }, images) {
      const folder = dirname(storedPath(id, 'full'));
      await mkdir(folder, { recursive: true, mode: 0o700 });
      for (const size of SIZES) await writeWhole(storedPath(id, size), images[size]);
      for (const path of [folder, dirname(folder), dataDir]) await flushFolder(path);
    },

    remove: ({ id }) =>
      Promise.all(
        SIZES.flatMap((size) => [storedPath(id, size), draftOf(storedPath(id, size))]).map((path) =>
          rm(path, { force: true }),
        ),
      ),
  };
}
