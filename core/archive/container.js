import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { ArchiveError, MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, MAX_RECORDS } from './errors.js';
import { countRecords, filesOf, withoutLost } from './kinds.js';
import { listEntries, readEntry } from './zip.js';

const FORMAT = 'camera-film-recipe';
const VERSION = 1;
const MANIFEST = 'library.json';

// The address of an upload belongs to the exporter's account. With the file at hand it is not needed.
const portablePhoto = (photo) => (photo.localUri ? { ...photo, remoteUrl: null } : photo);

function createZipWriter(write) {
  let size = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    size += piece.length;
    if (size > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
    write(piece);
  });
  function add(entry, bytes) {
    if (bytes.length > MAX_FILE_BYTES) throw new ArchiveError('tooLarge');
    zip.add(entry);
    entry.push(bytes, true);
  }
  return { add, end: () => zip.end() };
}

/**
 * Writes `records` (`{ kind: [record] }`) and their files through `write(bytes)`, one file at a time.
 * Resolves to `lost`, the number of records that were left out because their file could not be read.
 */
export async function writeArchive({ records, readFile, write, onProgress }) {
  if (countRecords(records) > MAX_RECORDS) throw new ArchiveError('tooLarge');
  const zip = createZipWriter(write);
  const files = filesOf(records);
  const lost = [];
  for (const [index, file] of files.entries()) {
    const bytes = await readFile(file.path).then(file.clean, () => null);
    if (bytes) zip.add(new ZipPassThrough(file.path), bytes);
    else lost.push(file);
    await onProgress?.((index + 1) / (files.length + 1));
  }

  const kept = withoutLost(records, lost);
  const manifest = {
    format: FORMAT,
    version: VERSION,
    exportedAt: new Date().toISOString(),
    records: { ...kept, photo: kept.photo?.map(portablePhoto) },
  };
  zip.add(new ZipDeflate(MANIFEST, { level: 1 }), new TextEncoder().encode(JSON.stringify(manifest, null, 1)));
  zip.end();
  return { lost: lost.length };
}

function parseManifest(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) ?? {};
  } catch (cause) {
    throw new ArchiveError('damaged', cause);
  }
}

/** `{ records, readFile(path) }` from a `file` of `{ size, read(offset, length) }`. Rejects with an ArchiveError. */
export async function openArchive(file) {
  const entries = await listEntries(file);
  // An export that was unpacked and zipped again has everything inside one folder.
  const name = entries.has(MANIFEST) ? MANIFEST : [...entries.keys()].find((path) => path.endsWith(`/${MANIFEST}`));
  if (!name) throw new ArchiveError('notArchive');
  const folder = name.slice(0, -MANIFEST.length);

  const { format, version, records } = parseManifest(await readEntry(file, entries.get(name)));
  if (format !== FORMAT) throw new ArchiveError('notArchive');
  if (version > VERSION) throw new ArchiveError('newer');
  if (version !== VERSION || !records || !Object.values(records).every(Array.isArray))
    throw new ArchiveError('damaged');
  if (countRecords(records) > MAX_RECORDS) throw new ArchiveError('tooLarge');

  async function readFile(path) {
    if (!entries.has(folder + path)) throw new ArchiveError('damaged');
    return readEntry(file, entries.get(folder + path));
  }
  return { records, readFile };
}
