import { MAX_PHOTOS } from '../../core/recipe/fields.js';
import { route } from '../http/route.js';
import { boolean, described, idParams, listOf, object, orNull, ownEntry, text, uuid } from '../http/schemas.js';
import { presentEntry } from '../library/entries.js';
import { submit, withdraw } from './submissions.js';

const submission = object(
  {
    recipe: described(
      object({}, { libraryId: orNull(uuid) }),
      "The fields of an entry's recipe, and `libraryId` if it was saved from the library. Other keys are dropped",
    ),
    photoUrls: described(listOf(text, { maxItems: MAX_PHOTOS }), 'The `url` of each upload; at least one'),
  },
  {
    requestId: described({ ...text, pattern: '^[\\w.:-]{1,100}$' }, 'Send the same one with every retry'),
    anonymous: described(boolean, "The account's default when left out"),
  },
);

export async function publishingRoutes(app, services) {
  route(app, 'POST /recipes', {
    summary: 'Submit a recipe for review',
    access: 'account',
    limit: 'submissions',
    body: submission,
    status: 201,
    response: ownEntry,
    handler: async ({ account, body }) => presentEntry(await submit(services, account.id, body)),
  });

  route(app, 'DELETE /recipes/:id', {
    summary: "Withdraw one's own recipe, in any state",
    access: 'account',
    params: idParams,
    handler: ({ account, params }) => withdraw(services, account.id, params.id),
  });
}
