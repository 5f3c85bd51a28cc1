// `shelves` maps each kind to its collection: `{ all, get, isWhole, isReadable, swap }`.
import { ArchiveError } from './errors.js';
import { countRecords, filesOf, inLinkOrder, rulesOf, withoutLost } from './kinds.js';

const ID = /^[\w-]{1,80}$/;
const BATCH = 250;

function isSound(kind, shelf, record) {
  try {
    return (
      typeof record.id === 'string' && ID.test(record.id) && shelf.isWhole(record) && rulesOf(kind).accepts(record)
    );
  } catch {
    return false;
  }
}

/** Splits one kind's records into `additions` and `duplicates`, and notes in `ids` what each is called in this library. */
function sortOut({ kind, shelf, records, idOf, newId }) {
  const { contentOf, relink, file } = rulesOf(kind);
  const printOf = (record) => JSON.stringify(contentOf(record));
  const twins = new Map(shelf.all().map((record) => [printOf(record), record.id]));
  const ids = new Map();
  const additions = [];
  for (const given of records) {
    const record = relink(given, idOf);
    const print = printOf(record);
    const holder = shelf.get(record.id);
    const isTaken = Boolean(holder) || !shelf.isReadable(record.id);
    // A record with a file is named after its id, so a taken id is the same record.
    const twinId = (file ? isTaken : holder && printOf(holder) === print) ? record.id : twins.get(print);
    const id = twinId ?? (isTaken ? newId() : record.id);
    ids.set(record.id, id);
    if (!twinId) additions.push({ ...record, id });
  }
  return { ids, additions };
}

/**
 * What importing would do, with nothing changed yet: `{ additions: { kind: [record] }, duplicates, unreadable }`.
 * A record that differs from the one with its id is added beside it, under a new id.
 */
export function planImport({ records }, { shelves, newId }) {
  const idsByKind = new Map();
  const idOf = (kind, id) => idsByKind.get(kind)?.get(id) ?? id;
  const additions = {};
  let sound = 0;
  for (const kind of inLinkOrder(Object.keys(shelves))) {
    const shelf = shelves[kind];
    const byId = new Map(
      (records[kind] ?? []).filter((record) => isSound(kind, shelf, record)).map((record) => [record.id, record]),
    );
    const sorted = sortOut({ kind, shelf, records: byId.values(), idOf, newId });
    idsByKind.set(kind, sorted.ids);
    additions[kind] = sorted.additions;
    sound += byId.size;
  }
  const duplicates = sound - countRecords(additions);
  // The photos of a skipped recipe would belong to nothing.
  const wanted = new Set(additions.recipe.flatMap(({ photoIds }) => photoIds));
  additions.photo = additions.photo.filter(({ id }) => wanted.has(id));
  return { additions, duplicates, unreadable: countRecords(records) - sound };
}

async function copyFiles(archive, files, { writeFile, deleteFile }, advance) {
  const skipDamaged = (error) => (error instanceof ArchiveError ? null : Promise.reject(error));
  const copied = [];
  const lost = [];
  try {
    for (const file of files) {
      const bytes = await archive.readFile(file.path).then(file.clean, skipDamaged);
      (bytes ? copied : lost).push(file);
      if (bytes) await writeFile(file.path, bytes);
      await advance();
    }
  } catch (error) {
    await Promise.allSettled(copied.map(({ path }) => deleteFile(path)));
    throw error;
  }
  return lost;
}

/**
 * Adds what is new, files first, so that no record lacks its file. A damaged file costs only its own record.
 * After a failure, importing again adds the rest. Resolves to the plan as it was carried out.
 */
export async function importArchive(archive, { shelves, newId, onProgress, ...storage }) {
  // Planned afresh, since a sync may have changed the library while the preview was open.
  const plan = planImport(archive, { shelves, newId });
  const files = filesOf(plan.additions);
  const steps =
    files.length + Object.values(plan.additions).reduce((sum, list) => sum + Math.ceil(list.length / BATCH), 0);
  let step = 0;
  const advance = () => onProgress?.(++step / steps);

  const lost = await copyFiles(archive, files, storage, advance);
  const additions = withoutLost(plan.additions, lost);
  for (const kind of new Set(['photo', ...Object.keys(additions)])) {
    for (let at = 0; at < additions[kind].length; at += BATCH) {
      const batch = additions[kind].slice(at, at + BATCH);
      await shelves[kind].swap(batch.map((next) => ({ id: next.id, expected: undefined, next })));
      await advance();
    }
  }
  return { ...plan, additions, unreadable: plan.unreadable + lost.length };
}
