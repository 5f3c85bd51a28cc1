// Holds the stand-in that the screen tests use to the real server's statuses and shapes.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createStandInServer } from '../core/testing/stand-in-server.js';
import { PASSWORD, freshPicture } from './testing/client.js';
import { startTestServer } from './testing/servers.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

// A recipe's own fields are null or not by its settings, so only their names are compared.
function shapeOf(value, key) {
  if (key === 'recipe') return Object.keys(value).sort();
  if (Array.isArray(value)) return value.slice(0, 1).map(shapeOf);
  if (value === null || typeof value !== 'object') return value === null ? null : typeof value;
  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [name, shapeOf(inner, name)]));
}

test('the stand-in and the server answer each route alike', async () => {
  const standIn = createStandInServer();
  const curator = await server.registerCurator();

  async function both(address, content, client = curator) {
    const [method, path] = address.split(' ');
    const real = await client.call(address, content);
    const fixed = await standIn.fetch(`https://stand-in.test${path}`, {
      method,
      headers: { authorization: client.token },
    });
    assert.deepEqual([fixed.status, shapeOf(await fixed.json())], [real.status, shapeOf(real.body)], address);
    return real.body;
  }

  await both('POST /auth/sign-in', { email: curator.account.email, password: PASSWORD });
  await both('POST /auth/refresh');
  await both('PUT /creators/me', { bio: 'Short' });
  await both('POST /media', await freshPicture().jpeg().toBuffer());
  const { id } = await both('POST /recipes', await curator.submission());
  await both('GET /creators/me/recipes');
  await both('GET /curator/queue');
  await both(`POST /curator/${id}/approve`);
  await both(`GET /recipes?creator=${curator.account.id}`);
  await both(`GET /recipes/${id}`);
  await both('GET /tags');
  await both(`POST /curator/${id}/takedown`, { reason: 'Asked for' });
  await both(`POST /curator/${(await curator.submit()).id}/reject`, { reason: 'Too dark' });
  await both('POST /sync', {});
  await both('POST /sync', {}, server.stranger);
});
