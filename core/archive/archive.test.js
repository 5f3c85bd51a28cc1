import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { storedPlan } from '../light/testing/plans.js';
import { completeRecipe } from '../recipe/index.js';
import {
  CLASSIC_NEG_TAGS,
  SERIAL_NUMBER,
  exifSegment,
  plainJpeg,
  withSegments,
} from '../recipe/photo/testing/camera-jpeg.js';
import { SEEDED, anyRecipe } from '../testing/arbitraries.js';
import { anyDamage } from '../testing/damage.js';
import { ArchiveError } from './errors.js';
import { countRecords, openArchive } from './index.js';
import { createLibrary, fileOf } from './testing/library.js';

const picture = await plainJpeg();
const recipe = (id, values) => ({ ...completeRecipe({ name: id, ...values }), id, tags: [], photoIds: [], ...values });
const RECORDS = {
  recipe: [recipe('a', { photoIds: ['p'], name: '夜 Café' }), recipe('b', { baseSim: 'velvia' })],
  photo: [{ id: 'p', recipeId: 'a', localUri: 'photos/p.jpg', remoteUrl: null, width: 96, height: 64 }],
  palette: [{ id: 'w', name: 'Weekend', slots: ['a', null, 'b', null, null, null, 'a'] }],
  plan: [storedPlan({ paletteId: 'w', recipeIds: ['b'] })],
  backup: [{ id: 'k', demo: true, purpose: 'manual', path: 'backups/k.zlib' }],
};
const FILES = { 'photos/p.jpg': picture, 'backups/k.zlib': Buffer.of(1, 2, 3) };
const { bytes: exported } = await createLibrary(RECORDS, FILES).export();

const manifest = (changes) =>
  strToU8(JSON.stringify({ format: 'camera-film-recipe', version: 1, records: RECORDS, ...changes }));
const archiveWith = (changes, files = FILES) => zipSync({ 'library.json': manifest(changes), ...files });

async function assertRefused(bytes, kind) {
  const library = createLibrary();
  await assert.rejects(
    library.import(bytes),
    (error) => error instanceof ArchiveError && (!kind || error.kind === kind),
  );
  assert.deepEqual([countRecords(library.records()), library.files.size], [0, 0]);
}

test('export, wipe and import gives an equal library of 2,000 recipes', async () => {
  const many = fc.sample(anyRecipe, { ...SEEDED, numRuns: 1997 }).map((values, index) => recipe(`r${index}`, values));
  const before = createLibrary({ ...RECORDS, recipe: [...RECORDS.recipe, ...many, { ...many[0], id: 'twin' }] }, FILES);
  const after = createLibrary();
  await after.import((await before.export()).bytes);
  assert.deepEqual([after.records(), after.files], [before.records(), before.files]);
});

test('another ZIP reader opens the export, and it may be zipped again inside a folder', async () => {
  const library = createLibrary();
  await library.import(zipSync({ 'My export': unzipSync(exported), '__MACOSX/._library.json': Uint8Array.of(0) }));
  assert.deepEqual([library.records(), Object.fromEntries(library.files)], [RECORDS, FILES]);
});

test('importing twice adds nothing', async () => {
  const library = createLibrary(RECORDS, FILES);
  const { additions, duplicates } = await library.import(exported);
  assert.deepEqual([countRecords(additions), duplicates, library.records()], [0, 6, RECORDS]);
});

test('a changed record stays, its old version is added beside it, and links follow', async () => {
  const edited = { ...RECORDS.recipe[0], clarity: 3, photoIds: [] };
  const library = createLibrary({
    recipe: [edited, { ...RECORDS.recipe[1], id: 'same-as-b' }],
    palette: RECORDS.palette,
  });
  await library.import(exported);
  const { recipe: recipes, photo, palette, plan } = library.records();
  const added = recipes[2].id;
  assert.deepEqual([recipes.length, recipes[0], recipes[2]], [3, edited, { ...RECORDS.recipe[0], id: added }]);
  assert.deepEqual(
    [palette[0], palette[1].slots],
    [RECORDS.palette[0], [added, null, 'same-as-b', null, null, null, added]],
  );
  assert.deepEqual([photo[0].recipeId, plan[0].paletteId, plan[0].recipeIds], [added, palette[1].id, ['same-as-b']]);
  assert.equal(countRecords((await library.import(exported)).additions), 0);
});

test('a stored record that cannot be read is not replaced', async () => {
  const library = createLibrary();
  library.shelves.recipe.isReadable = (id) => id !== 'b';
  await library.import(exported);
  assert.deepEqual([library.shelves.recipe.get('b'), library.records().recipe.length], [undefined, 2]);
});

test('photos go out and come in without metadata or the address of their upload', async () => {
  const files = { ...FILES, 'photos/p.jpg': withSegments(picture, exifSegment(CLASSIC_NEG_TAGS)) };
  const { bytes } = await createLibrary(
    { ...RECORDS, photo: [{ ...RECORDS.photo[0], remoteUrl: '/media/x' }] },
    files,
  ).export();
  assert.equal(bytes.includes(SERIAL_NUMBER), false);
  assert.deepEqual((await openArchive(fileOf(bytes))).records.photo, RECORDS.photo);
  const library = createLibrary();
  await library.import(archiveWith({}, files));
  assert.deepEqual(library.files.get('photos/p.jpg'), picture);
});

