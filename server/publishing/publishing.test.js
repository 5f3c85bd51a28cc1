import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { diff } from '../../core/recipe/index.js';
import { freshRecipe } from '../testing/client.js';
import { startTestServer } from '../testing/servers.js';

const server = await startTestServer();
after(server.close);
const { stranger } = server;
const creator = await stranger.register('Harbourmaster');
const other = await stranger.register('Someone Else');
const curator = await server.registerCurator();

const decide = (name, { id }, reason) => curator.ok(`POST /curator/${id}/${name}`, reason && { reason });
const among = (entries, { id }) => entries.find((entry) => entry.id === id);
const inDiscover = async (entry) => among(await stranger.readAll('/recipes'), entry);
const inQueue = async (entry) => among(await curator.readAll('/curator/queue'), entry);
const inOwnList = async (entry) => among((await creator.ok('GET /creators/me/recipes')).items, entry);
const refusedCopy = async (client, field, recipe) =>
  client.refused(409, field, 'POST /recipes', await client.submission({ recipe }));

test("a submission waits in the queue, and once approved is in Discover under its creator's name", async () => {
  const recipe = freshRecipe({ baseSim: 'acrosR', monoWC: -3, highlight: 1.5, isoAdvice: 'Up to 6400' });
  const entry = await creator.submit({ recipe: { ...recipe, status: 'verified' }, status: 'verified' });
  assert.deepEqual([entry.status, await inDiscover(entry)], ['pending', undefined]);
  await curator.ok(`GET ${(await inQueue(entry)).photos[0].url}`);

  const approved = await decide('approve', entry);
  assert.deepEqual(approved.recipe, { ...recipe, maker: 'Harbourmaster' });
  assert.deepEqual([approved.status, await inDiscover(entry), await inQueue(entry)], ['verified', approved, undefined]);
  assert.deepEqual(await stranger.readAll(`/recipes?creator=${creator.account.id}`), [approved]);
  assert.deepEqual(await decide('approve', entry), approved);
  await stranger.ok(`GET ${approved.photos[0].thumbUrl}`);
});

test("publishing needs a valid recipe and a photo of one's own", async () => {
  const refused = async (field, rest) => creator.refused(400, field, 'POST /recipes', await creator.submission(rest));
  await refused('recipe.clarity', { recipe: freshRecipe({ clarity: 6 }) });
  await refused('recipe.name', { recipe: freshRecipe({ name: 'Dusk\u202e' }) });
  await refused('recipe.name', { recipe: freshRecipe({ name: '\u200b\u3164' }) });
  await refused('recipe.tags', { recipe: freshRecipe({ tags: ['\u2800'] }) });
  await refused('photoUrls', { photoUrls: [] });
  await refused('photoUrls', { photoUrls: [(await other.upload()).url] });
  await refused('photoUrls', { photoUrls: [(await stranger.ok('GET /recipes')).items[0].photos[0].url] });
  await refused('anonymous', { anonymous: null });
});

test('retries make one entry, also when they overlap, and do not undo a withdrawal', async () => {
  const body = await creator.submission({ requestId: 'retried' });
  const answers = await Promise.all([1, 2, 3].map(() => creator.ok('POST /recipes', body)));
  answers.push(await creator.ok('POST /recipes', body));
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.notEqual((await other.submit({ requestId: 'retried' })).id, answers[0].id);
  await creator.ok(`DELETE /recipes/${answers[0].id}`);
  await creator.refused(409, 'requestId', 'POST /recipes', body);
});

test('an anonymous recipe gives its creator away nowhere', async () => {
  const user = await stranger.register('Secretive');
  const photoUrls = [(await user.upload()).url];
  const credited = await decide('approve', await user.submit({ photoUrls }));
  await user.ok('PUT /creators/me', { anonymousDefault: true });
  const recipe = { ...freshRecipe({ maker: 'Secretive' }), id: 'local-id', ownerId: user.account.id };
  const entry = await user.submit({ recipe, photoUrls, requestId: 'local-request' });

  const seen = [await inQueue(entry), await decide('approve', entry), await inDiscover(entry)];
  seen.push(await stranger.ok(`GET /recipes/${entry.id}`));
  assert.deepEqual(
    seen.map((shown) => shown.recipe.maker),
    Array(4).fill('Anonymous'),
  );
  for (const clue of [
    'Secretive',
    user.account.id,
    user.account.email,
    'local-',
    photoUrls[0],
    credited.photos[0].url,
  ]) {
    assert.ok(!JSON.stringify(seen).includes(clue), clue);
  }
  for (const filter of ['query=secretive', `creator=${user.account.id}`]) {
    assert.deepEqual(await stranger.readAll(`/recipes?${filter}`), [credited]);
  }
});

