import { Refusal } from '../errors.js';
import { route } from '../http/route.js';
import {
  boolean,
  described,
  idParams,
  integer,
  listOf,
  object,
  orNull,
  ownEntry,
  photoProperties,
  text,
  time,
} from '../http/schemas.js';
import { presentEntry } from '../library/entries.js';
import { presentPhoto } from '../media/addresses.js';
import { presentRecord, recordSchema } from '../sync/records.js';
import { accountSchema, creatorSchema, presentAccount } from './accounts.js';
import { updateProfile } from './profile.js';

export async function creatorRoutes(app, { db, media }) {
  const entriesOf = ({ id }) =>
    db.selectFrom('entries').selectAll().where('creatorId', '=', id).orderBy('submittedAt', 'desc');

  route(app, 'GET /creators/me', {
    summary: 'The signed-in account',
    access: 'account',
    response: accountSchema,
    handler: ({ account }) => presentAccount(account),
  });

  route(app, 'PUT /creators/me', {
    summary: 'Change the profile; what is left out stays as it is',
    access: 'account',
    body: object(
      {},
      {
        displayName: text,
        bio: text,
        anonymousDefault: boolean,
        avatarUrl: described(orNull(text), 'The `url` of an upload, or null for none'),
      },
    ),
    response: accountSchema,
    handler: async ({ account, body }) => presentAccount(await updateProfile({ db, media }, account, body)),
  });

  route(app, 'GET /creators/me/recipes', {
    summary: 'What the account has published, with its status, newest first',
    access: 'account',
    response: object({ items: listOf(ownEntry) }),
    handler: async ({ account }) => ({
      items: (await entriesOf(account).where('status', '!=', 'withdrawn').execute()).map(presentEntry),
    }),
  });

  route(app, 'GET /creators/me/export', {
    summary: 'Everything that the server holds for the account',
    access: 'account',
    limit: 'exports',
    response: object({
      version: integer,
      exportedAt: time,
      account: accountSchema,
      published: listOf(ownEntry),
      records: listOf(recordSchema),
      photos: listOf(object(photoProperties)),
    }),
    async handler({ account }) {
      const records = db.selectFrom('records').selectAll().where('accountId', '=', account.id);
      const photos = db.selectFrom('media').selectAll().where('ownerId', '=', account.id);
      return {
        version: 1,
        exportedAt: new Date(),
        account: presentAccount(account),
        published: (await entriesOf(account).execute()).map(presentEntry),
        records: (await records.where('data', 'is not', null).orderBy('revision').execute()).map(presentRecord),
        photos: (await photos.orderBy('touchedAt').execute()).map(presentPhoto),
      };
    },
  });

  route(app, 'GET /creators/:id', {
    summary: 'A creator page; GET /recipes?creator= lists its recipes',
    access: 'anyone',
    params: idParams,
    response: creatorSchema,
    async handler({ params }) {
      const creator = await db.selectFrom('accounts').selectAll().where('id', '=', params.id).executeTakeFirst();
      if (!creator) throw new Refusal(404, 'That creator has no page. The account may have been deleted.', 'id');
      return presentAccount(creator);
    },
  });
}
