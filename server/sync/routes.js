import { route } from '../http/route.js';
import { boolean, described, listOf, object, text } from '../http/schemas.js';
import { mediaIdsIn } from '../media/addresses.js';
import { SYNC_PAGE, exchange } from './exchange.js';
import { clock, kindName, recordData, recordKey, recordSchema, revision } from './records.js';

const MAX_CHECKED_PHOTOS = 500;

const change = object(
  {
    ...recordKey,
    baseRevision: described(revision, 'The revision that was edited, or 0 for a new record'),
    data: recordData,
  },
  { clock },
);
const checkpoint = object({ revision, name: { ...text, maxLength: 100 } });

async function findMissingPhotos({ db, media }, ownerId, urls) {
  const ids = urls.flatMap(mediaIdsIn);
  const uploads = db.selectFrom('media').select('id').where('ownerId', '=', ownerId).where('purpose', '=', 'upload');
  const present = new Set();
  for (const row of ids.length > 0 ? await uploads.where('id', 'in', ids).execute() : [])
    if (await media.exist(row)) present.add(row.id);
  return urls.filter((url) => !present.has(mediaIdsIn(url)[0]));
}

export async function syncRoutes(app, { db, media }) {
  route(app, 'POST /sync', {
    summary: "Send a device's changes and get the other devices'",
    access: 'account',
    body: object(
      {},
      {
        since: described(revision, 'The last `cursor`, or 0'),
        changes: listOf(change, { maxItems: SYNC_PAGE }),
        kinds: described(
          listOf(kindName, { minItems: 1, maxItems: 100 }),
          'The kinds that the device knows. With it, the answer has `refused`, `checkpoint` and clocks',
        ),
        checkpoint: described(checkpoint, 'That of the last answer'),
      },
    ),
    response: object(
      {
        accepted: described(listOf(object({ ...recordKey, revision })), 'The changes that are stored'),
        conflicts: described(listOf(recordSchema), "The server's record for each change to an older revision"),
        records: described(listOf(recordSchema), 'What changed after `since`, oldest first, own changes included'),
        cursor: revision,
        more: described(boolean, 'Another page follows `cursor`'),
      },
      {
        refused: described(listOf(object({ ...recordKey, message: text })), 'The changes that cannot be stored'),
        checkpoint,
      },
    ),
    handler: ({ account, body }) => exchange(db, account.id, body),
  });

  route(app, 'POST /sync/photos', {
    summary: 'Which of these uploads the server no longer has',
    access: 'account',
    body: object({ urls: listOf({ ...text, maxLength: 200 }, { maxItems: MAX_CHECKED_PHOTOS }) }),
    response: object({ missing: listOf(text) }),
    handler: async ({ account, body }) => ({ missing: await findMissingPhotos({ db, media }, account.id, body.urls) }),
  });
}
