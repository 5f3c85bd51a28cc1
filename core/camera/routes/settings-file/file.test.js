import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateSync, inflateSync } from 'node:zlib';
import fc from 'fast-check';
import { applies, completeRecipe } from '../../../recipe/index.js';
import { SEEDED, anyRecipe } from '../../../testing/arbitraries.js';
import { paddedText, readText, readU32, sumOf, u32 } from '../../bytes.js';
import { createVirtualBody, findBody, fitRecipe } from '../../index.js';
import { builtInLayout } from '../../profiles/layouts/index.js';
import { LOOK } from '../../testing/rig.js';
import { SHIFT_ENTRY, shapeOf } from '../../virtual/tables.js';
import { compress, expand } from './compression.js';
import { openSettingsFile } from './file.js';

const openAs = (file, model) => openSettingsFile(file, builtInLayout(model));

// From the virtual camera's tables, and so not from the code under test.
function allowedOffsets(shape, recipe) {
  const span = (start, length) => Array.from({ length }, (_, index) => start + index);
  const shift = shape.shifts + 4 * SHIFT_ENTRY[recipe.wbMode];
  return [
    ...shape.fields.filter(({ id }) => applies(id, recipe)).map(({ at }) => at),
    ...(shape.kelvin && recipe.wbMode === 'kelvin' ? span(shape.kelvin, 2) : []),
    ...(shape.shifts ? [shift, shift + 2] : []),
    ...Object.keys(shape.variants)
      .filter((family) => recipe.baseSim.startsWith(family))
      .map((family) => shape.variants[family]),
    ...span(shape.name, shape.nameLength),
  ];
}

const inUse = (slot, recipe) =>
  Object.keys(recipe)
    .filter((id) => applies(id, recipe))
    .map((id) => [id, slot[id]]);

for (const model of ['X-T50', 'X100VI', 'X-T5', 'X-T3', 'X-T30'])
  test(`${model}: any accepted recipe reads back as planned from any slot, and changes only its own bytes`, () => {
    const shape = shapeOf(model);
    const body = createVirtualBody({ model });
    const fits = anyRecipe.map((recipe) => fitRecipe(findBody(model), recipe)).filter(({ blocked }) => !blocked);
    const carries = new Set();

    const property = (slot, { recipe }, nearCarry) => {
      // Puts the checksum within a few dozen of a multiple of 65,536, by way of bytes that hold other settings.
      body.editFile((file) => file.fill(0, 0x1000, 0x1200));
      const padding = (0x20000 + nearCarry - (readU32(body.getFile(), shape.checksum) % 0x10000)) % 0x10000;
      body.editFile((file) => file.fill(255, 0x1000, 0x1000 + Math.floor(padding / 255)).set([padding % 255], 0x11ff));

      const before = body.getFile();
      const after = openAs(before, model).patch({ [slot]: { recipe } });
      assert.ok(body.setFile(after), 'the camera’s own sum agrees');
      assert.deepEqual(inUse(body.getSlot(slot), recipe), inUse(recipe, recipe));
      assert.deepEqual(inUse(openAs(after, model).slots[slot - 1], recipe), inUse(recipe, recipe));

      const start = shape.first + (slot - 1) * shape.stride;
      const masked = after.slice();
      for (const at of allowedOffsets(shape, recipe)) masked[start + at] = before[start + at];
      masked.set(before.subarray(shape.checksum, shape.checksum + 4), shape.checksum);
      assert.ok(Buffer.from(masked).equals(before), 'no other byte changed');
      carries.add((readU32(after, shape.checksum) >> 16) - (readU32(before, shape.checksum) >> 16));
    };
    fc.assert(fc.property(fc.integer({ min: 1, max: 7 }), fits, fc.integer({ min: -40, max: 40 }), property), SEEDED);
    assert.deepEqual([...carries].sort(), [-1, 0, 1], 'the checksum crossed 16 bits in both directions');
  });

const X_T50 = createVirtualBody({ model: 'X-T50' }).getFile();
const C5 = 63356 + 4 * 1024;
const edited = (edit, file = X_T50) => Object.assign(file.slice(), edit);

test('a stored checksum is adjusted, whatever it started as', () => {
  const file = X_T50.slice();
  file.set(u32(0xfffffffe), 0x108);
  const patched = openAs(file, 'X-T50').patch({ 5: { recipe: LOOK } });
  const change = sumOf(patched.subarray(C5)) - sumOf(file.subarray(C5));
  assert.equal(readU32(patched, 0x108), (0xfffffffe + change) % 2 ** 32);
});

