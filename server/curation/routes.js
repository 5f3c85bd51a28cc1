import { validateDecision, validateRemovalRequest } from '../../core/account/index.js';
import { refuseProblems } from '../errors.js';
import { readCursor, toPage } from '../http/cursor.js';
import { route } from '../http/route.js';
import {
  cursorParam,
  described,
  entry,
  entryProperties,
  idParams,
  listOf,
  object,
  pageOf,
  text,
  time,
} from '../http/schemas.js';
import { presentEntry } from '../library/entries.js';
import { DECISIONS, decide } from './decisions.js';
import { readQueue, requestRemoval } from './queue.js';

const queued = object({
  ...entryProperties,
  submittedAt: time,
  removalRequests: described(listOf(object({ reason: text, contact: text })), 'Empty for a new submission'),
});

export async function curationRoutes(app, { db }) {
  route(app, 'POST /recipes/:id/removal-requests', {
    summary: 'Ask the curators to remove a recipe',
    access: 'anyone',
    limit: 'submissions',
    params: idParams,
    body: object({ reason: text }, { contact: described(text, 'An e-mail address, shown only to curators') }),
    async handler({ params, body }) {
      refuseProblems(validateRemovalRequest(body));
      await requestRemoval(db, params.id, body);
    },
  });

  route(app, 'GET /curator/queue', {
    summary: 'Submissions, and recipes with removal requests, oldest first',
    access: 'curator',
    querystring: object({}, { cursor: cursorParam }),
    response: pageOf(queued),
    handler: async ({ query }) => toPage(await readQueue(db, readCursor(query.cursor)), presentEntry),
  });

  for (const [name, decision] of Object.entries(DECISIONS)) {
    route(app, `POST /curator/:id/${name}`, {
      summary: decision.summary,
      access: 'curator',
      params: idParams,
      ...(decision.needsReason && { body: object({ reason: described(text, 'Shown to the creator') }) }),
      response: entry,
      async handler({ account, params, body }) {
        if (decision.needsReason) refuseProblems(validateDecision(body));
        return presentEntry(await decide(db, decision, { id: params.id, curatorId: account.id, reason: body?.reason }));
      },
    });
  }
}
