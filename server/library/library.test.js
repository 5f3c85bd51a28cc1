import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { foldText, isMono, lookKey, searchTextOf, searchWords, validateRecipe } from '../../core/recipe/index.js';
import { openDatabase } from '../database/index.js';
import { STARTERS } from '../starters/catalogue.js';
import { freshRecipe } from '../testing/client.js';
import { freshStorage, startTestServer } from '../testing/servers.js';
import { listEntries, searchListings } from './listings.js';

const server = await startTestServer();
after(server.close);
const { stranger } = server;
const creator = await stranger.register('Øresund Café');
const curator = await server.registerCurator();

const namesOf = (entries) => entries.map(({ recipe }) => recipe.name);
const search = async (filter) => namesOf(await stranger.readAll(`/recipes?${new URLSearchParams(filter)}`));
const publish = async (values) =>
  curator.ok(`POST /curator/${(await creator.submit({ recipe: freshRecipe(values) })).id}/approve`);

test('a new library holds 21 different, valid starters that do not claim to be verified', async () => {
  const entries = await stranger.readAll('/recipes');
  assert.deepEqual(namesOf(entries), namesOf(STARTERS));
  assert.equal(new Set(entries.map(({ recipe }) => lookKey(recipe))).size, 21);
  for (const { recipe, status } of entries) {
    assert.deepEqual([validateRecipe(recipe), status, recipe.maker], [{}, 'starter', 'Camera Film Recipe']);
  }
});

test('each starter has a credited illustration that covers a card, grey for a mono look', async () => {
  for (const {
    recipe,
    photos: [photo],
  } of await stranger.readAll('/recipes')) {
    assert.ok(photo.illustration && photo.credit.photographer && photo.credit.licence);
    const full = await sharp(await stranger.ok(`GET ${photo.url}`)).metadata();
    assert.deepEqual([full.width, full.height], [photo.width, photo.height]);
    const thumb = sharp(await stranger.ok(`GET ${photo.thumbUrl}`));
    assert.ok((await thumb.metadata()).width >= 720);
    if (!isMono(recipe.baseSim)) continue;
    const means = (await thumb.stats()).channels.map(({ mean }) => mean);
    assert.ok(Math.max(...means) - Math.min(...means) < 3, `${recipe.name} is not grey`);
  }
});

test('the three starter palettes use every starter once', async () => {
  const { items } = await stranger.ok('GET /starter-palettes');
  assert.deepEqual(
    items.map(({ slots }) => slots.length),
    [7, 7, 7],
  );
  assert.deepEqual(namesOf(items.flatMap(({ slots }) => slots)).sort(), namesOf(STARTERS).sort());
});

test('search finds the beginnings of words, whatever their case and accents', async () => {
  await publish({ name: 'Crème Brûlée', tags: ['Dessert'] });
  await publish({ name: '東京 Нощ' });
  for (const query of ['creme', 'BRÛL crè', 'oresund dess'])
    assert.deepEqual(await search({ query }), ['Crème Brûlée']);
  for (const query of ['東', 'нощ']) assert.deepEqual(await search({ query }), ['東京 Нощ']);
  assert.deepEqual(await search({ query: 'reme' }), []);
});

test("search agrees with core's reading of the same words", async () => {
  const entries = await stranger.readAll('/recipes');
  for (const query of ['c', 'classic n', 'acros +r', 'hour', "' & ! | :* \\", 'black wh', '%', 'ﷺ'.repeat(200)]) {
    const matches = ({ recipe }) => searchWords(query).every((word) => ` ${searchTextOf(recipe)}`.includes(` ${word}`));
    assert.deepEqual(await search({ query }), namesOf(entries.filter(matches)), query);
  }
});

