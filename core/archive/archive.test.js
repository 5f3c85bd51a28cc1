import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { CLASSIC_NEG_TAGS, SERIAL_NUMBER, exifSegment, withSegments } from '../recipe/photo/testing/camera-jpeg.js';
import { deleteRecipes, sweep } from '../records/index.js';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { openArchive } from './container.js';
import { FILES, RECORDS, archiveWith, exported, photo, picture, recipe } from './testing/fixtures.js';
import { createLibrary, fileOf } from './testing/library.js';

const [CAFE, VELVIA] = RECORDS.recipe;
const recordsIn = async (bytes) => (await openArchive(fileOf(bytes))).records;
const otherPicture = Buffer.concat([picture, Buffer.of(0)]);

describe('export', () => {
  test('export, wipe and import gives an equal library of 2,000 recipes, with versions, notes and links', async () => {
    const many = fc.sample(anyRecipe, { ...SEEDED, numRuns: 1997 }).map((values, index) => recipe(`r${index}`, values));
    const recipes = [...RECORDS.recipe, ...many, { ...many[0], id: 'twin' }];
    const before = await createLibrary({ ...RECORDS, recipe: recipes }, FILES);
    const after = await createLibrary();
    const { counts } = await after.import((await before.export()).bytes);
    assert.deepEqual([after.records(), after.files], [before.records(), before.files]);
    assert.deepEqual(counts, { recipe: 2000, photo: 1, version: 1, palette: 1, plan: 1, backup: 1 });
  });

  test('photos go out and come in without metadata, and nothing names the account', async () => {
    const files = { ...FILES, 'photos/p.jpg': withSegments(picture, exifSegment(CLASSIC_NEG_TAGS)) };
    const synced = { recipe: [{ ...CAFE, ownerId: 'me' }], photo: [{ ...photo('p', 'a'), remoteUrl: '/media/x' }] };
    const { bytes } = await (await createLibrary(synced, files)).export();
    assert.equal(bytes.includes(SERIAL_NUMBER), false);
    const records = await recordsIn(bytes);
    assert.deepEqual([records.photo, records.recipe[0].ownerId], [RECORDS.photo, null]);
    const library = await createLibrary();
    await library.import(archiveWith({}, files));
    assert.deepEqual(library.files.get('photos/p.jpg'), picture);
  });

  test('every photo is in the ZIP or is named, whether it is lost, not downloaded or not synced yet', async () => {
    const photos = [photo('p', 'a'), { ...photo('far', 'b'), localUri: null, remoteUrl: '/media/far' }];
    const recipes = [CAFE, { ...VELVIA, photoIds: ['far', 'unsynced'] }];
    const { leftOut, bytes } = await (await createLibrary({ ...RECORDS, recipe: recipes, photo: photos })).export();
    assert.deepEqual(leftOut, [
      { kind: 'photo', name: '夜 Café', reason: 'unreadable' },
      { kind: 'photo', name: 'b', reason: 'notDownloaded' },
      { kind: 'photo', name: 'b', reason: 'notDownloaded' },
      { kind: 'backup', reason: 'unreadable' },
    ]);
    assert.deepEqual(
      (await recordsIn(bytes)).recipe.flatMap(({ photoIds }) => photoIds),
      [],
    );
  });

  test('a deleted recipe leaves no photo or version in an export', async () => {
    const library = await createLibrary(RECORDS, FILES);
    await deleteRecipes(library.database, ['a']);
    const { recipe: recipes, photo: photos, history } = await recordsIn((await library.export()).bytes);
    assert.deepEqual([recipes, photos, history], [[VELVIA], [], []]);
  });
});

describe('a shared recipe', () => {
  test('goes without its notes, versions and heart', async () => {
    const { notes, ...rest } = CAFE;
    const { bytes } = await (await createLibrary(RECORDS, FILES)).share('a');
    assert.deepEqual(await recordsIn(bytes), {
      recipe: [{ ...rest, favourite: false, source: 'code' }],
      photo: RECORDS.photo,
    });
  });

  test('is neither the receiver’s own work nor a favourite, even when its file says so', async () => {
    const library = await createLibrary();
    const file = archiveWith({ records: { recipe: [{ ...CAFE, ownerId: 'them' }], photo: RECORDS.photo } });
    await library.import(file);
    const [{ id, source, favourite, ownerId, photoIds }] = library.records().recipe;
    assert.deepEqual([source, favourite, ownerId, photoIds], ['code', false, null, ['p']]);
    assert.deepEqual([library.records().photo[0].recipeId, (await library.import(file)).counts], [id, {}]);
  });

  test('an export of a library of one recipe is no shared recipe', async () => {
    const library = await createLibrary();
    await library.import((await (await createLibrary({ recipe: [CAFE], photo: RECORDS.photo }, FILES)).export()).bytes);
    assert.deepEqual(library.records().recipe, [CAFE]);
  });
});

