import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, test } from 'node:test';
import { sortRecipes } from '../recipe/filter.js';
import {
  KINDS,
  deleteRecipes,
  eraseRecipes,
  holdFiles,
  openWithFormat,
  restoreRecipes,
  saveRecipes,
  sweep,
  sweepFile,
  withFormat,
} from './index.js';
import { createDevice } from './testing/device.js';

const picture = (uri) => ({ uri, width: 3, height: 2 });
const save = async (database, values, options) => (await saveRecipes(database, [{ values, ...options }]))[0];
const names = (database) => database.collections.recipe.all().map(({ name }) => name);
const photosOf = (database, recipe) => recipe.photoIds.map(database.collections.photo.get);

let device;
let tab;
let quay;
const picturesOf = (recipe) => recipe.photoIds.map((id) => String(device.files.get(`photos/${id}.jpg`)));

beforeEach(async () => {
  device = createDevice();
  tab = await device.open();
  quay = await save(tab, { name: 'Quay' }, { photos: [picture('boat')] });
});

describe('formats', () => {
  test('every record that release 0.1.0 stored opens as it was', async () => {
    const sample = JSON.parse(readFileSync(new URL('../../samples/device-v1/records.json', import.meta.url)));
    for (const [key, value] of Object.entries(sample)) device.texts.set(key, JSON.stringify(value));
    const { collections } = await device.open();
    for (const [key, { data }] of Object.entries(sample)) {
      const opened = collections[key.split(':')[1]].get(data.id);
      assert.deepEqual(opened, {
        ...opened,
        ...(KINDS[key.split(':')[1]].migrations.length === 0 && data),
        id: data.id,
      });
    }
    assert.deepEqual(
      Object.values(collections).flatMap((collection) => collection.getState().problems),
      [],
    );
  });

  test('a recipe that today’s form would refuse still opens, and so does its version', async () => {
    await tab.collections.recipe.save({ ...quay, name: 'N'.repeat(90), clarity: 9 });
    assert.equal((await device.open()).collections.recipe.get(quay.id).clarity, 9);
    await tab.collections.recipe.save(quay);
    const { versions } = await (await device.open()).collections.history.loadOne(quay.id);
    assert.ok(versions.some(({ settings }) => settings.clarity === 9));
  });

  test('migrations run in order from the stored format, also on a record that travelled', async (t) => {
    const travelled = withFormat('recipe', quay);
    KINDS.recipe.migrations = [(old) => ({ ...old, stars: 1 }), (old) => ({ ...old, stars: old.stars * 5 })];
    t.after(() => (KINDS.recipe.migrations = []));
    const updated = await device.open();
    assert.equal(updated.collections.recipe.get(quay.id).stars, 5);
    assert.equal(openWithFormat('recipe', travelled).record.stars, 5);

    const later = await updated.collections.recipe.save({ ...quay, stars: 2 });
    assert.equal((await device.open()).collections.recipe.get(quay.id).stars, 2);
    const fromLater = withFormat('recipe', later);
    KINDS.recipe.migrations = [];
    assert.deepEqual(openWithFormat('recipe', fromLater), { fault: 'newer' });
  });

  test('a record that could not be opened again is not stored', async () => {
    await assert.rejects(tab.collections.recipe.save({ id: 'x', name: 'Bare' }), /this recipe is incomplete/);
  });
});

