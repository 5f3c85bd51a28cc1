import { route } from '../http/route.js';
import { boolean, described, listOf, object } from '../http/schemas.js';
import { SYNC_PAGE, exchange } from './exchange.js';
import { recordData, recordKey, recordSchema, revision } from './records.js';

const change = object({
  ...recordKey,
  baseRevision: described(revision, 'The revision that was edited, or 0 for a new record'),
  data: recordData,
});

export async function syncRoutes(app, { db }) {
  route(app, 'POST /sync', {
    summary: "Send a device's changes and get the other devices'",
    access: 'account',
    body: object(
      {},
      {
        since: described(revision, 'The last `cursor`, or 0'),
        changes: listOf(change, { maxItems: SYNC_PAGE }),
      },
    ),
    response: object({
      accepted: described(listOf(object({ ...recordKey, revision })), 'The changes that are stored'),
      conflicts: described(listOf(recordSchema), "The server's record for each change that is not"),
      records: described(listOf(recordSchema), 'What changed after `since`, oldest first, own changes included'),
      cursor: revision,
      more: described(boolean, 'Another page follows `cursor`'),
    }),
    handler: ({ account, body }) => exchange(db, account.id, body),
  });
}