describe('a recipe that Mine has', () => {
  async function importInto(changes, files = {}, photos = []) {
    const library = await createLibrary(
      { ...RECORDS, recipe: [{ ...CAFE, ...changes }, VELVIA], photo: photos },
      files,
    );
    const before = structuredClone(library.records());
    const { summary, run } = await library.preview(exported);
    assert.deepEqual(library.records(), before);
    assert.deepEqual(await run(), summary);
    assert.deepEqual((await library.import(exported)).counts, {});
    const { backup, palette, plan, ...counts } = summary.counts;
    return { ...summary, counts, files: library.files, cafe: library.records().recipe[0] };
  }

  test('is left as it is when it lacks nothing', async () => {
    const { counts, duplicates, cafe } = await importInto({}, FILES, RECORDS.photo);
    assert.deepEqual([counts, duplicates, cafe], [{}, 6, CAFE]);
  });

  for (const [when, photos, files] of [
    ['and swept', [], {}],
    ['a moment ago', RECORDS.photo, FILES],
  ]) {
    test(`gets back a photo that was removed ${when}`, async () => {
      const outcome = await importInto({ photoIds: [] }, files, photos);
      assert.deepEqual(
        [outcome.counts, outcome.completedNames, outcome.cafe.photoIds, outcome.files.get('photos/p.jpg')],
        [{ photo: 1 }, ['夜 Café'], ['p'], picture],
      );
    });
  }

  test('gets back a photo’s file that the device lost', async () => {
    const { counts, files } = await importInto({}, {}, RECORDS.photo);
    assert.deepEqual([counts, files.get('photos/p.jpg')], [{ photo: 1 }, picture]);
  });

  test('gains the photos, tags, notes, link and versions that its code did not carry', async () => {
    const bare = { ...CAFE, id: 'code', photoIds: [], tags: ['mine'], notes: '', sourceUrl: '', favourite: false };
    const { counts, cafe } = await importInto(bare);
    assert.deepEqual(counts, { photo: 1, version: 1, tag: 1, note: 1, link: 1 });
    assert.deepEqual(cafe, {
      ...CAFE,
      id: 'code',
      tags: ['mine', 'night'],
      favourite: false,
      updatedAt: cafe.updatedAt,
    });
  });

  test('keeps its own notes and link, and gains the lines that it lacks', async () => {
    const { cafe } = await importInto({ notes: 'After rain. Or fog.', sourceUrl: 'https://example.com/mine' });
    assert.deepEqual(
      [cafe.notes, cafe.sourceUrl],
      ['After rain. Or fog.\n\nExpose for the signs.\nhttps://example.com/cafe', 'https://example.com/mine'],
    );
  });

  test('does not get a picture twice that it holds under another id', async () => {
    const held = (bytes) => importInto({ photoIds: ['q'] }, { 'photos/q.jpg': bytes }, [photo('q', 'a')]);
    assert.deepEqual((await held(picture)).cafe.photoIds, ['q']);
    assert.deepEqual((await held(otherPicture)).cafe.photoIds, ['q', 'p']);
  });

  test('names what it has no room for', async () => {
    const full = { photoIds: [...'123456'], tags: [...'abcdefghijkl'], notes: 'x'.repeat(20_000) };
    const { leftOut, cafe } = await importInto(full);
    assert.deepEqual(
      leftOut,
      ['photo', 'tag', 'note'].map((kind) => ({ kind, name: '夜 Café', reason: 'noRoom' })),
    );
    assert.deepEqual(cafe, { ...CAFE, ...full });
  });

  test('is completed as it is when the import runs, not as it was at the preview', async () => {
    const library = await createLibrary({ recipe: [{ ...CAFE, photoIds: [] }] });
    const { run } = await library.preview(exported);
    const otherTab = await library.device.open();
    await run(() => otherTab.collections.recipe.update('a', (stored) => ({ ...stored, tags: ['later'] })));
    const { tags, photoIds } = library.records().recipe[0];
    assert.deepEqual([tags, photoIds], [['later', 'night'], ['p']]);
  });
});