test('a file that differs from the measured layout in any way is refused', () => {
  const longer = new Uint8Array(X_T50.length + 1024);
  longer.set(X_T50);
  longer.set(u32(longer.length - 168), 0xa0);
  const cases = {
    'an unknown header': [
      edited({ 0: 0x47 }),
      edited({ 0x11: 0x32 }),
      edited({ 0x98: 0 }),
      edited({ 0xa0: 0 }),
      X_T50.slice(0, 9),
    ],
    'it names another model': [edited({ 0x18: 0 })],
    '71548 bytes in place of 70524': [longer],
    'Film simulation in C5': [edited({ [C5 + 229]: 21 }), edited({ [C5 + 232]: 1 })],
    'Color in C5': [edited({ [C5 + 248]: 2 })],
    'Color temperature in C5': [edited({ [C5 + 17]: 0xff })],
    'WB shift blue in C5': [edited({ [C5 + 170]: 19 })],
    'Name in C5': [edited({ [C5 + 622]: 0x80 })],
  };
  for (const [found, files] of Object.entries(cases))
    for (const file of files)
      assert.throws(() => openAs(file, 'X-T50'), { kind: 'layoutChanged', message: new RegExp(found) });
});

test('an X100VI’s records under an X-T50’s name are refused, though the size is the same', () => {
  const file = createVirtualBody({ model: 'X100VI' }).getFile();
  file.set(X_T50.subarray(0, 168));
  assert.throws(() => openAs(file, 'X-T50'), { kind: 'layoutChanged' });
});

test('an inferred byte that does not decode in one slot is left alone in all', () => {
  const opened = openAs(edited({ [C5 + 247]: 1 }), 'X-T50');
  assert.deepEqual(Object.keys(opened.unwritable), ['dRangePriority']);
  assert.equal('dRangePriority' in opened.slots[0], false);
  assert.equal(opened.patch({ 1: { recipe: { ...LOOK, dRangePriority: 'strong' } } })[63356 + 247], 4);
});

test('toning beyond a recipe’s ±9 is read as it is, and survives a restore by fields', () => {
  const body = createVirtualBody();
  body.setSlot(4, { monoWC: -17 });
  const opened = openAs(body.getFile(), 'X-T50');
  body.setFile(opened.patch({ 1: { recipe: opened.slots[3] } }));
  assert.equal(body.getSlot(1).monoWC, -17);
});

test('the X-T5’s tag after the name is cleared by a rename, and only then', () => {
  const tag = 31612 + 621;
  const opened = openAs(edited({ [tag]: 0x41 }, createVirtualBody({ model: 'X-T5' }).getFile()), 'X-T5');
  const tagAfter = (name) => opened.patch({ 1: { recipe: completeRecipe({ name }) } })[tag];
  assert.deepEqual([tagAfter('Everyday'), tagAfter('Other')], [0x41, 0]);
});

test('the X100VI’s second copy of the name follows the first, but only on a camera that keeps one', () => {
  const body = createVirtualBody({ model: 'X100VI' });
  const copyAt = (slot) => 63356 + (slot - 1) * 1024 + 643;
  function copyAfterRenaming(slot) {
    const patched = openAs(body.getFile(), 'X100VI').patch({ [slot]: { recipe: LOOK } });
    return readText(patched.subarray(copyAt(slot), copyAt(slot) + 26));
  }
  assert.deepEqual([1, 7].map(copyAfterRenaming), ['', '']);
  body.editFile((file) => {
    file.set(paddedText('Everyday', 26), copyAt(1));
    file.set(paddedText('Not a copy', 26), copyAt(2));
  });
  assert.deepEqual([1, 2, 7].map(copyAfterRenaming), ['Harbour', 'Not a copy', 'Harbour']);
});

test('a stream expands only when it is whole and of the stated size', () => {
  const stream = compress(X_T50);
  assert.deepEqual([...stream.subarray(0, 2)], [0x78, 0x9c]);
  assert.ok(inflateSync(stream).equals(X_T50));
  for (const level of [0, 6, 9]) assert.deepEqual(expand(deflateSync(X_T50, { level }), X_T50.length), X_T50);
  for (const size of [0, X_T50.length - 1, X_T50.length + 1, 2 ** 31, NaN]) assert.equal(expand(stream, size), null);
  const damage = (at, bit) => {
    const result = expand(edited({ [at]: stream[at] ^ (1 << bit) }, stream), X_T50.length);
    return result === null || Buffer.from(result).equals(X_T50);
  };
  fc.assert(fc.property(fc.nat(stream.length - 1), fc.nat(7), damage), SEEDED);
});
