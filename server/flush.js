import { open } from 'node:fs/promises';

/** Puts a folder's list of names on the disk. Until then a power cut can lose a new file, even one that was flushed. */
export async function flushFolder(path) {
  // Windows has no way to flush a folder, and its file system keeps a journal of names.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}
