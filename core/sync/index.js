import { receive } from './incoming.js';
import { blankMark, claimRecords, markId } from './ledger.js';
import { collectChanges, survey } from './outgoing.js';

export { conflictCopy, createPrinter } from './forms.js';
export { KINDS, claimRecords, markId, noteDeletion, releaseRecords } from './ledger.js';

const reviseMarks = (ledger, changes, revise) =>
  ledger.saveMany(changes.map((change) => revise(ledger.get(markId(change.kind, change.id)), change)));

async function startOver({ ledger, cursor, accountId }, marks) {
  await cursor.save(0);
  await ledger.saveMany(marks.map(({ mark }) => ({ ...blankMark(mark.id, accountId), deleted: mark.deleted })));
}

async function exchangeAll(context) {
  const { ledger, cursor, post } = context;
  const tried = new Set();
  let since = cursor.get();
  let isComplete = true;
  let more = true;
  for (;;) {
    await claimRecords(context, context.accountId);
    const changes = await collectChanges(context, tried);
    if (!more && changes.length === 0) return isComplete;

    await reviseMarks(ledger, changes, (mark, { print }) => ({ ...mark, sent: [...new Set([...mark.sent, print])] }));
    const answer = await post({ since, changes: changes.map(({ print, ...change }) => change) });
    const prints = new Map(changes.map(({ kind, id, print }) => [markId(kind, id), print]));
    await reviseMarks(ledger, answer.accepted, (mark, { revision }) => ({
      ...mark,
      revision,
      print: prints.get(mark.id),
      sent: [],
    }));

    if (!(await receive(context, [...answer.conflicts, ...answer.records]))) isComplete = false;
    ({ cursor: since, more } = answer);
    if (isComplete) await cursor.save(since);
  }
}

/**
 * Brings one account's records level with the server. Resolves to false when some could not be taken in.
 * `context` is `{ accountId, shelves, ledger, cursor, post, uploadPhoto, print, newId }`: the collections by kind and the
 * ledger's, the stored cursor, `POST /sync`, a photo's upload (its record with the new address, or null), and two utilities.
 */
export async function synchronise(context) {
  const undone = survey(context).filter(({ mark, record }) => record && mark.deleted);
  await context.ledger.swap(
    undone.map(({ mark }) => ({ id: mark.id, expected: mark, next: { ...mark, deleted: false } })),
  );
  const lost = survey(context).filter(({ mark, record }) => !record && !mark.deleted && mark.print !== null);
  if (lost.length > 0) await startOver(context, lost);
  try {
    return await exchangeAll(context);
  } catch (error) {
    // The server was restored from an older backup.
    if (error.field !== 'since') throw error;
    await startOver(context, survey(context));
    return exchangeAll(context);
  }
}