test('a search with many matches gives what one with few would', async (t) => {
  const storage = await freshStorage();
  const db = await openDatabase(storage);
  t.after(() => db.destroy().then(storage.remove));
  const entries = Array.from({ length: 1500 }, (_, index) => ({
    id: randomUUID(),
    recipe: {
      name: `${index % 2 ? 'Harbour' : 'Wharf'} ${index}`,
      baseSim: index % 3 ? 'acros' : 'acrosR',
      tags: [index % 5 ? 'wet day' : 'wet days'],
    },
  }));
  const rowOf = ({ id, recipe }) => ({
    id,
    anonymous: true,
    status: 'verified',
    photos: '[]',
    lookKey: id,
    recipe: JSON.stringify(recipe),
  });
  await db.insertInto('entries').values(entries.map(rowOf)).execute();
  await listEntries(db, entries);
  const newestFirst = entries.map(({ recipe }) => recipe).reverse();
  const byName = newestFirst.toSorted((a, b) => (a.name < b.name ? -1 : 1));
  for (const [filter, matches] of [
    [{ query: 'har' }, ({ name }) => name.startsWith('Harbour')],
    [{ baseSims: ['acros'] }, ({ baseSim }) => baseSim === 'acros'],
    [{ tags: ['wet day'] }, ({ tags }) => tags.includes('wet day')],
    [{ query: 'wh 14' }, ({ name }) => name.startsWith('Wharf 14')],
  ]) {
    for (const [sort, ordered] of Object.entries({ newest: newestFirst, name: byName })) {
      const find = (after) => searchListings(db, { query: '', baseSims: [], tags: [], sort, after, ...filter });
      const first = await find();
      const second = await find({ position: first.at(-1).position, name: first.at(-1).sortName });
      assert.deepEqual(
        [...first, ...second].map(({ recipe }) => recipe),
        ordered.filter(matches).slice(0, 42),
      );
    }
  }
});

test('filters take any listed simulation and all listed tags', async () => {
  assert.deepEqual(await search({ baseSim: 'acros,acrosR' }), ['Folded Steel', 'Fog Pier']);
  assert.deepEqual(await search({ tags: 'black and white, Contrast' }), ['Folded Steel', 'Thin Air']);
  assert.deepEqual(await search({ tags: 'black' }), []);
  assert.deepEqual(await search({ tags: 'contrast', baseSim: 'velvia', query: 'wet' }), ['Wet Paint']);
  await stranger.refused(400, 'baseSim', 'GET /recipes?baseSim=acros,nope');
});

test('any tag that can be published can be filtered by', async () => {
  const { recipe } = await publish({ name: 'Odd', tags: ["It's \\ (1)", 'a,b', ' A  B ', '📷', ','] });
  assert.deepEqual(recipe.tags, ["it's \\ (1)", 'a b', '📷']);
  for (const tags of recipe.tags) assert.deepEqual(await search({ tags }), ['Odd']);
});

test('tags come most used first, and leave with their last recipe', async () => {
  const { id } = await publish({ tags: ['fleeting', 'warm'] });
  const { items } = await stranger.ok('GET /tags');
  assert.deepEqual([items[0], items.includes('fleeting')], ['warm', true]);
  await creator.ok(`DELETE /recipes/${id}`);
  const remaining = (await stranger.ok('GET /tags')).items;
  assert.deepEqual(remaining.toSorted(), items.filter((tag) => tag !== 'fleeting').sort());
});

test('paging neither repeats nor skips, with equal names or a recipe added between pages', async () => {
  for (let count = 0; count < 12; count++) await publish({ name: 'Márket Red' });
  const before = await stranger.readAll('/recipes');
  const byName = await stranger.readAll('/recipes?sort=name');
  assert.deepEqual(namesOf(byName).map(foldText), namesOf(before).map(foldText).sort());
  assert.equal(new Set(byName.map(({ id }) => id)).size, before.length);

  const first = await stranger.ok('GET /recipes');
  await publish({ name: 'Latecomer' });
  assert.deepEqual([...first.items, ...(await stranger.readAll('/recipes', first.cursor))], before);
  assert.equal((await search({}))[0], 'Latecomer');
  await stranger.refused(400, 'cursor', 'GET /recipes?cursor=nonsense');
});

test('a starter that is taken down leaves its palette slot empty', async () => {
  const { id, photos } = (await stranger.ok('GET /starter-palettes')).items[0].slots[2];
  await curator.ok(`POST /curator/${id}/takedown`, { reason: 'The photographer asked.' });
  assert.equal((await stranger.ok('GET /starter-palettes')).items[0].slots[2], null);
  await stranger.refused(404, 'id', `GET ${photos[0].url}`);
});
