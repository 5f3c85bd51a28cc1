import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { SEEDED } from '../testing/arbitraries.js';
import { anyDamage } from '../testing/damage.js';
import { openArchive } from './container.js';
import { ArchiveError } from './errors.js';
import { FILES, RECORDS, archiveWith, exported, picture } from './testing/fixtures.js';
import { createLibrary, fileOf } from './testing/library.js';

const sample = (name) => readFileSync(new URL(`../../samples/${name}`, import.meta.url));

const assertRefused = (bytes, kind) =>
  assert.rejects(
    openArchive(fileOf(bytes)),
    (error) => error instanceof ArchiveError && (!kind || error.kind === kind),
  );

async function imported(bytes) {
  const library = await createLibrary();
  const { leftOut } = await library.import(bytes);
  return { leftOut, records: library.records(), files: Object.fromEntries(library.files) };
}

const renamed = (rename) =>
  zipSync(Object.fromEntries(Object.entries(unzipSync(exported)).map(([path, bytes]) => [rename(path), bytes])));

for (const [how, bytes] of Object.entries({
  'inside a folder': zipSync({ 'My export': unzipSync(exported), '__MACOSX/._library.json': Uint8Array.of(0) }),
  'with backslash paths': renamed((path) => path.replace('/', '\\')),
  'inside a folder, with backslash paths': renamed((path) => `Émile\\${path.replace('/', '\\')}`),
})) {
  test(`an export that was zipped again ${how} imports whole`, async () => {
    assert.deepEqual(await imported(bytes), { leftOut: [], records: RECORDS, files: FILES });
  });
}

test('an export that was zipped again as ZIP64 imports whole', async () => {
  const zip64 = sample('archive-v1-zip64.zip');
  assert.ok(zip64.includes('PK\x06\x06'));
  assert.deepEqual(await imported(zip64), await imported(sample('archive-v1.zip')));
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
  for (const bytes of [exported, sample('archive-v1-zip64.zip')])
    for (let length = 0; length < bytes.length; length++) await assertRefused(bytes.subarray(0, length));
});

test('oversized, swelling and self-pointing archives are refused', async () => {
  await assert.rejects(openArchive({ ...fileOf(exported), size: 2 ** 31 }), { kind: 'tooLarge' });
  await assertRefused(archiveWith({ records: { recipe: Array(200_001).fill(0) } }), 'tooLarge');
  const swelling = Buffer.from(zipSync({ 'library.json': new Uint8Array(2 ** 20) }, { level: 1 }));
  const directoryAt = swelling.lastIndexOf('PK\x01\x02');
  swelling.writeUInt32LE(129 * 2 ** 20, directoryAt + 24);
  await assertRefused(swelling, 'tooLarge');
  swelling.writeUInt32LE(1000, directoryAt + 24);
  await assertRefused(swelling, 'damaged');
  swelling.writeUInt32LE(directoryAt, directoryAt + 42);
  await assertRefused(swelling, 'damaged');
});

for (const [name, intact] of Object.entries({ export: exported, 'ZIP64 file': sample('archive-v1-zip64.zip') })) {
  test(`a damaged ${name} is refused, or gives only intact data and names the rest`, async () => {
    const whole = await imported(intact);
    const property = fc.asyncProperty(anyDamage(intact), async (bytes) => {
      const outcome = await imported(bytes).catch(() => null);
      if (!outcome) return assertRefused(bytes);
      for (const [path, file] of Object.entries(outcome.files)) assert.deepEqual(file, whole.files[path]);
      assert.equal(Object.keys(outcome.files).length + outcome.leftOut.length, Object.keys(whole.files).length);
      assert.deepEqual(outcome.records.palette, whole.records.palette);
    });
    await fc.assert(property, { ...SEEDED, numRuns: 750 });
  });
}