test('a missing or damaged file costs only its own record, and is counted', async () => {
  const { lost, bytes } = await createLibrary(RECORDS, {}).export();
  assert.deepEqual([lost, (await openArchive(fileOf(bytes))).records.recipe[0].photoIds], [2, []]);
  const damaged = Buffer.from(exported);
  damaged[damaged.indexOf(picture) + picture.length - 5] ^= 1;
  const { additions, unreadable } = await createLibrary().import(damaged);
  assert.deepEqual(
    [unreadable, additions.photo, additions.recipe[0].photoIds, additions.backup.length],
    [1, [], [], 1],
  );
});

test('records that are not whole, or not known, are left out and counted', async () => {
  const recipes = [null, 7, recipe('ok'), recipe('ok'), recipe('bad', { clarity: 6 }), recipe('../up')];
  const { additions, unreadable } = await createLibrary().import(
    archiveWith({ records: { recipe: recipes, lens: [{ id: 'l' }] } }),
  );
  assert.deepEqual([additions.recipe, unreadable], [[recipe('ok')], 6]);
});

test('records that name another host, or that a screen could not show, are left out', async () => {
  const uri = 'https://example.invalid/a.jpg';
  const records = {
    recipe: [RECORDS.recipe[0], recipe('b', { photos: [{ uri }] }), recipe('c', { createdAt: {} })],
    photo: [{ ...RECORDS.photo[0], uri }],
    palette: [{ ...RECORDS.palette[0], name: 'x'.repeat(300) }],
  };
  const { additions, unreadable } = await createLibrary().import(archiveWith({ records }));
  assert.deepEqual([countRecords(additions), unreadable], [1, 4]);
});

test('a full device leaves no copied files behind, and a later import finishes the job', async () => {
  const library = createLibrary();
  const writeFile = async (path, bytes) =>
    library.files.size > 0 ? Promise.reject(new Error('Full')) : library.files.set(path, bytes);
  await assert.rejects(library.import(exported, { writeFile }), /Full/);
  assert.deepEqual([library.files.size, countRecords(library.records())], [0, 0]);

  const recipes = { ...library.shelves.recipe, swap: () => Promise.reject(new Error('Full')) };
  await assert.rejects(library.import(exported, { shelves: { ...library.shelves, recipe: recipes } }), /Full/);
  await library.import(exported);
  assert.deepEqual(library.records(), RECORDS);
});

test('other files, later versions and broken manifests are refused by name', async () => {
  for (const bytes of [
    picture,
    new Uint8Array(),
    zipSync({ 'a.txt': strToU8('a') }),
    archiveWith({ format: 'other' }),
  ]) {
    await assertRefused(bytes, 'notArchive');
  }
  await assertRefused(archiveWith({ version: 2 }), 'newer');
  await assertRefused(archiveWith({ records: { recipe: {} } }), 'damaged');
  await assertRefused(zipSync({ 'library.json': strToU8('['.repeat(100_000)) }), 'damaged');
});

test('every truncation is refused', async () => {
  for (let length = 0; length < exported.length; length++) await assertRefused(exported.subarray(0, length));
});

test('oversized, swelling and self-pointing archives are refused', async () => {
  await assert.rejects(openArchive({ ...fileOf(exported), size: 2 ** 31 }), { kind: 'tooLarge' });
  await assertRefused(archiveWith({ records: { recipe: Array(60_001).fill(0) } }), 'tooLarge');
  const swelling = Buffer.from(zipSync({ 'library.json': new Uint8Array(33 * 2 ** 20) }, { level: 1 }));
  await assertRefused(swelling, 'tooLarge');
  const directoryAt = swelling.lastIndexOf('PK\x01\x02');
  swelling.writeUInt32LE(1000, directoryAt + 24);
  await assertRefused(swelling, 'damaged');
  swelling.writeUInt32LE(directoryAt, directoryAt + 42);
  await assertRefused(swelling, 'damaged');
});

test('a damaged archive is refused with the library unchanged, or gives only intact data', async () => {
  const property = fc.asyncProperty(anyDamage(exported), async (bytes) => {
    const library = createLibrary();
    const outcome = await library.import(bytes).catch(() => null);
    if (!outcome) return assertRefused(bytes);
    for (const [path, file] of library.files) assert.deepEqual(file, FILES[path]);
    assert.equal(library.files.size + outcome.unreadable, 2);
    assert.deepEqual(library.records().palette, RECORDS.palette);
  });
  await fc.assert(property, { ...SEEDED, numRuns: 1500 });
});

test('no value in place of a record makes the import throw', async () => {
  const anyRecords = fc.dictionary(fc.constantFrom(...Object.keys(RECORDS), '__proto__'), fc.array(fc.jsonValue()));
  const property = fc.asyncProperty(anyRecords, async (records) => {
    assert.equal(countRecords((await createLibrary().import(archiveWith({ records }, {}))).additions), 0);
  });
  await fc.assert(property, SEEDED);
});
