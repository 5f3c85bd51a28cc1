import { Refusal } from '../errors.js';

const PUBLIC_STATUSES = ['starter', 'verified'];

export const isPublic = ({ status }) => PUBLIC_STATUSES.includes(status);

export const maySeeUnlisted = (account, { creatorId, status }) =>
  account !== null && status !== 'withdrawn' && (account.id === creatorId || account.mayCurate);

/** An entry as responses show it. Nobody, curators included, is told who made an anonymous one. */
export const presentEntry = (row) => ({ ...row, creatorId: row.anonymous ? null : row.creatorId });

export const findEntry = (db, id) => db.selectFrom('entries').selectAll().where('id', '=', id).executeTakeFirst();

/** Also the answer for what the caller may not see, so that it does not show what exists. */
export const noSuchEntry = () => new Refusal(404, 'That recipe is not in the library. It may have been removed.', 'id');