test("a copy of someone else's recipe is refused, by its origin, its maker or its settings", async () => {
  const { id, recipe } = await decide('approve', await creator.submit({ anonymous: true }));
  await refusedCopy(other, 'recipe.libraryId', { ...freshRecipe(), libraryId: id });
  await refusedCopy(other, 'recipe.maker', freshRecipe({ maker: 'Harbourmaster' }));
  const disguised = { ...recipe, name: 'Mine Now', maker: '', grainSize: 'large' };
  assert.deepEqual(diff(recipe, disguised), []);
  await refusedCopy(other, 'recipe', disguised);
  await decide('takedown', { id }, 'Its maker asked.');
  await refusedCopy(other, 'recipe', disguised);
  await creator.submit({ recipe: { ...recipe, clarity: 1, libraryId: id } });
});

test('of two submissions with the same settings only one can be approved', async () => {
  const recipe = freshRecipe();
  const [first, second] = [await creator.submit({ recipe }), await other.submit({ recipe })];
  await refusedCopy(creator, 'recipe', recipe);
  await decide('approve', first);
  await curator.refused(409, 'recipe', `POST /curator/${second.id}/approve`);
});

test('a rejection needs a reason, which the creator sees before trying again', async () => {
  const entry = await creator.submit();
  await curator.refused(400, 'reason', `POST /curator/${entry.id}/reject`, { reason: ' ' });
  await decide('reject', entry, 'The photo shows another look.');
  const { status, rejectReason } = await inOwnList(entry);
  assert.deepEqual(
    [status, rejectReason, await inQueue(entry)],
    ['rejected', 'The photo shows another look.', undefined],
  );
  await curator.refused(409, 'id', `POST /curator/${entry.id}/approve`);
  await creator.submit({ recipe: entry.recipe });
});

test('a removal request joins the queue once, and is dismissed or ends in a takedown', async () => {
  const entry = await decide('approve', await creator.submit());
  const request = { reason: 'That is my photo.', contact: 'owner@example.com' };
  const ask = () => stranger.ok(`POST /recipes/${entry.id}/removal-requests`, request);
  await ask().then(ask);
  assert.deepEqual((await inQueue(entry)).removalRequests, [request]);
  await decide('dismiss', entry);
  assert.deepEqual([await inQueue(entry), await inDiscover(entry)], [undefined, entry]);

  await ask();
  await decide('takedown', entry, 'The photo is not yours.');
  assert.deepEqual([await inQueue(entry), await inDiscover(entry)], [undefined, undefined]);
  for (const path of [`/recipes/${entry.id}`, entry.photos[0].url, entry.photos[0].thumbUrl]) {
    await stranger.refused(404, 'id', `GET ${path}`);
  }
  assert.equal((await inOwnList(entry)).status, 'takenDown');
});

test('withdrawing removes an entry and its photos, pending or approved', async () => {
  for (const entry of [await creator.submit(), await decide('approve', await creator.submit())]) {
    await creator.ok(`DELETE /recipes/${entry.id}`);
    await creator.ok(`DELETE /recipes/${entry.id}`);
    for (const find of [inDiscover, inQueue, inOwnList]) assert.equal(await find(entry), undefined);
    await creator.refused(404, 'id', `GET ${entry.photos[0].url}`);
    await curator.refused(404, 'id', `POST /curator/${entry.id}/approve`);
  }
});

test('one account can have 20 submissions waiting, and the queue pages through them oldest first', async () => {
  const user = await stranger.register();
  const photoUrls = [(await user.upload()).url];
  const ids = [];
  while (ids.length < 20) ids.push((await user.ok('POST /recipes', { recipe: freshRecipe(), photoUrls })).id);
  await user.refused(409, undefined, 'POST /recipes', await user.submission());
  const queue = await curator.readAll('/curator/queue');
  assert.ok(queue.length > 20);
  assert.deepEqual(
    queue.slice(-20).map(({ id }) => id),
    ids,
  );
});
