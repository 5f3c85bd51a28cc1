// The ledger holds one mark for each record: `{ id, owner, revision, print, sent, deleted }`. `revision` and `print` are the
// server's version as last seen, `sent` the prints whose answers never came, and `deleted` says that the user deleted it.
// What waits to be sent is whatever differs from its mark, so the queue is on disk without being written twice.

/** Photos come last, so that recipes have said which ones they still need. */
export const KINDS = ['recipe', 'palette', 'plan', 'photo'];

export const markId = (kind, id) => `${kind}/${id}`;

export function splitMarkId(id) {
  const [kind, ...rest] = id.split('/');
  return { kind, id: rest.join('/') };
}

export const blankMark = (id, owner) => ({ id, owner, revision: 0, print: null, sent: [], deleted: false });

/** Gives the account every record that has none. A claim is final, so no record ever reaches a second account. */
export async function claimRecords({ shelves, ledger }, accountId) {
  for (const kind of KINDS) {
    const unclaimed = shelves[kind].all().filter(({ id }) => !ledger.get(markId(kind, id)));
    if (unclaimed.length === 0) continue;
    const ownerOf = ({ recipeId }) => (kind === 'photo' && ledger.get(markId('recipe', recipeId))?.owner) || accountId;
    await ledger.saveMany(unclaimed.map((record) => blankMark(markId(kind, record.id), ownerOf(record))));
    const stamp = (record) => ({ id: record.id, expected: record, next: { ...record, ownerId: accountId } });
    await shelves[kind].swap(unclaimed.filter((record) => 'ownerId' in record).map(stamp));
  }
}

/** Only a deletion noted here is sent: a record that is merely absent was lost, and is fetched again. */
export const noteDeletion = (ledger, kind, id) =>
  ledger.update(markId(kind, id), (mark) => mark && { ...mark, deleted: true });

/** Drops an account's marks, which frees its records for the next account. */
export const releaseRecords = (ledger, accountId) =>
  ledger.swap(
    ledger
      .all()
      .filter(({ owner }) => owner === accountId)
      .map((mark) => ({ id: mark.id, expected: mark, next: null })),
  );
