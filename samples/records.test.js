import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createLibrary } from '../core/archive/testing/library.js';
import { KINDS, restoreRecipes, splitKey } from '../core/records/index.js';
import { createDevice } from '../core/records/testing/device.js';
import { openLibrary } from '../core/sync/index.js';

const read = (name) => readFileSync(new URL(name, import.meta.url));
const names = ({ collections }) => collections.recipe.all().map(({ name }) => name);

/** A device that holds a sample, with every kind read. Each record of a kind that is still kept must open. */
async function openSample(name) {
  const stored = Object.entries(JSON.parse(read(name)));
  const device = createDevice();
  for (const [key, value] of stored) device.texts.set(key, JSON.stringify(value));
  const database = await device.open();
  await database.requireLoaded(Object.keys(KINDS));
  for (const [key, { format, data }] of stored.filter(([storedKey]) => storedKey.startsWith('record:'))) {
    const { kind, id } = splitKey(key);
    const record = database.collections[kind].get(id);
    assert.ok(record, key);
    if (format > KINDS[kind].migrations.length) assert.deepEqual(record, data);
  }
  return { database, keys: stored.map(([key]) => key) };
}

test('a signed-in browser of release 0.1.0 opens whole, with its unsent deletion', async () => {
  const { database } = await openSample('browser-v1.json');
  const marks = database.collections.mark.all().filter(({ id }) => id.startsWith('recipe/'));
  assert.deepEqual(marks.map(({ deleted }) => deleted).sort(), [false, false, true]);
  assert.ok(marks.every(({ hash, clock, revision }) => hash && clock.server === revision));
});

test('a device with versions, a deleted recipe, format 2 marks and another account’s records opens whole', async () => {
  const { database, keys } = await openSample('device-v2.json');
  await restoreRecipes(database, [database.collections.deletedRecipe.all()[0].id]);
  assert.deepEqual(names(database), ['Quay Light', 'Deleted']);
  const [, parkedAccountId] = keys.find((key) => key.startsWith('parked:')).split(':');
  await openLibrary(database, parkedAccountId, async () => {});
  assert.deepEqual(names(database), ['Parked']);
});

test('the archive with versions, notes and a source link imports whole', async () => {
  const library = await createLibrary();
  const { counts, leftOut } = await library.import(read('archive-v1-versions.zip'));
  const { recipe, history } = library.records();
  assert.deepEqual([counts, leftOut], [{ recipe: 1, photo: 1, version: 1 }, []]);
  assert.deepEqual(
    [recipe[0].notes, recipe[0].sourceUrl, recipe[0].favourite, history[0].versions[0].settings.shadow],
    ['After rain.\n夜もよい。', 'https://example.com/quay', true, 0],
  );
});

test('the shared recipe imports with its photo', async () => {
  const library = await createLibrary();
  const { counts } = await library.import(read('archive-v1-shared.zip'));
  const [{ tags, source }] = library.records().recipe;
  assert.deepEqual([counts, tags, source], [{ recipe: 1, photo: 1 }, ['street'], 'code']);
});
