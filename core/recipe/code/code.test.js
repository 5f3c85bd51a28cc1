import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED, anyRecipe } from '../../testing/arbitraries.js';
import { anyDamage } from '../../testing/damage.js';
import { FIELDS, SETTINGS, TEXTS } from '../fields.js';
import { crc16, seal } from './envelope.js';
import * as codes from './index.js';
import { COLUMNS } from './layout.js';
import { packPalette, packRecipe } from './payload.js';

const { decodeShareCode, encodePaletteCode, encodeShareCode, findShareCode, readShareCode, classifyPastedText } = codes;
const DAMAGED = { message: 'Code damaged or incomplete.' };
const GOLDEN = readFileSync(new URL('../../../samples/share-codes-v1.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map(JSON.parse);
const [{ code, recipe }] = GOLDEN;

const anyText = ({ maxLength }) => fc.string({ unit: 'binary', maxLength, size: 'max' });
const anyWorded = fc
  .tuple(anyRecipe, fc.record(Object.fromEntries(TEXTS.map((field) => [field.id, anyText(field)]))))
  .map(([settings, texts]) => ({ ...settings, ...texts }));
const someFields = fc.subarray(FIELDS.map(({ id }) => id));

test('the sample codes open, and are written the same way still', () => {
  for (const { code: golden, ...content } of GOLDEN) {
    assert.deepEqual(readShareCode(golden), content);
    assert.equal(content.recipe ? encodeShareCode(content.recipe) : encodePaletteCode(content.palette), golden);
  }
  assert.equal(crc16(Buffer.from('123456789')), 0x29b1);
  // The samples cannot hold every value, so the whole table is pinned too.
  assert.equal(createHash('sha256').update(JSON.stringify(COLUMNS)).digest('hex').slice(0, 16), '571c1041e2e7094b');
});

test('the layout has room for every value of every field', () => {
  assert.deepEqual(COLUMNS.map(({ id }) => id).sort(), FIELDS.map(({ id }) => id).sort());
  for (const { bits, states } of COLUMNS) assert.ok(states.length <= 2 ** bits);
  for (const { id, options, min, max, step } of SETTINGS) {
    for (const value of options?.map((option) => option.value) ?? [min, min + step, max]) {
      assert.deepEqual(decodeShareCode(encodeShareCode({ [id]: value })), { [id]: value });
    }
  }
});

test('each field comes back as it was given, whether null, missing or in any script', () => {
  const property = fc.property(anyWorded, someFields, someFields, (whole, nulls, missing) => {
    const given = { ...whole, ...Object.fromEntries(nulls.map((id) => [id, null])) };
    for (const id of missing) delete given[id];
    assert.deepEqual(decodeShareCode(encodeShareCode(given)), given);
  });
  fc.assert(property, SEEDED);
  assert.equal(decodeShareCode(encodeShareCode({ name: '\ufeff x ' })).name, '\ufeff x ');
});

test('a palette code rebuilds all seven positions', () => {
  const anyPalette = fc.record({
    name: anyText({ maxLength: 40 }),
    slots: fc.array(fc.option(anyWorded, { freq: 3 }), { minLength: 7, maxLength: 7 }),
  });
  const property = fc.property(anyPalette, (palette) => {
    assert.deepEqual(readShareCode(encodePaletteCode(palette)), { palette: { ...palette } });
  });
  fc.assert(property, { ...SEEDED, numRuns: 50 });
  assert.throws(() => decodeShareCode(GOLDEN.at(-1).code), { kind: 'palette' });
});

test('settings alone take 28 characters, and a value that no camera has is refused', () => {
  assert.equal(encodeShareCode({ ...recipe, name: '', maker: '', isoAdvice: '', exposureAdvice: '' }).length, 28);
  assert.throws(() => encodeShareCode({ ...recipe, clarity: 6 }), /Clarity has a value/);
});

test('case, gaps and a message around the code change nothing', () => {
  const texts = [
    code.toLowerCase(),
    [...code].join(' '),
    code.replace(/.{20}/g, '$&\r\n> '),
    code.replace(/.{4}/g, '$&-\u200b'),
    `Straße! Try ${code} and tell me`,
    `這個${code}很好`,
    `It starts with CFR1, not ${code.slice(0, -1)}. Again: _${code}_`,
  ];
  for (const text of texts) assert.deepEqual([decodeShareCode(text), findShareCode(text)], [recipe, code], text);
});

test('every change, loss or addition of one character and every truncation is refused', () => {
  for (const { code: golden } of GOLDEN) {
    for (let at = 0; at < golden.length; at++) {
      const [before, after] = [golden.slice(0, at), golden.slice(at + 1)];
      const others = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ -é'].filter((symbol) => symbol !== golden[at]);
      const changed = others.map((symbol) => before + symbol + after);
      for (const text of [...changed, before, before + after, after, `${before}7${golden.slice(at)}`]) {
        assert.throws(() => readShareCode(text), DAMAGED, text);
      }
    }
  }
});

test('a damaged code still looks like one, and a recipe in words does not', () => {
  const spaced = code.match(/.{1,4}/g).join(' ');
  const damaged = [
    `Classic Chrome: X${code.slice(1)}`,
    code.slice(0, 14).toLowerCase(),
    code.slice(4),
    spaced.slice(5),
    ...['CFRI', 'GFR1', 'CER1', 'CF81', 'CFR'].map((prefix) => `Try this: ${prefix}${spaced.slice(4)}`),
  ];
  for (const text of damaged) assert.deepEqual(classifyPastedText(text), { kind: 'damaged' }, text);
  const words = [
    'ILFORD FP4 PLUS\nACROS, DR400, HIGHLIGHT +1',
    'Astia\nColor +2\nhttps://example.com/shop?ref=9F86D081884C7D659A2FEAA0C55AD015',
    'Astia\nColor +2\nhttps://example.com/CFR1234567890ABCDEF',
    'Astia\nColor +2\nOrder 9F86D081884C7D659A2FEAA0C55AD015',
  ];
  for (const text of words) assert.deepEqual(classifyPastedText(text), { kind: 'text' }, text);
  assert.deepEqual(classifyPastedText(`Try this: ${spaced}`), { kind: 'code', code });
});

test('an intact code of a later version asks for an update', () => {
  assert.throws(() => decodeShareCode(seal('CFR2', Array(300).fill(7))), /Update the app/);
});

test('a payload that passes its CRC gives exactly what it encodes, or is refused', () => {
  const payloads = { CFR1: packRecipe(recipe), CFP1: packPalette(GOLDEN.at(-1).palette) };
  for (const [prefix, payload] of Object.entries(payloads)) {
    const property = fc.property(anyDamage(payload), (bytes) => {
      let content;
      try {
        content = readShareCode(seal(prefix, bytes));
      } catch (error) {
        return error.kind === 'damaged';
      }
      assert.deepEqual(content.recipe ? packRecipe(content.recipe) : packPalette(content.palette), [...bytes]);
    });
    fc.assert(property, { ...SEEDED, numRuns: 1000 });
  }
});

test('noise, repeats and oversized text are refused', () => {
  const noise = fc.property(fc.string({ unit: 'binary' }), (text) =>
    assert.throws(() => readShareCode(`CFR1${text}`), DAMAGED),
  );
  fc.assert(noise, SEEDED);
  for (const text of ['CFR1ZZZZ '.repeat(11_000), `C${' '.repeat(99_000)}`, null])
    assert.throws(() => readShareCode(text), DAMAGED);
  assert.throws(() => readShareCode(code.padEnd(100_001)), { kind: 'tooLong' });
});