describe('saving', () => {
  test('a batch is stored whole or not at all', async () => {
    await assert.rejects(
      saveRecipes(tab, [{ values: { name: 'Fine' } }, { values: { name: '' } }]),
      /Name is required/,
    );
    assert.deepEqual(names(await device.open()), ['Quay']);
  });

  test('a save writes as much in a large library as in a small one', async (t) => {
    await saveRecipes(
      tab,
      Array.from({ length: 300 }, (_, index) => ({ values: { name: `No. ${index}` } })),
    );
    const [write, readPrefix] = ['write', 'readPrefix'].map((name) => t.mock.method(device.storage, name));
    await save(tab, { ...quay, clarity: 1 }, { opened: quay });
    assert.deepEqual([write.mock.callCount(), readPrefix.mock.callCount()], [1, 0]);
    const keys = write.mock.calls[0].arguments[0].map(([key]) => key).filter((key) => key.startsWith('record:'));
    assert.deepEqual(keys, [`record:recipe:${quay.id}`, `record:history:${quay.id}`]);
  });

  test('earlier settings are kept, and are read neither at start-up nor by the sweep', async () => {
    const tuned = await save(tab, { ...quay, shadow: 2 }, { opened: quay });
    await save(tab, { ...tuned, name: 'Renamed' }, { opened: tuned });
    const restarted = await device.open();
    await sweep(restarted);
    const { history } = restarted.collections;
    assert.deepEqual(history.all(), []);
    assert.deepEqual(
      (await history.loadOne(quay.id)).versions.map(({ settings }) => settings.shadow),
      [0],
    );
  });

  test('a batch is newest first in its own order', async () => {
    const names = ['One', 'Two', 'Three'];
    const saved = await saveRecipes(
      tab,
      names.map((name) => ({ values: { name } })),
    );
    assert.deepEqual(
      sortRecipes(saved.toReversed(), 'newest').map(({ name }) => name),
      names,
    );
  });

  test('a heart in one tab keeps what another tab has just saved', async () => {
    const other = await device.open();
    await save(tab, { ...quay, name: 'Dock', clarity: 3 }, { opened: quay, photos: [picture('crane')] });
    const { name, clarity, favourite, photoIds } = await other.collections.recipe.update(quay.id, (recipe) => ({
      ...recipe,
      favourite: true,
    }));
    assert.deepEqual([name, clarity, favourite, picturesOf({ photoIds })], ['Dock', 3, true, ['crane']]);
  });

  test('a tab that slept through more changes than the log holds reads everything again', async () => {
    const sleeper = await device.open();
    for (let count = 0; count < 70; count++) await save(tab, { name: `No. ${count}` });
    await save(sleeper, { name: 'Awake' });
    assert.equal(names(sleeper).length, 72);
  });

  test('a stale form changes only what was edited in it, and keeps fields that it does not know', async () => {
    await tab.collections.recipe.save({ ...quay, shadow: 2, notes: 'Mornings', stars: 4 });
    const saved = await save(tab, { ...quay, notes: '', clarity: 1 }, { opened: quay });
    assert.deepEqual(
      [saved.shadow, saved.clarity, saved.notes, saved.stars, names(tab)],
      [2, 1, 'Mornings', 4, ['Quay']],
    );
  });

  test('a stale form that changed the same field keeps both recipes', async () => {
    await save(tab, { ...quay, clarity: 3 }, { opened: quay });
    await save(tab, { ...quay, clarity: -1 }, { opened: quay });
    assert.deepEqual(
      tab.collections.recipe.all().map(({ name, clarity }) => [name, clarity]),
      [
        ['Quay', -1],
        ['Quay (conflict)', 3],
      ],
    );
  });

  for (const [what, remove] of Object.entries({
    recipe: () => deleteRecipes(tab, [quay.id]).then(() => eraseRecipes(tab, [quay.id])),
    photo: () => save(tab, quay, { opened: quay, photos: [] }),
  })) {
    test(`an open editor wins, with its photos, over the deletion of its ${what}`, async () => {
      const editor = await device.open();
      const photos = photosOf(editor, quay);
      const release = await holdFiles(editor);
      await remove();
      await sweep(tab);
      const saved = await save(editor, { ...quay, clarity: 2 }, { opened: quay, photos });
      release();
      await sweep(tab);
      assert.deepEqual(
        [saved.clarity, picturesOf(saved), photosOf(tab, saved), names(tab)],
        [2, ['boat'], photos, ['Quay']],
      );
    });
  }
});

describe('deleting', () => {
  test('delete, undo, delete and undo again brings everything back', async () => {
    for (const days of [0, 29]) {
      await deleteRecipes(tab, [quay.id]);
      device.passDays(days);
      await sweep(tab);
      await restoreRecipes(tab, [quay.id]);
    }
    assert.deepEqual(
      [tab.collections.recipe.all(), picturesOf(quay), tab.collections.deletedRecipe.all()],
      [[quay], ['boat'], []],
    );
  });

  test('after 30 days a recipe goes with its photos and versions', async () => {
    await save(tab, { ...quay, shadow: 1 }, { opened: quay });
    await deleteRecipes(tab, [quay.id]);
    device.passDays(30);
    await sweep(await device.open());
    assert.deepEqual([await device.storage.keys('record:'), device.files.size], [[], 0]);
    await assert.rejects(restoreRecipes(tab, [quay.id]), /deleted for good/);
  });

  test('a photo stays while a copy or a queued submission lists it', async () => {
    const copy = await save(tab, quay, { photos: photosOf(tab, quay) });
    await tab.collections.submission.save({ id: 'queued', photoIds: quay.photoIds });
    for (const recipe of [quay, copy]) {
      await save(tab, recipe, { opened: recipe, photos: [] });
      await sweep(tab);
      assert.deepEqual(picturesOf(quay), ['boat']);
    }
    await tab.collections.submission.remove('queued');
    await sweep(tab);
    assert.equal(device.files.size, 0);
  });

  for (const [what, text] of Object.entries({ damaged: '{"format":1,"da', newer: '{"format":99}' })) {
    test(`the photos of a ${what} recipe stay`, async () => {
      device.texts.set(`record:recipe:${quay.id}`, text);
      for (const days of [0, 40]) {
        device.passDays(days);
        await sweep(await device.open());
      }
      assert.deepEqual(picturesOf(quay), ['boat']);
    });
  }

  test('a file with no record has a day to get one', async () => {
    device.files.set('backups/new.zlib', 'bytes');
    await sweep(tab);
    await sweep(tab);
    assert.equal(device.files.size, 2);
    device.passDays(1);
    await sweep(tab);
    await sweepFile(tab, `photos/${quay.photoIds[0]}.jpg`);
    assert.deepEqual([device.files.size, picturesOf(quay)], [1, ['boat']]);
  });
});