describe('import', () => {
  test('a changed record stays, its old version is added beside it, and links follow', async () => {
    const edited = { ...CAFE, clarity: 3, photoIds: [] };
    const library = await createLibrary({ recipe: [edited, { ...VELVIA, id: 'same-as-b' }], palette: RECORDS.palette });
    await library.import(exported);
    const { recipe: recipes, photo: photos, palette, plan, history } = library.records();
    const added = recipes[2].id;
    assert.deepEqual([recipes.length, recipes[0], recipes[2]], [3, edited, { ...CAFE, id: added }]);
    assert.deepEqual(
      [palette[0], palette[1].slots],
      [RECORDS.palette[0], [added, null, 'same-as-b', null, null, null, added]],
    );
    assert.deepEqual(
      [photos[0].recipeId, history[0].id, plan[0].paletteId, plan[0].recipeIds],
      [added, added, palette[1].id, ['same-as-b']],
    );
    assert.deepEqual((await library.import(exported)).counts, {});
  });

  test('a recently deleted recipe returns with its later notes, or stays there when its settings differ', async () => {
    const notes = `${CAFE.notes}\nWritten later.`;
    const library = await createLibrary(
      {
        ...RECORDS,
        recipe: [
          { ...CAFE, notes },
          { ...VELVIA, clarity: 1 },
        ],
      },
      FILES,
    );
    await deleteRecipes(library.database, ['a', 'b']);
    await library.import(exported);
    const deleted = library.database.collections.deletedRecipe.all().map(({ id, clarity }) => [id, clarity]);
    const [cafe, velvia] = library.records().recipe;
    assert.deepEqual([cafe, velvia.clarity, deleted], [{ ...CAFE, notes }, 0, [['b', 1]]]);
  });

  test('a stored record that cannot be read is not replaced', async () => {
    const library = await createLibrary();
    const later = JSON.stringify({ format: 99, data: VELVIA });
    library.device.texts.set('record:recipe:b', later);
    await library.database.load();
    await library.import(exported);
    assert.deepEqual([library.device.texts.get('record:recipe:b'), library.records().recipe.length], [later, 2]);
  });

  test('a photo that 0.1.0 exported as an address is kept, to be downloaded', async () => {
    const far = { ...photo('p', 'a'), localUri: null, remoteUrl: '/media/far' };
    const library = await createLibrary();
    await library.import(archiveWith({ records: { ...RECORDS, photo: [far] } }, {}));
    assert.deepEqual(library.records().photo, [far]);
  });

  test('a damaged file costs only its own record, and is named', async () => {
    const damaged = Buffer.from(exported);
    damaged[damaged.indexOf(picture) + picture.length - 5] ^= 1;
    const library = await createLibrary();
    const { leftOut } = await library.import(damaged);
    const { photo: photos, recipe: recipes, backup } = library.records();
    assert.deepEqual(
      [leftOut, photos, recipes[0].photoIds, backup.length],
      [[{ kind: 'photo', name: '夜 Café', reason: 'unreadable' }], [], [], 1],
    );
  });

  test('records that are invalid, name another host or are of a kind that is not exported are left out', async () => {
    const uri = 'https://example.invalid/a.jpg';
    const faulty = [recipe('high', { clarity: 6 }), recipe('../up'), recipe('far', { photos: [{ uri }] })];
    const records = {
      recipe: [null, CAFE, CAFE, ...faulty, recipe('undated', { createdAt: {} })],
      photo: [{ ...RECORDS.photo[0], uri }],
      palette: [{ ...RECORDS.palette[0], name: 'x'.repeat(300) }],
      receipt: [{ id: 'pro', expiresAt: '2099-01-01', onDevice: true }],
    };
    const { counts, leftOut } = await (await createLibrary()).import(archiveWith({ records }));
    assert.deepEqual(counts, { recipe: 1 });
    assert.deepEqual(
      leftOut.map(({ kind, name }) => name?.slice(0, 7) ?? kind),
      ['recipe', '夜 Café', 'high', '../up', 'far', 'undated', 'xxxxxxx', 'record', '夜 Café'],
    );
  });

  test('a full device adds no record, the sweep frees what was copied, and a later import is whole', async (t) => {
    const library = await createLibrary();
    const write = t.mock.method(library.device.storage, 'write', () => Promise.reject(new Error('disk is full')));
    await assert.rejects(library.import(exported), /storage is full/);
    write.mock.restore();
    for (const days of [0, 2]) {
      library.device.passDays(days);
      await sweep(library.database);
    }
    assert.deepEqual([Object.values(library.records()).flat(), library.files.size], [[], 0]);
    await library.import(exported);
    assert.deepEqual(library.records(), RECORDS);
  });

  test('no value in place of a record, or of one of its fields, makes the import throw', async () => {
    const anyChange = (record) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
        .map(([key, value]) => ({ ...record, [key]: value }));
    const anyList = (list) => fc.array(fc.oneof(fc.jsonValue(), ...list.map(anyChange)), { maxLength: 3 });
    const anyRecords = fc.record(
      Object.fromEntries([...Object.entries(RECORDS), ['__proto__', []]].map(([kind, list]) => [kind, anyList(list)])),
    );
    const property = fc.asyncProperty(anyRecords, fc.boolean(), async (records, isEmpty) => {
      const library = await (isEmpty ? createLibrary() : createLibrary(RECORDS, FILES));
      await library.import(archiveWith({ records }));
      for (const { photoIds } of library.records().recipe)
        for (const id of photoIds) assert.ok(library.files.has(`photos/${id}.jpg`));
    });
    await fc.assert(property, { ...SEEDED, numRuns: 500 });
  });
});
