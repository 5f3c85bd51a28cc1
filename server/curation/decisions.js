import { lockAccount } from '../accounts/accounts.js';
import { Refusal } from '../errors.js';
import { findEntry, noSuchEntry } from '../library/entries.js';
import { listEntries, lockLibrary, unlistEntries } from '../library/listings.js';
import { refuseKnownLook } from '../publishing/originality.js';
import { leaveQueue } from './queue.js';

const STATES = {
  starter: 'is a starter',
  pending: 'is still waiting for review',
  verified: 'has already been approved',
  rejected: 'has already been rejected',
  takenDown: 'has already been taken down',
};

/** `from` lists the statuses that a decision applies to, and `to` is the status that it leaves, if it changes it. */
export const DECISIONS = {
  approve: { summary: 'Verify a submission and put it in the library', from: ['pending'], to: 'verified' },
  reject: { summary: 'Reject a submission', from: ['pending'], to: 'rejected', needsReason: true },
  takedown: {
    summary: 'Take a recipe out of the library',
    from: ['pending', 'verified', 'starter'],
    to: 'takenDown',
    needsReason: true,
  },
  dismiss: { summary: "Close a recipe's removal requests and keep it", from: ['verified', 'starter'] },
};

/** Applies one of `DECISIONS`. Making the same decision again changes nothing. Returns the entry's row. */
export const decide = (db, { from, to }, { id, curatorId, reason }) =>
  db.transaction().execute(async (trx) => {
    await lockLibrary(trx);
    const entry = await findEntry(trx, id);
    if (!entry || entry.status === 'withdrawn') throw noSuchEntry();
    if (entry.status === to) return entry;
    if (!from.includes(entry.status)) throw new Refusal(409, `That recipe ${STATES[entry.status]}.`, 'id');
    if (!to) return leaveQueue(trx, id, {});

    if (to !== 'verified') {
      await unlistEntries(trx, { id });
      return leaveQueue(trx, id, { status: to, rejectReason: reason.trim() });
    }
    await lockAccount(trx, curatorId);
    await refuseKnownLook(trx, entry);
    await listEntries(trx, [entry]);
    return leaveQueue(trx, id, { status: to, verifiedBy: curatorId, publishedAt: new Date() });
  });
