import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BUNDLED = fileURLToPath(new URL('../starters/photos', import.meta.url));
const SUFFIXES = { full: '.jpg', thumb: '.thumb.jpg' };
const SIZES = Object.keys(SUFFIXES);

/** The media folder: each photo is two JPEG files, `full` and `thumb`. */
export function createMediaFiles(dataDir) {
  const storedPath = (id, size) => join(dataDir, 'media', id.slice(0, 2), id + SUFFIXES[size]);

  return {
    read: ({ id, bundledName }, size) =>
      readFile(bundledName ? join(BUNDLED, bundledName + SUFFIXES[size]) : storedPath(id, size)),

    async write({ id }, images) {
      await mkdir(dirname(storedPath(id, 'full')), { recursive: true, mode: 0o700 });
      await Promise.all(SIZES.map((size) => writeFile(storedPath(id, size), images[size], { flush: true })));
    },

    remove: ({ id }) => Promise.all(SIZES.map((size) => rm(storedPath(id, size), { force: true }))),
  };
}
