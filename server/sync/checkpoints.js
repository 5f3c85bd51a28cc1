import { randomUUID } from 'node:crypto';
import { Refusal } from '../errors.js';

// A device that is further behind compares all its records again, as after a restore.
const KEPT_REVISIONS = 100_000;

async function findName(trx, accountId, revision) {
  const checkpoints = trx.selectFrom('syncCheckpoints').select('name').where('accountId', '=', accountId);
  return (await checkpoints.where('revision', '=', revision).executeTakeFirst())?.name;
}

/** Refuses a device that has seen a state which this database never held, or holds no longer. */
export async function checkHistory(trx, account, { since, checkpoint }) {
  const isKnown = !checkpoint || checkpoint.name === (await findName(trx, account.id, checkpoint.revision));
  if (isKnown && since <= account.syncRevision) return;
  throw new Refusal(409, 'The server holds less than this device has seen. Sync everything again from 0.', 'since');
}

/** The checkpoint of the account's present state, which has this revision. Hold the account's lock. */
export async function checkpointAt(trx, accountId, revision) {
  const known = await findName(trx, accountId, revision);
  if (known) return { revision, name: known };
  const name = randomUUID();
  await trx.insertInto('syncCheckpoints').values({ accountId, revision, name }).execute();
  await trx
    .deleteFrom('syncCheckpoints')
    .where('accountId', '=', accountId)
    .where('revision', '<', revision - KEPT_REVISIONS)
    .execute();
  return { revision, name };
}
