// The ZIP file and its manifest.
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { stripMetadata } from '../recipe/photo/jpeg.js';
import {
  ArchiveError,
  MAX_ARCHIVE_BYTES,
  MAX_FILES,
  MAX_FILE_BYTES,
  MAX_MANIFEST_BYTES,
  MAX_RECORDS,
} from './errors.js';
import { listEntries, readEntry } from './zip.js';

const FORMAT = 'camera-film-recipe';
const VERSION = 1;
const MANIFEST = 'library.json';

const countRecords = (records) => Object.values(records).reduce((sum, list) => sum + list.length, 0);

/** A file as it goes into or out of an archive: a photo has no metadata, and is null when it is no JPEG. */
export const cleanFile = (path, bytes) => (path.endsWith('.jpg') ? stripMetadata(bytes) : bytes);

/** Writes an archive through `write(bytes)`: each file as it comes, and at the `end` the records, as `{ kind: [record] }`. */
export function createArchiveWriter(write) {
  let size = 0;
  let count = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    size += piece.length;
    if (size > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
    write(piece);
  });
  function add(entry, bytes, maxBytes) {
    if (bytes.length > maxBytes || count++ > MAX_FILES) throw new ArchiveError('tooLarge');
    zip.add(entry);
    entry.push(bytes, true);
  }
  return {
    addFile: (path, bytes) => add(new ZipPassThrough(path), bytes, MAX_FILE_BYTES),
    end(records) {
      if (countRecords(records) > MAX_RECORDS) throw new ArchiveError('tooLarge');
      const manifest = { format: FORMAT, version: VERSION, exportedAt: new Date().toISOString(), records };
      const bytes = new TextEncoder().encode(JSON.stringify(manifest, null, 1));
      add(new ZipDeflate(MANIFEST, { level: 1 }), bytes, MAX_MANIFEST_BYTES);
      zip.end();
    },
  };
}

function parseManifest(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) ?? {};
  } catch (cause) {
    throw new ArchiveError('damaged', cause);
  }
}

/**
 * `{ records, hasFile(path), readFile(path) }` from a `file` of `{ size, read(offset, length) }`. Rejects with an ArchiveError.
 * `readFile` resolves to null for a file that is damaged.
 */
export async function openArchive(file) {
  const entries = await listEntries(file);
  // An export that was unpacked and zipped again has everything inside one folder.
  const name = entries.has(MANIFEST) ? MANIFEST : [...entries.keys()].find((path) => path.endsWith(`/${MANIFEST}`));
  if (!name) throw new ArchiveError('notArchive');
  const folder = name.slice(0, -MANIFEST.length);

  const { format, version, records } = parseManifest(await readEntry(file, entries.get(name), MAX_MANIFEST_BYTES));
  if (format !== FORMAT) throw new ArchiveError('notArchive');
  if (version > VERSION) throw new ArchiveError('newer');
  if (version !== VERSION || !records || !Object.values(records).every(Array.isArray))
    throw new ArchiveError('damaged');
  if (countRecords(records) > MAX_RECORDS) throw new ArchiveError('tooLarge');

  async function readFile(path) {
    try {
      return cleanFile(path, await readEntry(file, entries.get(folder + path), MAX_FILE_BYTES));
    } catch (error) {
      if (error instanceof ArchiveError) return null;
      throw error;
    }
  }
  return { records, readFile, hasFile: (path) => entries.has(folder + path) };
}
