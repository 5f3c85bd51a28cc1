import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { decodeJwt } from 'jose';
import { PASSWORD, clientOf } from '../testing/client.js';
import { startTestServer } from '../testing/servers.js';

const server = await startTestServer();
after(server.close);
const { stranger } = server;
const curator = await server.registerCurator();

const isSignedOut = (client) => client.refused(401, undefined, 'GET /creators/me');
const publish = async (client, rest) => curator.ok(`POST /curator/${(await client.submit(rest)).id}/approve`);

test('an address has one account, however it is typed', async () => {
  const form = { email: ' First@Example.com', password: 'crème fraîche', displayName: ' First ' };
  const { account } = await stranger.ok('POST /auth/register', { ...form, curator: true });
  assert.deepEqual([account.email, account.displayName, account.curator], ['first@example.com', 'First', false]);
  await stranger.refused(409, 'email', 'POST /auth/register', { ...form, email: 'FIRST@example.com' });
  const again = await stranger.ok('POST /auth/sign-in', {
    email: 'first@EXAMPLE.com ',
    password: form.password.normalize('NFD'),
  });
  assert.deepEqual(again.account, account);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const attempt = (email) =>
    stranger.refused(400, 'password', 'POST /auth/sign-in', { email, password: 'not this one' });
  assert.equal(await attempt(curator.account.email), await attempt('nobody@example.com'));
});

test('signing out ends that session alone', async () => {
  const phone = await stranger.register();
  const tablet = await phone.signIn();
  await phone.ok('POST /auth/sign-out');
  await isSignedOut(phone);
  await tablet.ok('GET /creators/me');
  await phone.ok('GET /recipes');
});

test('a new password needs the old one, and ends the other sessions', async () => {
  const phone = await stranger.register();
  const tablet = await phone.signIn();
  const newPassword = 'a different one';
  await phone.refused(400, 'password', 'POST /auth/change-password', { password: 'not this one', newPassword });
  await phone.refused(400, 'newPassword', 'POST /auth/change-password', { password: PASSWORD, newPassword: 'short' });
  await phone.ok('POST /auth/change-password', { password: PASSWORD, newPassword });
  await phone.ok('GET /creators/me');
  await isSignedOut(tablet);
  await assert.rejects(phone.signIn(), /password is wrong/);
  await phone.signIn(newPassword);
});

test('the curator role is a claim in the token, and a token that was altered is refused', async () => {
  const { token } = await stranger.register();
  assert.deepEqual([decodeJwt(token).curator, decodeJwt(curator.token).curator], [false, true]);
  const [header, , signature] = token.split('.');
  await isSignedOut(clientOf(server.url, { token: [header, curator.token.split('.')[1], signature].join('.') }));
});

test('the creator page shows the profile and nothing private', async () => {
  const user = await stranger.register();
  const upload = await user.upload();
  await user.ok('PUT /creators/me', { bio: 'Coasts.\nFog.', avatarUrl: upload.url, anonymousDefault: true });
  const saved = await user.ok('PUT /creators/me', { displayName: 'Coastal' });
  const { id, avatarUrl } = saved;
  assert.deepEqual(await stranger.ok(`GET /creators/${id}`), {
    id,
    displayName: 'Coastal',
    bio: 'Coasts.\nFog.',
    avatarUrl,
  });
  assert.deepEqual(await user.ok('PUT /creators/me', saved), saved);
  await stranger.ok(`GET ${avatarUrl}`);
  await stranger.refused(404, 'id', `GET ${upload.url}`);

  await user.refused(400, 'bio', 'PUT /creators/me', { bio: 'x'.repeat(281) });
  await user.refused(400, 'avatarUrl', 'PUT /creators/me', { avatarUrl: (await curator.upload()).url });
  assert.equal((await user.ok('PUT /creators/me', { avatarUrl: null })).avatarUrl, null);
  await stranger.refused(404, 'id', `GET ${avatarUrl}`);
});

test('credits follow a change of name, and anonymous recipes stay anonymous', async () => {
  const user = await stranger.register('Before');
  const credited = await publish(user);
  const anonymous = await publish(user, { anonymous: true });
  await user.ok('PUT /creators/me', { displayName: 'Afterwards' });
  const found = await stranger.readAll('/recipes?query=afterwards');
  assert.deepEqual(
    found.map(({ id, recipe }) => [id, recipe.maker]),
    [[credited.id, 'Afterwards']],
  );
  assert.deepEqual(await stranger.readAll('/recipes?query=before'), []);
  assert.deepEqual(await stranger.ok(`GET /recipes/${anonymous.id}`), anonymous);
});

test("the export holds the account's entries, records and photos, and no secret", async () => {
  const user = await stranger.register();
  const entry = await user.submit();
  await user.ok('POST /sync', { changes: [{ kind: 'plan', id: 'p', baseRevision: 0, data: { title: 'Dunes' } }] });
  const exported = await user.ok('GET /creators/me/export');
  assert.deepEqual([exported.account, exported.published], [user.account, [entry]]);
  assert.deepEqual(exported.records, [{ kind: 'plan', id: 'p', revision: 1, data: { title: 'Dunes' } }]);
  assert.equal(exported.photos.length, 2);
  for (const { url } of exported.photos) await user.ok(`GET ${url}`);
  assert.doesNotMatch(JSON.stringify(exported), /scrypt/);
});

test("deleting an account removes all that is its own, and nobody else's", async () => {
  const user = await server.registerCurator();
  const own = await publish(user);
  const reviewed = await user.ok(`POST /curator/${(await curator.submit()).id}/approve`);
  await user.refused(400, 'password', 'POST /auth/delete-account', { password: 'not this one' });
  await user.ok('POST /auth/delete-account', { password: PASSWORD });

  await isSignedOut(user);
  for (const path of [`/recipes/${own.id}`, own.photos[0].url, `/creators/${user.account.id}`]) {
    await curator.refused(404, 'id', `GET ${path}`);
  }
  assert.deepEqual(await stranger.ok(`GET /recipes/${reviewed.id}`), reviewed);
  await stranger.ok('POST /auth/register', { ...user.account, password: PASSWORD });
});
