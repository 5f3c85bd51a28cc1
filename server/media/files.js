import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const BUNDLED = fileURLToPath(new URL('../starters/photos', import.meta.url));
const SUFFIXES = { full: '.jpg', thumb: '.thumb.jpg' };

/** The media folder: each photo is two JPEG files, `full` and `thumb`. */
export function createMediaFiles(dataDir) {
  const pathOf = ({ id, bundledName }, size) =>
    (bundledName ? join(BUNDLED, bundledName) : join(dataDir, 'media', id.slice(0, 2), id)) + SUFFIXES[size];
  return { pathOf };
}
