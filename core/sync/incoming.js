import { conflictCopy, toLocal } from './forms.js';
import { KINDS, blankMark, markId } from './ledger.js';

/** What to do with the local record, as swaps. An edit beats a deletion, and of two edits both are kept. */
async function resolve({ print, newId, accountId }, { kind, id, data }, { local, mark, isListed }) {
  const [theirs, ours] = [await print(data), await print(local)];
  if (theirs === ours || mark.sent.includes(theirs)) return [];
  const isEdited = Boolean(local) && (ours !== mark.print || mark.sent.length > 0);
  if (!data) return isEdited || isListed ? [] : [{ id, expected: local, next: null }];

  const replacement = { id, expected: local, next: toLocal(data, local, accountId) };
  // A photo's record never changes; two versions differ only in where the same picture was uploaded.
  if (!isEdited || kind === 'photo') return [replacement];
  const copy = conflictCopy(local, newId());
  return [{ id: copy.id, expected: undefined, next: copy }, replacement];
}

async function receiveKind(context, kind, records) {
  const { shelves, ledger, accountId, print } = context;
  const shelf = shelves[kind];
  const listed = new Set(kind === 'photo' ? shelves.recipe.all().flatMap((recipe) => recipe.photoIds) : []);
  const swaps = [];
  const marks = new Map();
  let isComplete = true;

  for (const record of records) {
    const { id, data, revision } = record;
    const mark = ledger.get(markId(kind, id)) ?? blankMark(markId(kind, id), accountId);
    if (mark.owner !== accountId || revision <= mark.revision) continue;
    if (!shelf.isReadable(id) || (data && !(data.id === id && shelf.isWhole(data)))) {
      isComplete = false;
      continue;
    }
    const steps = await resolve(context, record, { local: shelf.get(id), mark, isListed: listed.has(id) });
    swaps.push(...steps);
    marks.set(id, {
      ...mark,
      revision,
      print: await print(data),
      sent: [],
      deleted: mark.deleted && steps.length === 0,
    });
  }

  // A record that the user changed in the meantime keeps its old mark, and so meets the server as a conflict.
  const overtaken = await shelf.swap(swaps);
  for (const id of overtaken) marks.delete(id);
  await ledger.saveMany([...marks.values()]);
  return isComplete && overtaken.length === 0;
}

/** Takes in records from the server. Resolves to false when some had to be left for a later run. */
export async function receive(context, records) {
  const newest = new Map(
    [...records].sort((a, b) => a.revision - b.revision).map((record) => [markId(record.kind, record.id), record]),
  );
  let isComplete = records.every(({ kind }) => KINDS.includes(kind));
  for (const kind of KINDS) {
    const ofKind = [...newest.values()].filter((record) => record.kind === kind);
    if (ofKind.length > 0 && !(await receiveKind(context, kind, ofKind))) isComplete = false;
  }
  return isComplete;
}
