import { randomUUID } from 'node:crypto';
import { PASSWORD, freshPicture } from './client.js';

const SIGNED_IN = (status) => [401, status, status, status];
const ANYONE = (status) => [status, status, status, status];
const CURATOR = [401, 403, 403, 200];
const reason = 'A reason.';

export const ROLES = ['stranger', 'other', 'owner', 'curator'];

/**
 * Every route, with the status that each of `ROLES` gets. `id` makes what the address refers to, which is the owner's.
 * `body` makes a valid body for the caller. A route that `endsSession` is called in a session made for it.
 */
export function routeTable({ stranger, owner, curator }) {
  const pending = () => owner.submit();
  const verified = async () => curator.ok(`POST /curator/${(await pending()).id}/approve`);
  const idOf = (make) => async () => (await make()).id;
  const photoOf = (make) => async () => (await make()).photos[0].url.split('/')[2];
  const upload = async () => (await owner.upload()).url.split('/')[2];
  const signedIn = (caller) => (caller === stranger ? owner : caller);
  const change = () => ({ kind: 'plan', id: randomUUID(), baseRevision: 0, data: { title: 'Dunes' } });

  const photoRows = (route) => [
    { route, of: 'an upload', id: upload, statuses: [404, 404, 200, 404] },
    { route, of: 'a pending entry', id: photoOf(pending), statuses: [404, 404, 200, 200] },
    { route, of: 'a verified entry', id: photoOf(verified), statuses: ANYONE(200) },
  ];

  return [
    { route: 'GET /openapi.json', statuses: ANYONE(200) },
    { route: 'GET /recipes', statuses: ANYONE(200) },
    { route: 'GET /tags', statuses: ANYONE(200) },
    { route: 'GET /starter-palettes', statuses: ANYONE(200) },
    { route: 'GET /places', query: '?query=oslo', statuses: ANYONE(200) },
    { route: 'GET /recipes/{id}', of: 'a pending entry', id: idOf(pending), statuses: [404, 404, 200, 200] },
    { route: 'GET /recipes/{id}', of: 'a verified entry', id: idOf(verified), statuses: ANYONE(200) },
    {
      route: 'POST /recipes',
      body: async (caller) => {
        const body = await signedIn(caller).submission({ requestId: randomUUID(), anonymous: false });
        return { ...body, recipe: { ...body.recipe, libraryId: null, tags: ['tag'] } };
      },
      statuses: SIGNED_IN(201),
    },
    { route: 'DELETE /recipes/{id}', id: idOf(verified), statuses: [401, 404, 204, 404] },
    {
      route: 'POST /recipes/{id}/removal-requests',
      of: 'a verified entry',
      id: idOf(verified),
      body: () => ({ reason, contact: '' }),
      statuses: ANYONE(204),
    },
    {
      route: 'POST /recipes/{id}/removal-requests',
      of: 'a pending entry',
      id: idOf(pending),
      body: () => ({ reason }),
      statuses: ANYONE(404),
    },
    { route: 'POST /media', body: () => freshPicture().jpeg().toBuffer(), statuses: SIGNED_IN(201) },
    ...photoRows('GET /media/{id}'),
    ...photoRows('GET /media/{id}/thumb'),
    { route: 'GET /creators/{id}', id: () => owner.account.id, statuses: ANYONE(200) },
    { route: 'GET /creators/me', statuses: SIGNED_IN(200) },
    {
      route: 'PUT /creators/me',
      body: () => ({ displayName: 'Name', bio: '', anonymousDefault: false, avatarUrl: null }),
      statuses: SIGNED_IN(200),
    },
    { route: 'GET /creators/me/recipes', statuses: SIGNED_IN(200) },
    { route: 'GET /creators/me/export', statuses: SIGNED_IN(200) },
    { route: 'POST /sync', body: () => ({ since: 0, changes: [change()] }), statuses: SIGNED_IN(200) },
    { route: 'POST /sync/photos', body: () => ({ urls: ['/media/none'] }), statuses: SIGNED_IN(200) },
    { route: 'GET /curator/queue', statuses: CURATOR },
    { route: 'POST /curator/{id}/approve', id: idOf(pending), statuses: CURATOR },
    { route: 'POST /curator/{id}/reject', id: idOf(pending), body: () => ({ reason }), statuses: CURATOR },
    { route: 'POST /curator/{id}/takedown', id: idOf(verified), body: () => ({ reason }), statuses: CURATOR },
    { route: 'POST /curator/{id}/dismiss', id: idOf(verified), statuses: CURATOR },
    {
      route: 'POST /auth/register',
      body: () => ({ email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Name' }),
      statuses: ANYONE(201),
    },
    {
      route: 'POST /auth/sign-in',
      body: () => ({ email: owner.account.email, password: PASSWORD }),
      statuses: ANYONE(200),
    },
    { route: 'POST /auth/refresh', statuses: SIGNED_IN(200) },
    {
      route: 'POST /auth/change-password',
      body: () => ({ password: PASSWORD, newPassword: PASSWORD }),
      statuses: SIGNED_IN(204),
    },
    { route: 'POST /auth/sign-out', endsSession: true, statuses: SIGNED_IN(204) },
    {
      route: 'POST /auth/delete-account',
      endsSession: true,
      body: () => ({ password: PASSWORD }),
      statuses: SIGNED_IN(204),
    },
  ];
}

/** A row's address, with `id` or else a new one of the row's own making. */
export const addressOf = async (row, id) => row.route.replace('{id}', id ?? (await row.id?.())) + (row.query ?? '');

export async function registerRoles(server) {
  const { stranger } = server;
  const [other, owner, curator] = await Promise.all([
    stranger.register(),
    stranger.register(),
    server.registerCurator(),
  ]);
  return { stranger, other, owner, curator };
}
